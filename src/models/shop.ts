import * as z from 'zod';
import {LIMITS, id, requiredText, text} from './fields';
import {optionalText} from './typed';

export const shopSchema = z.object({
  id,
  name: requiredText(LIMITS.name, 'Enter a name'),
  phone: text(20)
    .regex(/^[\d +()-]*$/, 'Use only digits, spaces, +, - and parentheses')
    .regex(/(\d\D*){3}/, 'Enter at least 3 digits')
    .nullable(),
  bookingUrl: text(LIMITS.url)
    .regex(/^https?:\/\//i, 'Start the link with https:// or http://')
    .regex(/^\w+:\/\/[^\s/]\S*$/, 'Enter the whole link, with no spaces')
    .nullable(),
  note: text(LIMITS.notes),
});

// Japanese keyboards give full-width digits and their own dashes, and a number
// copied from Contacts carries invisible direction marks.
const tidyPhone = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');

export const shopFormSchema = shopSchema.omit({id: true}).extend({
  phone: optionalText(shopSchema.shape.phone, tidyPhone),
  bookingUrl: optionalText(shopSchema.shape.bookingUrl),
});

export type Shop = z.infer<typeof shopSchema>;
export type ShopDetails = z.output<typeof shopFormSchema>;
