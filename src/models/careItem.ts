import * as z from 'zod';
import {
  LIMITS,
  day,
  id,
  requiredText,
  text,
  timestamp,
  wholeNumber,
} from './fields';
import {dayCountInput, optionalYenInput} from './typed';

export const AREA_KEYS = [
  'hair',
  'face',
  'brows',
  'teeth',
  'hands',
  'bodySkin',
  'hairRemoval',
  'feet',
  'hygiene',
  'wholeBody',
] as const;

const intervalDays = wholeNumber(1, LIMITS.days);
const repeat = z.enum(['once', 'daily', 'weekly', 'monthly', 'everyNDays']);

/** What the user chooses; the app keeps the rest of the record. */
const details = z.object({
  areaId: z.enum(AREA_KEYS),
  kind: z.enum(['home', 'shop', 'exercise']),
  title: requiredText(LIMITS.name, 'Enter a title'),
  content: text(LIMITS.content),
  shopId: id.nullable(),
  priceYen: wholeNumber(0, LIMITS.price).nullable(),
  priceUndecided: z.boolean(),
  nextDate: day.nullable(),
  repeat,
  intervalDays: intervalDays.nullable(),
  dateLocked: z.boolean(),
  eventId: id.nullable(),
  notes: text(LIMITS.notes),
});

export const careItemSchema = z
  .object({
    id,
    ...details.shape,
    prepDone: z.boolean(),
    archived: z.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .refine(item => item.repeat !== 'everyNDays' || item.intervalDays !== null, {
    path: ['intervalDays'],
    error: 'An item that repeats every N days needs its interval',
  });

export const typedInterval = dayCountInput.pipe(intervalDays);

const typedDetails = details.extend({
  priceYen: optionalYenInput.pipe(details.shape.priceYen),
  lastDone: day.nullable(),
});

export const careItemFormSchema = z.discriminatedUnion('repeat', [
  typedDetails.extend({
    repeat: repeat.extract(['everyNDays']),
    intervalDays: typedInterval,
  }),
  // The interval is hidden under these rules, so its text cannot block a save.
  typedDetails.extend({
    repeat: repeat.exclude(['everyNDays']),
    intervalDays: z.string().transform(() => null),
  }),
]);

export const prepItemFormSchema = typedDetails.pick({
  title: true,
  areaId: true,
  shopId: true,
  priceYen: true,
});
export const priceFormSchema = typedDetails.pick({priceYen: true});

export type CareItem = z.infer<typeof careItemSchema>;
export type ItemDetails = z.infer<typeof details>;
export type ItemForm = z.input<typeof careItemFormSchema>;
export type AreaKey = CareItem['areaId'];
export type CareKind = CareItem['kind'];
export type Repeat = CareItem['repeat'];
export type RepeatRule = Pick<CareItem, 'repeat' | 'intervalDays'>;
