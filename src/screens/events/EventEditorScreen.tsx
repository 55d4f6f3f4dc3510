import {Button} from '../../components/Button';
import {CardList, block, section} from '../../components/CardList';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/overlays/toast';
import {useOverlays} from '../../components/overlays/useOverlays';
import {SectionTitle} from '../../components/SectionTitle';
import {useOneAtATime} from '../../components/useOneAtATime';
import {CircleCheck, Lock, Trash2} from '../../constants/icons';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useActions} from '../../hooks/useStore';
import {isFinished} from '../../lib/events/status';
import {shortDay} from '../../lib/words';
import type {Event} from '../../models/event';
import {StackScreen} from '../../navigation/components/StackScreen';
import type {ScreenProps} from '../../navigation/routes';
import {useUpgrade} from '../plus/UpgradeSheet';
import {AddToPlan} from './components/AddToPlan';
import {EventFields} from './components/EventFields';
import {PlanTotals} from './components/PlanTotals';
import {PrepRow} from './components/PrepRow';
import {useEventEditor} from './useEventEditor';

export function EventEditorScreen({route}: ScreenProps<'EventEditor'>) {
  const editor = useEventEditor(route.params.eventId);
  const {event, form, today, items, finished, locked, editable} = editor;
  const {deleteEvent} = useActions();
  const {confirm} = useOverlays();
  const upgrade = useUpgrade();
  const leave = useLeaveGuard(editor.unsaved);
  const alone = useOneAtATime();

  const save = form.handleSubmit(async details => {
    const agreed =
      !isFinished(details, today) ||
      (await confirm({
        title: 'Save with a past date?',
        message: `${shortDay(
          details.eventDate,
          today,
        )} has passed, so the event will be finished and only its checks can change.`,
        accept: 'Save',
      }));
    if (agreed && (await editor.save(details)).ok) {
      showToast({text: `${details.name} saved`});
      leave();
    }
  });

  async function remove({id, name}: Event) {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: 'Its care items are kept, with their dates.',
      accept: 'Delete',
      destructive: true,
    });
    if (agreed && (await deleteEvent(id)).ok) {
      leave();
    }
  }

  return (
    <StackScreen
      title={event?.name ?? 'New event'}
      action={
        event && (
          <IconButton
            label="Delete event"
            icon={Trash2}
            onPress={() => remove(event)}
          />
        )
      }
      footer={editable && <Button label="Save" onPress={() => alone(save)} />}>
      <CardList
        parts={[
          block(
            'locked',
            locked && (
              <Notice
                icon={Lock}
                text="Locked. Without Plus, only your nearest event can be changed."
                actions={[{label: 'See Plus', onPress: upgrade}]}
              />
            ),
          ),
          block(
            'finished',
            finished && !locked && (
              <Notice
                tone="good"
                icon={CircleCheck}
                text="Finished. Only its checks can change."
              />
            ),
          ),
          block('fields', <EventFields editor={editor} />),
          block('totals', items.length > 0 && <PlanTotals items={items} />),
          block(
            'title',
            (editable || items.length > 0) && (
              <SectionTitle
                title="Preparation"
                aside={
                  editable && items.length > 0
                    ? 'Lock what you have booked'
                    : undefined
                }
              />
            ),
          ),
          section({
            key: 'items',
            rows: editor.rows,
            draw: row => <PrepRow editor={editor} {...row} />,
          }),
          block('add', editable && <AddToPlan editor={editor} />),
        ]}
      />
    </StackScreen>
  );
}
