import * as z from 'zod';
import {LIMITS, id, requiredText, text} from './fields';
import {optionalText} from './typed';

export const AVOID_TYPES = ['ingredient', 'care'] as const;

export const avoidNoteSchema = z.object({
  id,
  type: z.enum(AVOID_TYPES),
  text: requiredText(LIMITS.avoidText, 'Enter what to avoid'),
  reason: text(LIMITS.reason).nullable(),
});

export const avoidNoteFormSchema = avoidNoteSchema
  .omit({id: true})
  .extend({reason: optionalText(avoidNoteSchema.shape.reason)});

export type AvoidNote = z.infer<typeof avoidNoteSchema>;
export type AvoidType = AvoidNote['type'];
export type NoteDetails = z.output<typeof avoidNoteFormSchema>;
