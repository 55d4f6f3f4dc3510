import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useActions, useParts} from '../../hooks/useStore';
import {findById} from '../../lib/data';
import {addDays} from '../../lib/dates';
import {
  applyPlanEdits,
  followEvent,
  linkedTo,
  type PlanEdit,
} from '../../lib/events/plan';
import {isFinished, isLocked} from '../../lib/events/status';
import {eventFormSchema, type EventDetails} from '../../models/event';

const USUAL_LEAD_DAYS = 7;
const USUAL_DAYS_AHEAD = 14;

export type EventEditor = ReturnType<typeof useEventEditor>;

/** The event's form, and its items as Save would leave them. */
export function useEventEditor(eventId?: string) {
  const actions = useActions();
  const context = useParts('careItems', 'events', 'settings', 'today');
  const {today} = context;
  const event = findById(context.events, eventId);
  const savedLeadDays = event?.prepLeadDays ?? USUAL_LEAD_DAYS;
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      name: event?.name ?? '',
      eventDate: event?.eventDate ?? addDays(today, USUAL_DAYS_AHEAD),
      prepLeadDays: String(savedLeadDays),
    },
  });
  // A saved event's plan changes at once. A new one's waits here for Save.
  const [waiting, setWaiting] = useState<readonly PlanEdit[]>([]);

  const [eventDate, typedLeadDays] = useWatch({
    control: form.control,
    name: ['eventDate', 'prepLeadDays'],
  });
  const leadDays = eventFormSchema.shape.prepLeadDays.safeParse(typedLeadDays);
  const timing = {
    id: event?.id ?? 'new',
    eventDate,
    prepLeadDays: leadDays.data ?? savedLeadDays,
  };
  const items = linkedTo(
    applyPlanEdits({...context, now: ''}, timing, waiting),
    timing.id,
  );
  const finished = !!event && isFinished(event, today);
  const locked = !!event && isLocked(context, event);

  return {
    event,
    form,
    today,
    timing,
    hasLeadDays: leadDays.success,
    finished,
    locked,
    editable: !finished && !locked,
    unsaved: form.formState.isDirty || waiting.length > 0,
    items,
    rows: items.map(item => ({
      id: item.id,
      item,
      nextDate: followEvent(item, event ?? timing, timing).nextDate,
    })),
    async edit(...edits: PlanEdit[]) {
      if (event && edits.length > 0) {
        return (await actions.editPlan(event.id, edits)).ok;
      }
      setWaiting(before => [...before, ...edits]);
      return true;
    },
    /** Taking an item out of a new event forgets that it was ever put in. */
    unlink: (id: string) =>
      event
        ? actions.editPlan(event.id, [{kind: 'unlink', id}])
        : setWaiting(before => before.filter(edit => edit.id !== id)),
    save: (details: EventDetails) =>
      eventId
        ? actions.editEvent(eventId, details)
        : actions.addEvent(details, waiting),
  };
}
