import type {CareItem} from '../../models/careItem';
import type {CompletionLog} from '../../models/completionLog';
import type {Day} from '../../models/fields';
import {Refusal, type Change} from '../change';
import {findById, requireById, type World} from '../data';
import {isFinished} from '../events/status';
import {nextAfter} from './cycle';
import {lastDoneOf, logsOf, wasDoneOn} from './history';
import {requireItem, revise} from './items';

export interface Recorded {
  item: CareItem;
  log: CompletionLog;
}

/** Whether this was the last time the care falls before its event. */
function completesPrep(world: World, item: CareItem): boolean {
  if (!item.eventId || item.prepDone) {
    return false;
  }
  const event = findById(world.events, item.eventId);
  return (
    !!event &&
    !isFinished(event, world.today) &&
    (item.repeat === 'once' || item.nextDate! > event.eventDate)
  );
}

/** The result is null when the day is in the item's history already. */
export function markDone(
  world: World,
  itemId: string,
  doneOn: Day = world.today,
): Change & {result: Recorded | null} {
  const before = requireItem(world, itemId);
  if (wasDoneOn(logsOf(world.history, itemId), doneOn)) {
    return {result: null};
  }
  if (doneOn > world.today) {
    throw new Refusal('Care cannot be recorded for a day that is yet to come.');
  }
  if (before.archived) {
    throw new Refusal(`${before.title} is archived. Resume it first.`);
  }

  const log: CompletionLog = {
    id: world.newId(),
    itemId,
    doneOn,
    createdAt: world.now,
  };
  if (doneOn < (lastDoneOf(world.history, itemId) ?? doneOn)) {
    return {completionLogs: {add: [log]}, result: {item: before, log}};
  }

  const keepsBooking =
    doneOn < world.today &&
    before.dateLocked &&
    (before.nextDate ?? doneOn) > world.today;
  const item = revise(world, before, {
    nextDate: keepsBooking ? before.nextDate : nextAfter(before, doneOn),
    archived: !keepsBooking && before.repeat === 'once',
  });
  log.previousNextDate = before.nextDate;
  // `dateLocked` marks a booking, and a computed `nextDate` has not been booked.
  if (item.dateLocked && item.nextDate && !keepsBooking) {
    item.dateLocked = false;
    log.clearedLock = true;
  }
  if (completesPrep(world, item)) {
    item.prepDone = true;
    log.tickedPrep = true;
  }
  return {
    careItems: {put: [item]},
    completionLogs: {add: [log]},
    result: {item, log},
  };
}

/** The item as it is once its latest log is undone. */
export function afterUndo(item: CareItem, log: CompletionLog): CareItem {
  // Done archives only once items; any other was put away by the user.
  const archived = item.archived && item.repeat !== 'once';
  const {previousNextDate = log.doneOn} = log;
  return {
    ...item,
    archived,
    nextDate: archived ? null : previousNextDate,
    prepDone: item.prepDone && !log.tickedPrep,
    dateLocked: item.dateLocked || !!log.clearedLock,
  };
}

/** Whether undoing the latest log would discard a date chosen after it. */
export const undoDiscardsDate = (item: CareItem, log: CompletionLog) =>
  item.nextDate !== nextAfter(item, log.doneOn) &&
  item.nextDate !== afterUndo(item, log).nextDate;

/** Removing the latest log is Undo. Removing an older one moves no date. */
export function removeLog(world: World, {id, itemId}: CompletionLog): Change {
  const item = requireItem(world, itemId);
  const logs = logsOf(world.history, itemId);
  const latest = logs.at(-1);
  if (latest?.id !== id) {
    return {completionLogs: {remove: [requireById(logs, id, 'entry')]}};
  }
  return {
    careItems: {put: [revise(world, item, afterUndo(item, latest))]},
    completionLogs: {remove: [latest]},
  };
}
