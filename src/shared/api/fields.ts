import { z } from 'zod';
import { foldCase } from '../format/typedText';
import { limits } from './generated/rules';

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** A trimmed string of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    );
}

export const emailSchema = z
  .string()
  // A double space on a phone keyboard types a full stop.
  .overwrite(text => foldCase(text).replace(/\.$/, ''))
  .check(z.email('Enter a valid e-mail address.'));

/** A phone number as people write it. It can be empty. */
export const phoneSchema = createTextSchema(limits.phoneLength).refine(
  phone => phone === '' || /^\P{L}*\d\P{L}*\d\P{L}*\d/u.test(phone),
  'Enter a phone number, such as (555) 010-0142.',
);

export const passwordSchema = z
  .string()
  .refine(
    password => countCodePoints(password) >= limits.passwordMinLength,
    `Use at least ${limits.passwordMinLength} characters.`,
  )
  .refine(
    password => countCodePoints(password) <= limits.passwordLength,
    `Use ${limits.passwordLength} characters or fewer.`,
  );

export const userNameSchema = createTextSchema(limits.userNameLength).min(1, 'Enter your name.');
