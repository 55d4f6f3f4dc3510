import type {AvoidNote} from '../../models/avoidNote';
import type {CareItem} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {groupByDate, type Care} from '../care/standing';
import type {PreferredDate, Request} from './template';

/** What the user has picked for one message. */
export interface Choices {
  itemIds: readonly string[];
  otherService: string;
  /** Notes are in unless left out, so a new note joins by itself. */
  leftOut: readonly string[];
  withReasons: boolean;
  dates: readonly PreferredDate[];
}

/** A shop's active items, soonest first. */
export function itemsAt(
  {careItems, history}: Care,
  shopId: string,
  today: Day,
) {
  const own = careItems.filter(item => item.shopId === shopId);
  const {dated, undated} = groupByDate({careItems: own, history}, today);
  return [...dated, ...undated];
}

export const firstChoices = (
  item: CareItem | undefined,
  today: Day,
): Choices => ({
  itemIds: item ? [item.id] : [],
  otherService: '',
  leftOut: [],
  withReasons: false,
  dates: item?.nextDate && item.nextDate >= today ? [{day: item.nextDate}] : [],
});

export function toRequest(
  {itemIds, otherService, leftOut, withReasons, dates}: Choices,
  items: readonly CareItem[],
  notes: readonly AvoidNote[],
  shopName?: string,
): Request {
  const other = otherService ? [{title: otherService, content: ''}] : [];
  return {
    shopName,
    services: [...items.filter(item => itemIds.includes(item.id)), ...other],
    notes: notes.filter(note => !leftOut.includes(note.id)),
    withReasons,
    dates,
  };
}
