import type {CareItem} from '../../models/careItem';
import type {Event} from '../../models/event';
import type {Day} from '../../models/fields';
import {Refusal} from '../change';
import type {World} from '../data';
import {addDays, compareDays} from '../dates';

export type Timing = Pick<Event, 'eventDate' | 'prepLeadDays'>;
type Context = Pick<World, 'events' | 'settings' | 'today'>;

export const prepDateOf = (event: Timing) =>
  addDays(event.eventDate, -event.prepLeadDays);

export const isFinished = (event: Timing, today: Day) =>
  event.eventDate < today;

const eventsByDate = (events: readonly Event[]) =>
  [...events].sort((a, b) => compareDays(a.eventDate, b.eventDate));

export const byPrepDate = (events: readonly Event[]) =>
  [...events].sort((a, b) => compareDays(prepDateOf(a), prepDateOf(b)));

/** Soonest first. */
export const upcomingEvents = (events: readonly Event[], today: Day) =>
  eventsByDate(events.filter(event => !isFinished(event, today)));

/** Latest first. */
export const pastEvents = (events: readonly Event[], today: Day) =>
  eventsByDate(events.filter(event => isFinished(event, today))).reverse();

const nearestEvent = ({events, today}: Context) =>
  upcomingEvents(events, today)[0] ?? pastEvents(events, today)[0];

/** A finished event still holds the one free place. */
export const canAddEvent = ({events, settings}: Context) =>
  events.length === 0 || settings.plusUnlocked;

/** Without Plus, every event but the nearest is locked. */
export const isLocked = (context: Context, event: Event) =>
  !context.settings.plusUnlocked && nearestEvent(context)?.id !== event.id;

export const isEditable = (context: Context, event: Event) =>
  !isFinished(event, context.today) && !isLocked(context, event);

export function requireEditable(context: Context, event: Event) {
  if (isFinished(event, context.today)) {
    throw new Refusal(`${event.name} is finished, so its plan cannot change.`);
  }
  requireUnlocked(context, event);
}

export function requireUnlocked(context: Context, event: Event) {
  if (isLocked(context, event)) {
    throw new Refusal(`Changing ${event.name} needs Kempt Plus.`);
  }
}

/** Gives the prep date to an item that is waiting for a date. */
export const withPrepDate = (item: CareItem, event: Timing): CareItem =>
  item.archived || item.prepDone || item.dateLocked || item.nextDate
    ? item
    : {...item, nextDate: prepDateOf(event)};
