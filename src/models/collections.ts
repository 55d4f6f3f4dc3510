import * as z from 'zod';
import {avoidNoteSchema} from './avoidNote';
import {budgetSchema} from './budget';
import {careItemSchema} from './careItem';
import {completionLogSchema} from './completionLog';
import {eventSchema} from './event';
import {messageDraftSchema} from './messageDraft';
import {settingsSchema} from './settings';
import {shopSchema} from './shop';

export const SCHEMAS = {
  careItems: careItemSchema,
  // Every log is validated at launch, and a compiled schema is several times faster.
  completionLogs: z.compile(completionLogSchema),
  shops: shopSchema,
  avoidNotes: avoidNoteSchema,
  messageDrafts: messageDraftSchema,
  events: eventSchema,
  budgets: budgetSchema,
  settings: settingsSchema,
};

export type Collection = keyof typeof SCHEMAS;
export type RecordOf<C extends Collection> = z.infer<(typeof SCHEMAS)[C]>;
export type AnyRecord = RecordOf<Collection>;
/** Every record, in the shape that is stored and exported. */
export type Records = {[C in Collection]: readonly RecordOf<C>[]};

export const COLLECTIONS = Object.keys(SCHEMAS) as Collection[];

/** How a message to the user names each collection. */
export const COLLECTION_NAMES: Record<Collection, string> = {
  careItems: 'care items',
  completionLogs: 'history',
  shops: 'shops',
  avoidNotes: 'avoid notes',
  messageDrafts: 'saved drafts',
  events: 'events',
  budgets: 'budget',
  settings: 'settings',
};

export const NO_RECORDS: Records = {
  careItems: [],
  completionLogs: [],
  shops: [],
  avoidNotes: [],
  messageDrafts: [],
  events: [],
  budgets: [],
  settings: [],
};
