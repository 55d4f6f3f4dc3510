import * as z from 'zod';
import {LIMITS, day, id, requiredText, timestamp, wholeNumber} from './fields';
import {dayCountInput} from './typed';

export const eventSchema = z.object({
  id,
  name: requiredText(LIMITS.name, 'Enter a name'),
  eventDate: day,
  prepLeadDays: wholeNumber(0, LIMITS.days),
  createdAt: timestamp,
});

export const eventFormSchema = eventSchema
  .pick({name: true, eventDate: true})
  .extend({prepLeadDays: dayCountInput.pipe(eventSchema.shape.prepLeadDays)});

export type Event = z.infer<typeof eventSchema>;
export type EventDetails = z.output<typeof eventFormSchema>;
