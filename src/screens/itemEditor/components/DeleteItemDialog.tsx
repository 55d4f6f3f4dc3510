import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/overlays/Dialog';
import type {Close} from '../../../components/overlays/OverlayHost';
import {Archive} from '../../../constants/icons';
import {useData} from '../../../hooks/useStore';
import {logsOf} from '../../../lib/care/history';
import {countOf} from '../../../lib/words';
import type {CareItem} from '../../../models/careItem';

export type Removal = 'deleted' | 'archived';

export function DeleteItemDialog({
  item,
  onClose,
}: {
  item: CareItem;
  onClose: Close<Removal>;
}) {
  const logs = useData(state => logsOf(state.history, item.id).length);
  const history =
    logs > 0
      ? `Its ${countOf(logs, 'history entry', 'history entries')} will go too. `
      : '';
  return (
    <Dialog
      title={`Delete ${item.title}?`}
      message={`${history}This cannot be undone.`}
      accept="Delete"
      destructive
      onAccept={() => onClose('deleted')}
      onDismiss={onClose}>
      {!item.archived && (
        <Button
          look="tonal"
          label="Archive instead"
          icon={Archive}
          onPress={() => onClose('archived')}
        />
      )}
    </Dialog>
  );
}
