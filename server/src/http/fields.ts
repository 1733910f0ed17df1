import { IANAZone } from 'luxon';
import { z } from 'zod';
import { limits } from '../limits.js';
import { roles, visibilities } from '../policy.js';
import { foldCase } from '../text.js';

export const idSchema = z.uuid().toLowerCase();
/** Path ids accept any string, so that a malformed id answers 404 like an unknown one. */
export const idParams = z.object({ id: z.string() });
export const timestampSchema = z.iso.datetime();
export const roleSchema = z.enum(roles).meta({ id: 'Role' });
export const visibilitySchema = z.enum(visibilities).meta({ id: 'Visibility' });

export const zoneNameSchema = z
  .string()
  .max(64)
  .refine(zone => IANAZone.isValidZone(zone), 'Choose a time zone from the list.');

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** A trimmed string of at most `maxLength` code points. `subject` begins the user's message. */
export function createTextSchema(subject: string, maxLength: number) {
  return z
    .string()
    .trim()
    .refine(text => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: `${subject} must be ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    })
    .meta({ maxLength });
}

export function createRequiredTextSchema(subject: string, maxLength: number) {
  return createTextSchema(subject, maxLength).min(1, `${subject} can't be empty.`);
}

export const emailSchema = z
  .string()
  // A double space on a phone keyboard types a full stop.
  .overwrite(text => foldCase(text).replace(/\.$/, ''))
  .max(limits.emailLength, 'Enter a valid e-mail address.')
  .check(z.email('Enter a valid e-mail address.'));

/** `noun` names the date in the error messages. */
export function createDateSchema(noun: string) {
  return z.iso
    .date(`Choose a valid ${noun}.`)
    .refine(date => date >= '1970' && date < '3000', `Choose a ${noun} between 1970 and 2999.`);
}

/** A phone number as people write it, with any punctuation or extension. It can be empty. */
export const phoneSchema = createTextSchema('The phone number', limits.phoneLength).refine(
  phone => phone === '' || /^\P{L}*\d\P{L}*\d\P{L}*\d/u.test(phone),
  'Enter a phone number, such as (555) 010-0142.',
);

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema) });
}
