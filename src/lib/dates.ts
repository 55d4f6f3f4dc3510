import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type {Day} from '../models/fields';

// All date arithmetic lives here. It runs in UTC, where no day is 23 or 25
// hours long, and meets the phone's time zone only in the last three functions.
dayjs.extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const toDay = (date: dayjs.Dayjs): Day => date.toISOString().slice(0, 10);

export const addDays = (day: Day, days: number) =>
  toDay(dayjs.utc(day).add(days, 'day'));

/** Clamped to the month's end: a month after 31 January is 28 February. */
export const addMonths = (day: Day, months: number) =>
  toDay(dayjs.utc(day).add(months, 'month'));

/** Positive when `to` is the later day. */
export const daysBetween = (from: Day, to: Day) =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const laterOf = (a: Day, b: Day) => (a > b ? a : b);
export const compareDays = (a: Day, b: Day) => Number(a > b) - Number(a < b);

export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;
export const endOfMonth = (day: Day) => toDay(dayjs.utc(day).endOf('month'));

/** The seven days around `day`, from Monday. */
export function weekOf(day: Day): Day[] {
  const sinceMonday = (dayjs.utc(day).day() + 6) % 7;
  return Array.from({length: 7}, (_, i) => addDays(day, i - sinceMonday));
}

/** The whole weeks that cover the month of `day`. */
export function weeksOfMonth(day: Day): Day[][] {
  const last = endOfMonth(day);
  const weeks = [];
  let monday = weekOf(startOfMonth(day))[0]!;
  for (; monday <= last; monday = addDays(monday, 7)) {
    weeks.push(weekOf(monday));
  }
  return weeks;
}

export const formatDay = (day: Day, pattern: string) =>
  dayjs.utc(day).format(pattern);

/** The local calendar date of an instant or a timestamp. */
export const dayOf = (instant: Date | string): Day =>
  dayjs(instant).format(DAY_FORMAT);

export const timeOf = (instant: Date | string) =>
  dayjs(instant).format('HH:mm');

/** The instant when local clocks show `time` on `day`. */
export const instantAt = (day: Day, time: string) =>
  dayjs(`${day}T${time}`).toDate();
