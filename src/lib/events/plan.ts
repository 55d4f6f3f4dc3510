import type {CareItem, ItemDetails} from '../../models/careItem';
import type {Event} from '../../models/event';
import type {Day} from '../../models/fields';
import {newItem, priceOf} from '../care/items';
import {requireById, type World} from '../data';
import {addDays, daysBetween} from '../dates';
import {sumOf} from '../lists';
import {prepDateOf, withPrepDate, type Timing} from './status';

/** One step in preparing an event. `id` is the item that it is about. */
export type PlanEdit = {id: string} & (
  | {kind: 'link' | 'unlink' | 'toPrepDate'}
  | {kind: 'tick'; on: boolean}
  // `nextDate` is the date to lock. An unsaved event has not stored it yet.
  | {kind: 'lock'; on: boolean; nextDate?: Day | null}
  | {kind: 'create'; details: Partial<ItemDetails>}
  | {kind: 'reuse'; sourceId: string}
);

type Planned = Timing & Pick<Event, 'id'>;

export const unlinked = (item: CareItem): CareItem => ({
  ...item,
  eventId: null,
  prepDone: false,
});

function edited(item: CareItem, event: Planned, edit: PlanEdit): CareItem {
  if (item.eventId !== event.id) {
    return edit.kind === 'link'
      ? withPrepDate({...unlinked(item), eventId: event.id}, event)
      : item;
  }
  switch (edit.kind) {
    case 'unlink':
      return unlinked(item);
    case 'lock':
      return edit.on
        ? {...item, dateLocked: true, nextDate: edit.nextDate ?? item.nextDate}
        : withPrepDate({...item, dateLocked: false}, event);
    case 'tick':
      return {...item, prepDone: edit.on};
    case 'toPrepDate':
      return item.archived ? item : {...item, nextDate: prepDateOf(event)};
    default:
      return item;
  }
}

/** Returns the details of `source` as an unlocked once item. `newItem` resets the other fields. */
const copyDetails = (source: CareItem): ItemDetails => ({
  ...source,
  repeat: 'once',
  intervalDays: null,
  dateLocked: false,
});

/** Every care item after the edits. The editor previews with this, and Save stores it. */
export function applyPlanEdits(
  {careItems, today, now}: Pick<World, 'careItems' | 'today' | 'now'>,
  event: Planned,
  edits: readonly PlanEdit[],
) {
  return edits.reduce((items, edit) => {
    if (edit.kind !== 'create' && edit.kind !== 'reuse') {
      return items.map(item =>
        item.id === edit.id ? edited(item, event, edit) : item,
      );
    }
    const details =
      edit.kind === 'create'
        ? edit.details
        : copyDetails(requireById(items, edit.sourceId, 'care item'));
    const stamp = {today, now, newId: () => edit.id};
    return [
      ...items,
      newItem(stamp, {
        ...details,
        eventId: event.id,
        nextDate: prepDateOf(event),
      }),
    ];
  }, careItems);
}

/** Where a linked item stands once its event's date or lead days change. */
function followEvent(item: CareItem, before: Timing, after: Timing): CareItem {
  if (item.dateLocked || !item.nextDate) {
    return withPrepDate(item, after);
  }
  const nextDate =
    !item.prepDone && item.nextDate === prepDateOf(before)
      ? prepDateOf(after)
      : addDays(item.nextDate, daysBetween(before.eventDate, after.eventDate));
  return nextDate === item.nextDate ? item : {...item, nextDate};
}

export const linkedTo = (items: readonly CareItem[], eventId: string) =>
  items.filter(item => item.eventId === eventId);

/** Returns the items linked to `event` after it moves to `timing` and `edits` are applied. */
export function moveLinkedItems(
  world: Pick<World, 'careItems' | 'today' | 'now'>,
  event: Planned,
  timing: Timing,
  edits: readonly PlanEdit[],
) {
  const careItems = linkedTo(world.careItems, event.id).map(item =>
    followEvent(item, event, timing),
  );
  return applyPlanEdits(
    {careItems, today: world.today, now: world.now},
    {...timing, id: event.id},
    edits,
  );
}

export const summarisePlan = (linked: readonly CareItem[]) => ({
  total: sumOf(linked, item => priceOf(item) ?? 0),
  undecided: linked.filter(item => priceOf(item) === null).length,
  ready: linked.filter(item => item.prepDone).length,
  count: linked.length,
});
