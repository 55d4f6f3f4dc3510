import * as z from 'zod';
import {LIMITS, day, wholeNumber} from './fields';
import {yenInput} from './typed';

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

export const budgetFormSchema = z.object({
  amountYen: yenInput.pipe(budgetSchema.shape.amountYen),
  mode: budgetSchema.shape.mode.unwrap(),
  period: z.object({start: day, end: day}),
});

export type Budget = z.infer<typeof budgetSchema>;
export type BudgetForm = z.output<typeof budgetFormSchema>;
