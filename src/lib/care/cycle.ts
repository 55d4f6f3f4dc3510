import type {CareItem, RepeatRule} from '../../models/careItem';
import {LIMITS, type Day} from '../../models/fields';
import {addDays, addMonths, daysBetween, laterOf} from '../dates';
import type {Logs} from './history';

export type Badge = 'notStarted' | 'onTrack' | 'dueSoon' | 'overdue' | 'done';

const FIXED_INTERVALS = {once: null, daily: 1, weekly: 7, monthly: 30};

/** The cycle's length in days. A once item has none. */
export const intervalOf = ({repeat, intervalDays}: RepeatRule) =>
  repeat === 'everyNDays' ? intervalDays : FIXED_INTERVALS[repeat];

/** The next date after doing the care on `day`. */
export function nextAfter(rule: RepeatRule, day: Day): Day | null {
  if (rule.repeat === 'monthly') {
    return addMonths(day, 1);
  }
  const interval = intervalOf(rule);
  return interval === null ? null : addDays(day, interval);
}

export function dueDayOf(item: CareItem, lastDone: Day | null): Day | null {
  if (item.archived) {
    return null;
  }
  const interval = intervalOf(item);
  return (
    item.nextDate ?? (lastDone && interval ? addDays(lastDone, interval) : null)
  );
}

/**
 * The days up to `until` on which the care is expected. This one projection
 * serves the week strip, the budget and reminders.
 */
export function expectedDays(
  item: CareItem,
  lastDone: Day | null,
  today: Day,
  until: Day,
): Day[] {
  const due = dueDayOf(item, lastDone);
  const days = [];
  let day = due && laterOf(today, due);
  for (; day && day <= until; day = nextAfter(item, day)) {
    days.push(day);
  }
  return days;
}

export function badgeOf(
  rule: RepeatRule,
  lastDone: Day | null,
  today: Day,
): Badge {
  if (!lastDone) {
    return 'notStarted';
  }
  const interval = intervalOf(rule);
  if (interval === null) {
    return 'done';
  }
  const daysLeft = interval - daysBetween(lastDone, today);
  if (daysLeft < 0) {
    return 'overdue';
  }
  return daysLeft <= Math.ceil(interval / 5) ? 'dueSoon' : 'onTrack';
}

/** The user's habit: the rounded median of the last ten gaps. */
export function rhythmOf(logs: Logs): number | null {
  if (logs.length < 3) {
    return null;
  }
  const recent = logs.slice(-11);
  const gaps = recent
    .slice(1)
    .map((log, i) => daysBetween(recent[i]!.doneOn, log.doneOn))
    .sort((a, b) => a - b);
  const middle = (gaps.length - 1) / 2;
  return Math.round((gaps[Math.floor(middle)]! + gaps[Math.ceil(middle)]!) / 2);
}

export const canAdoptRhythm = (rule: RepeatRule, rhythm: number) =>
  rule.repeat === 'everyNDays' &&
  rhythm !== rule.intervalDays &&
  rhythm >= 1 &&
  rhythm <= LIMITS.days;
