import * as z from 'zod';
import {LIMITS, id, requiredText, timestamp} from './fields';

export const messageDraftSchema = z.object({
  id,
  shopId: id.nullable(),
  body: z.string().max(LIMITS.draft),
  updatedAt: timestamp,
});

export const serviceFormSchema = z.object({
  service: requiredText(LIMITS.content, 'Enter a service'),
});

export type MessageDraft = z.infer<typeof messageDraftSchema>;
