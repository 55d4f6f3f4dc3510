import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {HistoryList} from './components/HistoryList';

export function HistoryScreen({route}: ScreenProps<'History'>) {
  return (
    <StackScreen title="History">
      <HistoryList itemId={route.params.itemId} />
    </StackScreen>
  );
}
