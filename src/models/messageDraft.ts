import * as z from 'zod';
import {LIMITS, id, timestamp} from './fields';

export const messageDraftSchema = z.object({
  id,
  shopId: id.nullable(),
  body: z.string().max(LIMITS.draft),
  updatedAt: timestamp,
});

export type MessageDraft = z.infer<typeof messageDraftSchema>;
