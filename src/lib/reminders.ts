import type {CareItem} from '../models/careItem';
import type {Day} from '../models/fields';
import {expectedDays, intervalOf} from './care/cycle';
import {lastDoneOf} from './care/history';
import type {World} from './data';
import {addDays, instantAt, laterOf} from './dates';
import {prepDateOf, upcomingEvents} from './events/status';
import {countOf, listOf} from './words';

const DAYS_AHEAD = 30;
/** iOS keeps no more than this many pending notifications. */
const SYSTEM_CAP = 64;
/** The system refuses a time that passes while the others are being scheduled. */
const MARGIN_MS = 10_000;

export interface Reminder {
  id: string;
  at: Date;
  title: string;
}

/** One reminder for each day with care due and each prep date, soonest first. */
export function planReminders({
  careItems,
  history,
  events,
  settings,
  today,
  now,
}: World): Reminder[] {
  const {notifyTime, namesInReminders} = settings;
  const lastDay = addDays(today, DAYS_AHEAD);
  // Once today's time has passed, whatever is still due joins tomorrow's.
  const inTime =
    instantAt(today, notifyTime).getTime() > Date.parse(now) + MARGIN_MS;
  const firstDay = inTime ? today : addDays(today, 1);

  const dueOn = new Map<Day, Set<CareItem>>();
  for (const item of careItems) {
    const days = expectedDays(
      item,
      lastDoneOf(history, item.id),
      today,
      lastDay,
    );
    for (const expected of intervalOf(item) === 1 ? days : days.slice(0, 1)) {
      const day = laterOf(firstDay, expected);
      dueOn.set(day, (dueOn.get(day) ?? new Set<CareItem>()).add(item));
    }
  }

  // A lock screen is public, so names appear only when asked for.
  const care = [...dueOn].map(([day, items]) => ({
    id: `care-${day}`,
    at: instantAt(day, notifyTime),
    title: namesInReminders
      ? `Today: ${listOf([...items].map(item => item.title))}`
      : `${countOf(items.size, 'care item')} today`,
  }));
  const prep = upcomingEvents(events, firstDay)
    .filter(event => prepDateOf(event) >= today && prepDateOf(event) <= lastDay)
    .map(event => ({
      id: `prep-${event.id}`,
      at: instantAt(laterOf(firstDay, prepDateOf(event)), notifyTime),
      title: `Time to get ready for ${
        namesInReminders ? event.name : 'an event'
      }`,
    }));

  return [...care, ...prep]
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, SYSTEM_CAP);
}
