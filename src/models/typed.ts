import * as z from 'zod';

// Schemas that read a form's text the way people type it, then hand the value
// to the record's own field, so that each limit is declared once.

const GROUPED_DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)$/;
const UNITS = /^(¥|JPY)\s*|\s*(円|¥|yen|JPY|days?|日)$/gi;

/** `5,500`, `¥5500`, `5500円` and `５５００` are all 5500. Anything else is NaN. */
export function readNumber(typed: string): number {
  const digits = typed.normalize('NFKC').trim().replace(UNITS, '');
  return GROUPED_DIGITS.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

export const typedNumber = (field: z.ZodNumber) =>
  z.string().transform(readNumber).pipe(field);

export const optionalNumber = (field: z.ZodNullable<z.ZodNumber>) =>
  z
    .string()
    .transform(typed => (typed.trim() ? readNumber(typed) : null))
    .pipe(field);

/** An empty field is null. */
export const optionalText = (
  field: z.ZodNullable<z.ZodString>,
  tidy = (typed: string) => typed,
) =>
  z
    .string()
    .transform(typed => tidy(typed).trim() || null)
    .pipe(field);
