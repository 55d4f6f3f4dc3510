import {v4 as uuid} from 'uuid';
import {RowGroup} from '../../../components/Card';
import {useOverlays} from '../../../components/overlays/useOverlays';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {CalendarHeart, Copy, Link, Plus} from '../../../constants/icons';
import {useParts} from '../../../hooks/useStore';
import {findById} from '../../../lib/data';
import {linkedTo} from '../../../lib/events/plan';
import {pastEvents} from '../../../lib/events/status';
import {shortDay} from '../../../lib/words';
import {useUpgrade} from '../../plus/UpgradeSheet';
import type {EventEditor} from '../useEventEditor';
import {PickItemsDialog, type PickItemsProps} from './PickItemsDialog';
import {PrepItemDialog} from './PrepItemDialog';

export function AddToPlan({
  editor: {items: linked, today, editPlan},
}: {
  editor: EventEditor;
}) {
  const {careItems, events, settings} = useParts(
    'careItems',
    'events',
    'settings',
  );
  const {choose, present, tell} = useOverlays();
  const upgrade = useUpgrade();
  const pickItems = async (props: PickItemsProps) =>
    (await present<readonly string[]>(close => (
      <PickItemsDialog {...props} onClose={close} />
    ))) ?? [];

  const createItem = () =>
    present(close => (
      <PrepItemDialog
        onSave={details => editPlan({kind: 'create', id: uuid(), details})}
        onClose={close}
      />
    ));

  async function linkItems() {
    const items = careItems.filter(
      item => !item.archived && !findById(linked, item.id),
    );
    if (items.length === 0) {
      return tell(
        'Nothing to link',
        'You have no other care items yet. Create one for this event instead.',
      );
    }
    const ids = await pickItems({
      title: 'Link care items',
      message: items.some(item => item.eventId)
        ? 'An item from another event leaves that event’s plan and total.'
        : undefined,
      accept: 'Link',
      items,
    });
    await editPlan(...ids.map(id => ({kind: 'link', id} as const)));
  }

  async function reusePlan() {
    if (!(await upgrade())) {
      return;
    }
    const options = pastEvents(events, today)
      .map(past => ({
        value: linkedTo(careItems, past.id),
        label: past.name,
        detail: shortDay(past.eventDate, today),
        icon: CalendarHeart,
      }))
      .filter(option => option.value.length > 0);
    if (options.length === 0) {
      return tell(
        'No previous plan yet',
        'Once an event with preparation has finished, you can reuse its plan here.',
      );
    }
    const items = await choose({title: 'Reuse a previous plan', options});
    const ids = items
      ? await pickItems({
          title: 'Copy these items',
          accept: 'Copy',
          items,
          preselected: true,
        })
      : [];
    await editPlan(
      ...ids.map(sourceId => ({kind: 'reuse', id: uuid(), sourceId} as const)),
    );
  }

  return (
    <RowGroup>
      <Row icon={Plus} title="Create an item" onPress={createItem} />
      <Row icon={Link} title="Link an existing item" onPress={linkItems} />
      <Row
        icon={Copy}
        title="Reuse a previous plan"
        value={!settings.plusUnlocked && <Tag label="Plus" tone="accent" />}
        onPress={reusePlan}
      />
    </RowGroup>
  );
}
