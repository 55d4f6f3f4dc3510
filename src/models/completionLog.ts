import * as z from 'zod';
import {day, id, timestamp} from './fields';

export const completionLogSchema = z.object({
  id,
  itemId: id,
  doneOn: day,
  createdAt: timestamp,
  /** What Undo restores. Without the key, Undo restores `doneOn`. */
  previousNextDate: day.nullable().optional(),
  /** Set when this Done also ticked the item's prep check. */
  tickedPrep: z.boolean().optional(),
  /** Set when this Done also reset the item's `dateLocked`. */
  clearedLock: z.boolean().optional(),
});

export type CompletionLog = z.infer<typeof completionLogSchema>;
