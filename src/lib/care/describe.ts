import type {ItemDetails, RepeatRule} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {daysBetween} from '../dates';
import {capitalise, countOf, dotted, nearDay, yen} from '../words';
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

export function priceWords(item: ItemDetails): string {
  const price = priceOf(item);
  if (price === null) {
    return 'Undecided';
  }
  return price === 0 ? 'Free' : yen(price);
}

/** Plain words for the due day, which can differ from what the badge says. */
export function dueWords({item, due}: Standing, today: Day): string | null {
  if (!due) {
    return null;
  }
  if (due < today) {
    return `${countOf(daysBetween(due, today), 'day')} late`;
  }
  const day = nearDay(due, today);
  return item.dateLocked && item.nextDate ? `Booked ${day}` : capitalise(day);
}

export const nextWords = (item: Standing['item'], today: Day) => {
  if (item.nextDate) {
    return `Next: ${nearDay(item.nextDate, today)}`;
  }
  return item.archived ? 'Moved to the archive' : 'No next date';
};
