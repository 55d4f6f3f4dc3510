import {nextAfter} from '../../src/lib/care/cycle';
import {blankDetails} from '../../src/lib/care/items';
import type {AvoidNote} from '../../src/models/avoidNote';
import type {CareItem} from '../../src/models/careItem';
import {NO_RECORDS, type Records} from '../../src/models/collections';
import type {CompletionLog} from '../../src/models/completionLog';
import type {Event} from '../../src/models/event';
import type {Day} from '../../src/models/fields';
import {DEFAULT_SETTINGS, type Settings} from '../../src/models/settings';
import type {Shop} from '../../src/models/shop';

// Short ways to write records, for the sample data, the benchmark and the tests.

const LONG_AGO = '2016-01-01T00:00:00.000Z';
let made = 0;

export const nextId = () =>
  `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;

export const anItem = (
  title: string,
  fields: Partial<CareItem> = {},
): CareItem => ({
  ...blankDetails(''),
  id: nextId(),
  title,
  nextDate: null,
  prepDone: false,
  archived: false,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  ...fields,
});

export const every = (intervalDays: number) =>
  ({repeat: 'everyNDays', intervalDays} as const);

/** The logs that marking the item done on each of these days would leave. */
export const logsFor = (item: CareItem, days: Day[]): CompletionLog[] =>
  days.map((doneOn, i) => ({
    id: nextId(),
    itemId: item.id,
    doneOn,
    createdAt: `${doneOn}T09:00:00.000Z`,
    previousNextDate: i > 0 ? nextAfter(item, days[i - 1]!) : doneOn,
  }));

export const aShop = (name: string, fields: Partial<Shop> = {}): Shop => ({
  id: nextId(),
  name,
  phone: null,
  bookingUrl: null,
  note: '',
  ...fields,
});

export const aNote = (
  text: string,
  fields: Partial<AvoidNote> = {},
): AvoidNote => ({
  id: nextId(),
  type: 'ingredient',
  text,
  reason: null,
  ...fields,
});

export const anEvent = (
  name: string,
  eventDate: Day,
  prepLeadDays = 7,
): Event => ({
  id: nextId(),
  name,
  eventDate,
  prepLeadDays,
  createdAt: LONG_AGO,
});

/** A whole install, past its first launch. */
export const recordsOf = (
  records: Partial<Records>,
  settings: Partial<Settings> = {},
): Records => ({
  ...NO_RECORDS,
  settings: [{...DEFAULT_SETTINGS, disclaimerAccepted: true, ...settings}],
  ...records,
});
