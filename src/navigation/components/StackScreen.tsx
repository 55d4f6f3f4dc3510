import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {ChevronLeft} from '../../constants/icons';
import {useStack} from '../routes';
import {RetryNote} from './RetryNote';

interface Props {
  title: string;
  action?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a stacked screen: a card header with a way back. */
export function StackScreen({title, action, footer, children}: Props) {
  const stack = useStack();
  const header = (
    <>
      <Card className="flex-row items-center gap-3 p-2">
        <IconButton label="Back" icon={ChevronLeft} onPress={stack.goBack} />
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
          className="flex-1">
          {title}
        </Text>
        {action}
      </Card>
      <RetryNote />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  );
}
