import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {useNarrow} from '../../../components/useRoom';
import {
  ArchiveRestore,
  Check,
  Ellipsis,
  MessageSquareText,
} from '../../../constants/icons';
import type {CareItem} from '../../../models/careItem';
import {useStack} from '../../../navigation/routes';
import {useCareFlows} from '../useCareFlows';
import {useItemMenu} from '../useItemMenu';
import {useStanding} from '../useStanding';

export function ItemFooter({item}: {item: CareItem}) {
  const {lastDone, shop, today} = useStanding(item);
  const stack = useStack();
  const narrow = useNarrow();
  const flows = useCareFlows();
  const openMenu = useItemMenu(item);
  const doneToday = lastDone === today;

  return (
    <>
      <IconButton
        square
        look="tonal"
        label="More actions"
        icon={Ellipsis}
        onPress={openMenu}
      />
      {(shop || item.kind === 'shop') && (
        <Button
          look="tonal"
          label="Message"
          icon={narrow ? undefined : MessageSquareText}
          onPress={() => stack.navigate('Composer', {itemId: item.id})}
        />
      )}
      {item.archived && !doneToday ? (
        <Button
          label="Resume"
          icon={ArchiveRestore}
          onPress={() => flows.resume(item)}
        />
      ) : (
        <Button
          label={doneToday ? 'Done today' : 'Done'}
          icon={Check}
          disabled={doneToday}
          onPress={() => flows.done(item)}
        />
      )}
    </>
  );
}
