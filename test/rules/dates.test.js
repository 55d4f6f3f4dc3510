import {nextAfter} from '../../src/lib/care/cycle';
import {
  addDays,
  dayOf,
  daysBetween,
  instantAt,
  weekOf,
  weeksOfMonth,
} from '../../src/lib/dates';
import {shortDay} from '../../src/lib/words';

describe.each([
  ['America/Los_Angeles', '2027-01-06'],
  ['Asia/Tokyo', '2027-01-07'],
])('in %s', (zone, dayAt23Utc) => {
  beforeEach(() => setTimeZone(zone));

  test('today is the local day', () => {
    expect(dayOf('2027-01-06T23:00:00Z')).toBe(dayAt23Utc);
  });

  test.each([
    ['monthly', '2027-01-30', '2027-02-28'],
    ['monthly', '2027-02-28', '2027-03-28'],
    ['monthly', '2028-01-31', '2028-02-29'],
    ['monthly', '2026-12-31', '2027-01-31'],
    ['weekly', '2027-03-10', '2027-03-17'],
    ['daily', '2027-11-07', '2027-11-08'],
    ['once', '2027-01-07', null],
  ])('%s, done %s, is next on %s', (repeat, done, next) => {
    expect(nextAfter({repeat}, done)).toBe(next);
  });

  test('a clock change neither adds nor loses a day', () => {
    expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
    expect(addDays('2027-11-08', -2)).toBe('2027-11-06');
  });

  test('a day is shown and read back as itself', () => {
    expect(shortDay('2027-01-10', '2027-01-07')).toBe('Sun 10 Jan');
    expect(dayOf(instantAt('2027-01-10', '00:00'))).toBe('2027-01-10');
    expect(dayOf(instantAt('2027-01-10', '23:59'))).toBe('2027-01-10');
  });

  test('weeks start on Monday and cover the month', () => {
    expect(weekOf('2027-01-03')[0]).toBe('2026-12-28');
    expect(weeksOfMonth('2026-11-21')).toHaveLength(6);
    expect(weeksOfMonth('2027-02-01')).toHaveLength(4);
  });
});
