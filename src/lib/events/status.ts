import type {CareItem} from '../../models/careItem';
import type {Event} from '../../models/event';
import type {Day} from '../../models/fields';
import {Refusal} from '../change';
import type {World} from '../data';
import {addDays, compareDays} from '../dates';

type Timing = Pick<Event, 'eventDate' | 'prepLeadDays'>;
type Context = Pick<World, 'events' | 'settings' | 'today'>;

export const prepDateOf = (event: Timing) =>
  addDays(event.eventDate, -event.prepLeadDays);

export const isFinished = (event: Timing, today: Day) =>
  event.eventDate < today;

export const eventsByDate = (events: readonly Event[]) =>
  [...events].sort((a, b) => compareDays(a.eventDate, b.eventDate));

/** The earliest event from today on, or else the latest past one. */
function nearestEvent({events, today}: Context) {
  const sorted = eventsByDate(events);
  return sorted.find(event => !isFinished(event, today)) ?? sorted.at(-1);
}

/** Without Plus, every event but the nearest is locked. */
export const isLocked = (context: Context, event: Event) =>
  !context.settings.plusUnlocked && nearestEvent(context)?.id !== event.id;

export const isEditable = (context: Context, event: Event) =>
  !isFinished(event, context.today) && !isLocked(context, event);

export function requireEditable(context: Context, event: Event) {
  if (isFinished(event, context.today)) {
    throw new Refusal(`${event.name} is finished, so its plan cannot change.`);
  }
  if (isLocked(context, event)) {
    throw new Refusal(`Changing ${event.name} needs Kempt Plus.`);
  }
}

/** Gives the prep date to an item that is waiting for a date. */
export const withPrepDate = (item: CareItem, event: Timing): CareItem =>
  item.archived || item.prepDone || item.dateLocked || item.nextDate
    ? item
    : {...item, nextDate: prepDateOf(event)};
