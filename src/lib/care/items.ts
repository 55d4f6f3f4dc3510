import type {CareItem, ItemDetails} from '../../models/careItem';
import type {Day} from '../../models/fields';
import {Refusal, type Change} from '../change';
import {requireById, type World} from '../data';
import {laterOf} from '../dates';
import {isEditable, requireEditable, withPrepDate} from '../events/status';
import {dueDayOf, nextAfter} from './cycle';
import {lastDoneOf, logsOf} from './history';

export const requireItem = (world: World, id: string) =>
  requireById(world.careItems, id, 'care item');

export const revise = (
  world: World,
  item: CareItem,
  patch: Partial<CareItem>,
): CareItem => ({...item, ...patch, updatedAt: world.now});

/** The price that totals count. Null means undecided. */
export const priceOf = (item: ItemDetails) =>
  item.priceUndecided ? null : item.priceYen;

export const blankDetails = (today: Day): ItemDetails => ({
  areaId: 'hair',
  kind: 'home',
  title: '',
  content: '',
  shopId: null,
  priceYen: null,
  priceUndecided: false,
  nextDate: today,
  repeat: 'once',
  intervalDays: null,
  dateLocked: false,
  eventId: null,
  notes: '',
});

export const newItem = (
  world: Pick<World, 'today' | 'now' | 'newId'>,
  details: Partial<ItemDetails>,
): CareItem => ({
  ...blankDetails(world.today),
  ...details,
  id: world.newId(),
  prepDone: false,
  archived: false,
  createdAt: world.now,
  updatedAt: world.now,
});

/** Applies the editor's details, with what a link or an unlock entails. */
function withDetails(world: World, before: CareItem, details: ItemDetails) {
  const relinked = details.eventId !== before.eventId;
  const unlocked = before.dateLocked && !details.dateLocked;
  const item = revise(world, before, {
    ...details,
    nextDate: before.archived ? null : details.nextDate,
    prepDone: before.prepDone && !relinked,
  });
  if (item.shopId && item.shopId !== before.shopId) {
    requireById(world.shops, item.shopId, 'shop');
  }
  if (!item.eventId || !(relinked || unlocked)) {
    return item;
  }
  const event = requireById(world.events, item.eventId, 'event');
  if (relinked) {
    requireEditable(world, event);
  }
  return isEditable(world, event) ? withPrepDate(item, event) : item;
}

const saved = (item: CareItem) => ({careItems: {put: [item]}, result: item});

export function addItem(
  world: World,
  details: ItemDetails,
  lastDone: Day | null = null,
) {
  if (lastDone && lastDone > world.today) {
    throw new Refusal('Last done cannot be a day that is yet to come.');
  }
  const item = withDetails(world, newItem(world, {}), details);
  const firstLog = lastDone && {
    id: world.newId(),
    itemId: item.id,
    doneOn: lastDone,
    createdAt: world.now,
    previousNextDate: item.nextDate,
  };
  return {...saved(item), ...(firstLog && {completionLogs: {add: [firstLog]}})};
}

export const addItems = (
  world: World,
  list: readonly Partial<ItemDetails>[],
): Change => ({careItems: {add: list.map(details => newItem(world, details))}});

export const editItem = (world: World, id: string, details: ItemDetails) =>
  saved(withDetails(world, requireItem(world, id), details));

const patchItem = (world: World, id: string, patch: Partial<CareItem>) =>
  saved(revise(world, requireItem(world, id), patch));

/** Giving an archived item a date resumes it. */
export const moveItem = (world: World, id: string, nextDate: Day) =>
  patchItem(world, id, {nextDate, archived: false});

export function skipItem(world: World, id: string) {
  const item = requireItem(world, id);
  const due = dueDayOf(item, lastDoneOf(world.history, id)) ?? world.today;
  const nextDate = nextAfter(item, laterOf(world.today, due));
  if (!nextDate) {
    throw new Refusal('Care that happens once has no next time to skip to.');
  }
  return patchItem(world, id, {nextDate, archived: false, dateLocked: false});
}

export const adoptRhythm = (world: World, id: string, intervalDays: number) =>
  patchItem(world, id, {intervalDays});

export const setPrice = (world: World, id: string, priceYen: number | null) =>
  patchItem(world, id, {priceYen, priceUndecided: false});

export const archiveItem = (world: World, id: string) =>
  patchItem(world, id, {archived: true, nextDate: null});

/** Picks the cycle up where it left off, but never as already late. */
export function resumeItem(world: World, id: string) {
  const lastDone = lastDoneOf(world.history, id);
  const next = lastDone && nextAfter(requireItem(world, id), lastDone);
  return moveItem(world, id, laterOf(world.today, next ?? world.today));
}

export const deleteItem = (world: World, id: string): Change => ({
  careItems: {remove: [requireItem(world, id)]},
  completionLogs: {remove: logsOf(world.history, id)},
});
