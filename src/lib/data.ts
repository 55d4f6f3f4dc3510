import type {Budget} from '../models/budget';
import type {Records} from '../models/collections';
import type {Day} from '../models/fields';
import {DEFAULT_SETTINGS, type Settings} from '../models/settings';
import {editHistory, indexHistory, type History} from './care/history';
import {Refusal, editList, type Change} from './change';

/** The records in the shape that screens and rules read. */
export interface Data
  extends Omit<Records, 'completionLogs' | 'budgets' | 'settings'> {
  history: History;
  budget: Budget | null;
  settings: Settings;
}

/** What a rule is given, so that it needs no clock or randomness of its own. */
export interface World extends Data {
  today: Day;
  /** An ISO 8601 timestamp. */
  now: string;
  newId(): string;
}

export function toData(records: Records): Data {
  const {completionLogs, budgets, settings, ...lists} = records;
  return {
    ...lists,
    history: indexHistory(completionLogs),
    budget: budgets[0] ?? null,
    settings: settings[0] ?? DEFAULT_SETTINGS,
  };
}

/** Whatever the change leaves alone keeps its identity, and is not redrawn. */
export const applyChange = (data: Data, change: Change): Data => ({
  careItems: editList(data.careItems, change.careItems),
  history: editHistory(data.history, change.completionLogs),
  shops: editList(data.shops, change.shops),
  avoidNotes: editList(data.avoidNotes, change.avoidNotes),
  messageDrafts: editList(data.messageDrafts, change.messageDrafts),
  events: editList(data.events, change.events),
  budget: editList(data.budget ? [data.budget] : [], change.budgets)[0] ?? null,
  settings: editList([data.settings], change.settings)[0] ?? DEFAULT_SETTINGS,
});

export const findById = <T extends {id: string}>(
  list: readonly T[],
  id: string | null | undefined,
) => (id ? list.find(record => record.id === id) : undefined);

/** For rules: a queued action can find that its record has gone. */
export function requireById<T extends {id: string}>(
  list: readonly T[],
  id: string,
  noun: string,
): T {
  const record = findById(list, id);
  if (!record) {
    throw new Refusal(`That ${noun} has been deleted.`);
  }
  return record;
}
