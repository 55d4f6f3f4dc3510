import * as z from 'zod';

/** A local calendar date, `YYYY-MM-DD`. Days compare as strings. */
export type Day = string;

/** Text limits count code points. */
export const LIMITS = {
  name: 60,
  content: 500,
  notes: 2000,
  avoidText: 80,
  reason: 500,
  draft: 2000,
  url: 2000,
  days: 365,
  price: 9_999_999,
  budget: 999_999_999,
} as const;

const thousands = new Intl.NumberFormat('en-GB');
export const formatNumber = (value: number) => thousands.format(value);

export const id = z.guid('Not a valid id');

const strictTimestamp = z.iso.datetime({offset: true, local: true});

/** Rewrites a space separator, omitted seconds and an offset without a colon. */
const normalizeTimestamp = (value: string) =>
  value
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const timestamp = z.union(
  [
    strictTimestamp,
    z.string().transform(normalizeTimestamp).pipe(strictTimestamp),
  ],
  'Not a valid date and time',
);
export const day = z.iso
  .date('Not a real date in the form YYYY-MM-DD')
  .regex(/^(19|2)/, 'Use a year from 1900 to 2999');

export const text = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use ${formatNumber(max)} characters or fewer`);

export const requiredText = (max: number, whenEmpty: string) =>
  text(max).min(1, whenEmpty);

export function wholeNumber(min: number, max: number) {
  const error = `Enter a whole number from ${min} to ${formatNumber(max)}`;
  return z.number(error).int(error).min(min, error).max(max, error);
}
