import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useActions, useParts} from '../../hooks/useStore';
import {findById} from '../../lib/data';
import {addDays} from '../../lib/dates';
import {
  applyPlanEdits,
  linkedTo,
  moveLinkedItems,
  type PlanEdit,
} from '../../lib/events/plan';
import {isFinished, isLocked} from '../../lib/events/status';
import type {CareItem} from '../../models/careItem';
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
  // Edits that Save applies. Any other edit is stored immediately.
  const [pendingEdits, setPendingEdits] = useState<readonly PlanEdit[]>([]);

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
  const world = {...context, now: ''};
  const items = linkedTo(
    event ? context.careItems : applyPlanEdits(world, timing, pendingEdits),
    timing.id,
  );
  const itemsAfterSave = event
    ? moveLinkedItems(world, event, timing, pendingEdits)
    : items;
  const finished = !!event && isFinished(event, today);
  const locked = !!event && isLocked(context, event);

  async function editPlan(...edits: PlanEdit[]) {
    if (event && edits.length > 0) {
      return (await actions.editPlan(event.id, edits)).ok;
    }
    setPendingEdits(previous => [...previous, ...edits]);
    return true;
  }

  function toggleLock({id, dateLocked, nextDate}: CareItem) {
    // An earlier pending lock would keep pinning the date after an unlock.
    setPendingEdits(previous =>
      previous.filter(edit => edit.id !== id || edit.kind !== 'lock'),
    );
    return editPlan({kind: 'lock', id, on: !dateLocked, nextDate});
  }

  async function moveToPrepDate(id: string) {
    const edit: PlanEdit = {kind: 'toPrepDate', id};
    const isTimingSaved =
      event?.eventDate === timing.eventDate &&
      event.prepLeadDays === timing.prepLeadDays;
    if (isTimingSaved) {
      await editPlan(edit);
    } else {
      setPendingEdits(previous => [...previous, edit]);
    }
  }

  async function unlinkItem(id: string) {
    setPendingEdits(previous => previous.filter(edit => edit.id !== id));
    if (event) {
      await editPlan({kind: 'unlink', id});
    }
  }

  return {
    event,
    form,
    today,
    timing,
    hasLeadDays: leadDays.success,
    finished,
    locked,
    editable: !finished && !locked,
    unsaved: form.formState.isDirty || pendingEdits.length > 0,
    items,
    rows: items.map((item, index) => ({
      id: item.id,
      item,
      nextDate: itemsAfterSave[index]!.nextDate,
    })),
    editPlan,
    toggleLock,
    moveToPrepDate,
    unlinkItem,
    save: (details: EventDetails) =>
      eventId
        ? actions.editEvent(eventId, details, pendingEdits)
        : actions.addEvent(details, pendingEdits),
  };
}
