import type {CompletionLog} from '../../models/completionLog';
import type {Day} from '../../models/fields';
import {editList, type Edits} from '../change';
import {compareDays} from '../dates';

/** One item's logs, oldest first. */
export type Logs = readonly CompletionLog[];
/** Logs by item id, so that nothing ever scans them all. */
export type History = ReadonlyMap<string, Logs>;

const NO_LOGS: Logs = [];
const byDay = (a: CompletionLog, b: CompletionLog) =>
  compareDays(a.doneOn, b.doneOn);

export function indexHistory(logs: Logs): History {
  const history = new Map<string, CompletionLog[]>();
  for (const log of logs) {
    const own = history.get(log.itemId);
    if (own) {
      own.push(log);
    } else {
      history.set(log.itemId, [log]);
    }
  }
  history.forEach(own => own.sort(byDay));
  return history;
}

export const logsOf = (history: History, itemId: string) =>
  history.get(itemId) ?? NO_LOGS;

export const lastDoneOf = (history: History, itemId: string): Day | null =>
  logsOf(history, itemId).at(-1)?.doneOn ?? null;

/** Binary search for the first log whose day passes the test. */
function firstWhere(logs: Logs, test: (day: Day) => boolean): number {
  let low = 0;
  let high = logs.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(logs[middle]!.doneOn)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Both ends are inclusive. */
export const logsBetween = (logs: Logs, start: Day, end: Day): Logs =>
  logs.slice(
    firstWhere(logs, day => day >= start),
    firstWhere(logs, day => day > end),
  );

/** Returns the item's latest `doneOn` that is on or before `end`. */
export function findLastDoneUntil(
  history: History,
  itemId: string,
  end: Day,
): Day | null {
  const logs = logsOf(history, itemId);
  return logs[firstWhere(logs, day => day > end) - 1]?.doneOn ?? null;
}

export const wasDoneOn = (logs: Logs, day: Day) =>
  logsBetween(logs, day, day).length > 0;

export function editHistory(
  history: History,
  {add = [], put = [], remove = []}: Edits<CompletionLog> = {},
): History {
  const touched = indexHistory([...add, ...put, ...remove]);
  if (touched.size === 0) {
    return history;
  }
  const next = new Map(history);
  touched.forEach((changed, itemId) => {
    const own = (log: CompletionLog) => log.itemId === itemId;
    const logs = logsOf(history, itemId);
    // A log never changes its day, so the years before the edit stay sorted.
    const from = firstWhere(logs, day => day >= changed[0]!.doneOn);
    const tail = editList(logs.slice(from), {
      add: add.filter(own),
      put: put.filter(own),
      remove: remove.filter(own),
    });
    if (from + tail.length > 0) {
      next.set(itemId, logs.slice(0, from).concat([...tail].sort(byDay)));
    } else {
      next.delete(itemId);
    }
  });
  return next;
}
