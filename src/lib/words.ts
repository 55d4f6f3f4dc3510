import {formatNumber, type Day} from '../models/fields';
import {daysBetween, formatDay} from './dates';

export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const yen = (amount: number) =>
  `${amount < 0 ? '−' : ''}¥${formatNumber(Math.abs(amount))}`;

export const capitalise = (words: string) =>
  words.charAt(0).toUpperCase() + words.slice(1);

/** "A", "A and B", "A, B and C". */
export function listOf(words: readonly string[], joiner = 'and'): string {
  const most = words.slice(0, -1).join(', ');
  return most ? `${most} ${joiner} ${words.at(-1)}` : words.join('');
}

/** Joins the parts that are there: "Salon Aoba · ¥5,500". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

const yearIfOther = (day: Day, today: Day) =>
  day.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';

/** "Thu 7 Jan", with the year when it is not this one. */
export const shortDay = (day: Day, today: Day) =>
  formatDay(day, `ddd D MMM${yearIfOther(day, today)}`);

/** "Thursday 7 January", with the year when it is not this one. */
export const longDay = (day: Day, today: Day) =>
  formatDay(day, `dddd D MMMM${yearIfOther(day, today)}`);

export const spanWords = ({start, end}: {start: Day; end: Day}, today: Day) =>
  `${shortDay(start, today)} to ${shortDay(end, today)}`;

const NEAR_DAYS: Record<number, string | undefined> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** "tomorrow", or else "Thu 14 Jan". */
export const nearDay = (day: Day, today: Day) =>
  NEAR_DAYS[daysBetween(today, day)] ?? shortDay(day, today);

/** "tomorrow", "in 30 days" or "12 days ago". */
export function relativeDay(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  const span = countOf(Math.abs(ahead), 'day');
  return NEAR_DAYS[ahead] ?? (ahead > 0 ? `in ${span}` : `${span} ago`);
}
