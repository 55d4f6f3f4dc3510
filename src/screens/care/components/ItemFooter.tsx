import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {ArchiveRestore, Check, Ellipsis} from '../../../constants/icons';
import type {CareItem} from '../../../models/careItem';
import {useCareFlows} from '../useCareFlows';
import {useItemMenu} from '../useItemMenu';
import {useStanding} from '../useStanding';

export function ItemFooter({item}: {item: CareItem}) {
  const {lastDone, today} = useStanding(item);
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
