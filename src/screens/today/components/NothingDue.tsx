import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Sparkles, Sun} from '../../../constants/icons';
import {useStack} from '../../../navigation/routes';

const TITLE = 'Nothing due today.';

export function NothingDue({hasItems}: {hasItems: boolean}) {
  const stack = useStack();
  if (hasItems) {
    return (
      <EmptyState
        icon={Sun}
        title={TITLE}
        text="Tap a day above to see what lies ahead."
      />
    );
  }
  return (
    <EmptyState
      icon={Sparkles}
      title={TITLE}
      text="Start with one thing you would like to get back to. Kempt keeps track of when it comes round again.">
      <Button
        label="Add your first care item"
        onPress={() => stack.navigate('ItemEditor', {})}
      />
      <Button
        look="tonal"
        label="Browse starter items"
        onPress={() => stack.navigate('Starters', {})}
      />
    </EmptyState>
  );
}
