import {Component, type ReactNode} from 'react';
import {TriangleAlert} from '../constants/icons';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Screen, Scroll} from './Screen';

/** Keeps a rendering fault from leaving a blank screen. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {failed: boolean}
> {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    if (!this.state.failed) {
      return this.props.children;
    }
    return (
      <Screen gradient>
        <Scroll>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            text="Kempt could not draw this screen. Everything you saved is still on your phone.">
            <Button
              label="Try again"
              onPress={() => this.setState({failed: false})}
            />
          </EmptyState>
        </Scroll>
      </Screen>
    );
  }
}
