import * as z from 'zod';

// Schemas that read a form's text the way people type it, then hand the value
// to the record's own field, so that each limit is declared once.

const GROUPED_DIGITS = /^(\d+|\d{1,3}([, ]\d{3})+)$/;
const YEN_UNITS = /^(¥|JPY)\s*|\s*(円|¥|yen|JPY)$/gi;
const DAY_UNITS = /\s*(days?|日)$/i;

/** Parses an integer with optional separators, full-width digits and `units`. Returns NaN otherwise. */
function parseInteger(text: string, units: RegExp): number {
  const digits = text.normalize('NFKC').trim().replace(units, '');
  return GROUPED_DIGITS.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

export const dayCountInput = z
  .string()
  .transform(text => parseInteger(text, DAY_UNITS));

export const yenInput = z
  .string()
  .transform(text => parseInteger(text, YEN_UNITS));

export const optionalYenInput = z
  .string()
  .transform(text => (text.trim() ? parseInteger(text, YEN_UNITS) : null));

/** An empty field is null. */
export const optionalText = (
  field: z.ZodNullable<z.ZodString>,
  tidy = (typed: string) => typed,
) =>
  z
    .string()
    .transform(typed => tidy(typed).trim() || null)
    .pipe(field);
