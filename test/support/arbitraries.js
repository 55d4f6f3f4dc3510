import fc from 'fast-check';
import {anItem, every} from '../../dev/sample/builders';
import {addDays} from '../../src/lib/dates';

export const TODAY = '2027-01-07';

export const anyDay = (min, max) =>
  fc.integer({min, max}).map(days => addDays(TODAY, days));
export const anyPastDays = fc
  .uniqueArray(anyDay(-60, -1), {maxLength: 5})
  .map(days => days.sort());

const AWKWARD = [
  '$&',
  '$1',
  '{name}',
  '<b>',
  '💅',
  'エタノール',
  '(a+',
  '\\',
  '"',
  '- ',
  ' ',
  '\ufffd',
  'oil',
];
export const anyText = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({unit: 'grapheme', maxLength: 1}),
    ),
    maxLength: 6,
  })
  .map(text => text.trim())
  .filter(Boolean);

export const anyDetails = fc
  .tuple(
    fc.oneof(
      fc
        .constantFrom('once', 'daily', 'weekly', 'monthly')
        .map(repeat => ({repeat})),
      fc.integer({min: 1, max: 365}).map(every),
    ),
    fc.record({
      title: anyText,
      nextDate: fc.option(anyDay(-40, 60)),
      priceYen: fc.option(fc.nat(9_999_999)),
      priceUndecided: fc.boolean(),
      dateLocked: fc.boolean(),
    }),
  )
  .map(([rule, fields]) => ({...rule, ...fields}));

export const anyItem = fields =>
  fc
    .tuple(anyDetails, fc.boolean())
    .map(([details, prepDone]) =>
      anItem(details.title, {...details, prepDone, ...fields}),
    );
