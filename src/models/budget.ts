import * as z from 'zod';
import {LIMITS, day, wholeNumber} from './fields';

export const budgetSchema = z
  .object({
    amountYen: wholeNumber(0, LIMITS.budget),
    periodStart: day,
    periodEnd: day,
    /** A month budget follows the calendar. Absent means custom. */
    mode: z.enum(['month', 'custom']).optional(),
  })
  .refine(budget => budget.periodStart <= budget.periodEnd, {
    path: ['periodEnd'],
    error: 'The end cannot be before the start',
  });

export type Budget = z.infer<typeof budgetSchema>;
