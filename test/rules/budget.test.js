import fc from 'fast-check';
import {anItem, logsFor} from '../../dev/sample/builders';
import {budgetLines, monthOf, totalOf} from '../../src/lib/budget';
import {indexHistory} from '../../src/lib/care/history';
import {TODAY, anyItem, anyPastDays} from '../support/arbitraries';

const linesFor = (pairs, month = TODAY) =>
  budgetLines(
    {
      careItems: pairs.map(([item]) => item),
      history: indexHistory(pairs.flatMap(pair => logsFor(...pair))),
    },
    monthOf(month),
    TODAY,
  );

test.each([
  [
    'weekly, done once',
    {repeat: 'weekly', nextDate: '2027-01-10'},
    ['2027-01-03'],
    TODAY,
    [200, 0, 300],
  ],
  [
    'owed from December',
    {repeat: 'monthly', nextDate: '2026-12-20'},
    [],
    TODAY,
    [0, 0, 100],
  ],
  [
    'late within the month',
    {repeat: 'monthly', nextDate: '2027-01-01'},
    [],
    TODAY,
    [100, 0, 0],
  ],
  ['a one-off, done', {archived: true}, ['2027-01-05'], TODAY, [0, 100, 0]],
  [
    'weekly, next month',
    {repeat: 'weekly', nextDate: '2027-01-10'},
    [],
    '2027-02-01',
    [0, 0, 400],
  ],
  [
    'weekly, last month',
    {repeat: 'weekly', nextDate: '2026-12-31'},
    ['2026-12-24'],
    '2026-12-01',
    [200, 0, 0],
  ],
])(
  '%s: planned, one-offs and later repeats',
  (_, fields, days, month, totals) => {
    const {planned, oneOffs, laterRepeats} = linesFor(
      [[anItem('Care', {priceYen: 100, ...fields}), days]],
      month,
    );
    expect([planned, oneOffs, laterRepeats].map(totalOf)).toEqual(totals);
  },
);

test('the lines behind planned add up to the formula, and an undecided item counts once', () =>
  fc.assert(
    fc.property(fc.array(fc.tuple(anyItem(), anyPastDays)), pairs => {
      let [planned, undecided] = [0, 0];
      for (const [item, days] of pairs) {
        const times = [
          item.nextDate,
          ...(item.repeat === 'once' ? [] : days),
        ].filter(day => day?.startsWith('2027-01')).length;
        if (item.priceUndecided || item.priceYen === null) {
          undecided += Math.min(1, times);
        } else {
          planned += times * item.priceYen;
        }
      }
      const lines = linesFor(pairs);
      expect([totalOf(lines.planned), lines.undecided.length]).toEqual([
        planned,
        undecided,
      ]);
    }),
  ));
