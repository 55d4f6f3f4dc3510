import {IconButton} from '../../../components/IconButton';
import {IconTile} from '../../../components/IconTile';
import {showToast} from '../../../components/overlays/toast';
import {Row} from '../../../components/Row';
import {FileText, Trash2} from '../../../constants/icons';
import {useActions, useToday} from '../../../hooks/useStore';
import {dayOf, timeOf} from '../../../lib/dates';
import {oneLine} from '../../../lib/text';
import {nearDay} from '../../../lib/words';
import type {MessageDraft} from '../../../models/messageDraft';

export function DraftRow({
  draft,
  onResume,
}: {
  draft: MessageDraft;
  onResume(): void;
}) {
  const {id, shopId, body, updatedAt} = draft;
  const today = useToday();
  const {saveDraft, deleteDraft} = useActions();
  const title = `Saved ${nearDay(dayOf(updatedAt), today)}, ${timeOf(
    updatedAt,
  )}`;

  async function remove() {
    if ((await deleteDraft(id)).ok) {
      showToast({
        text: 'Draft deleted',
        action: {label: 'Undo', onPress: () => saveDraft(shopId, body, id)},
      });
    }
  }

  return (
    <Row
      title={title}
      detail={oneLine(body)}
      leading={<IconTile glyph={FileText} />}
      onPress={onResume}
      control={
        <IconButton
          label={`Delete draft, ${title}`}
          icon={Trash2}
          look="bare"
          onPress={remove}
        />
      }
    />
  );
}
