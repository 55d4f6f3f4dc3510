import type {CareItem, ItemDetails, RepeatRule} from '../../models/careItem';
import type {CompletionLog} from '../../models/completionLog';
import type {Day} from '../../models/fields';
import {daysBetween} from '../dates';
import {capitalise, countOf, dotted, nearDay, shortDay, yen} from '../words';
import {afterUndo} from './done';
import {priceOf} from './items';
import type {Standing} from './standing';

export function repeatWords({repeat, intervalDays}: RepeatRule): string {
  if (repeat !== 'everyNDays') {
    return repeat;
  }
  return intervalDays === 1 ? 'every day' : `every ${intervalDays} days`;
}

/** "Salon Aoba · every 42 days", or just "Daily". */
export const routineWords = (rule: RepeatRule, shopName?: string) =>
  shopName
    ? dotted(shopName, repeatWords(rule))
    : capitalise(repeatWords(rule));

export function priceWords(item: ItemDetails, undecided = 'Undecided'): string {
  const price = priceOf(item);
  if (price === null) {
    return undecided;
  }
  return price === 0 ? 'Free' : yen(price);
}

const isBooked = (item: CareItem) => item.dateLocked && item.nextDate !== null;

/** Formats the due day, which can differ from what the badge implies. */
export function dueWords(
  {item, due, badge}: Standing,
  today: Day,
): string | null {
  if (!due) {
    return null;
  }
  if (due < today) {
    return `${countOf(daysBetween(due, today), 'day')} late`;
  }
  const day = nearDay(due, today);
  if (isBooked(item)) {
    return `Booked ${day}`;
  }
  // Beside an Overdue badge, a future date needs a label.
  return badge === 'overdue' && due > today ? `Next: ${day}` : capitalise(day);
}

export function dueHeadline({item, due}: Standing, today: Day): string {
  if (!due) {
    return item.archived ? 'Archived' : 'No date';
  }
  const ahead = isBooked(item) ? 'Booked' : 'Due';
  return `${due < today ? 'Was due' : ahead} ${nearDay(due, today)}`;
}

export const lastDoneWords = (lastDone: Day | null, today: Day) =>
  lastDone ? `Last done ${nearDay(lastDone, today)}` : 'Not done yet';

/** What undoing the latest log will do, naming both dates. */
export function undoWords(item: CareItem, log: CompletionLog, today: Day) {
  const name = (day: Day | null) => (day ? shortDay(day, today) : 'no date');
  const [from, to] = [item.nextDate, afterUndo(item, log).nextDate];
  const effect =
    from === to
      ? 'stays as it is'
      : `changes from ${name(from)} to ${name(to)}`;
  return `${name(log.doneOn)} leaves the history, and the next date ${effect}.`;
}

export const nextWords = (item: CareItem, today: Day) => {
  if (item.nextDate) {
    return `Next: ${nearDay(item.nextDate, today)}`;
  }
  return item.archived ? 'Kept in the archive' : 'No next date';
};
