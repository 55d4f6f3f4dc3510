import * as z from 'zod';
import {LIMITS, day, id, requiredText, timestamp, wholeNumber} from './fields';

export const eventSchema = z.object({
  id,
  name: requiredText(LIMITS.name, 'Enter a name'),
  eventDate: day,
  prepLeadDays: wholeNumber(0, LIMITS.days),
  createdAt: timestamp,
});

export type Event = z.infer<typeof eventSchema>;
