import { hash } from '@node-rs/argon2';
import { expect, test } from 'vitest';
import { emailSchema } from '../../../http/fields.js';
import { foldCase } from '../../../text.js';
import { hashPassword, verifyPassword } from '../passwords.js';

const COMPOSED = 'contrase\u00f1a';
const DECOMPOSED = 'contrasen\u0303a';

test.each([
  [COMPOSED, DECOMPOSED],
  [DECOMPOSED, COMPOSED],
  ["dana's truck", 'dana’s\u00a0truck'],
])('the password %j can be typed as %j', async (stored, typed) => {
  expect(await verifyPassword(await hashPassword(stored), typed)).toBe(true);
});

test.each([
  [COMPOSED, DECOMPOSED],
  [DECOMPOSED, COMPOSED],
  ['dana’s truck ½', 'dana’s truck ½'],
])('the 1.0.0 password %j can be typed as %j', async (stored, typed) => {
  expect(await verifyPassword(await hash(stored), typed)).toBe(true);
});

test('a password without its accent is wrong', async () => {
  expect(await verifyPassword(await hashPassword(COMPOSED), 'contrasena')).toBe(false);
});

test.each([
  'O’Neil–Lee@Example.com',
  "\u202ao'neil-lee@example.com\u202c",
  "o'neil-lee＠example.com. ",
])('the address %j is read in its plain form', typed => {
  expect(emailSchema.parse(typed)).toBe("o'neil-lee@example.com");
});

test.each([
  ["Kid's room", 'Kid’s\u00a0 Room '],
  ['Walk-in', 'Walk–in'],
  ['Ba\u00f1o', 'Ban\u0303o'],
])('the names %j and %j are equal', (first, second) => {
  expect(foldCase(first)).toBe(foldCase(second));
});
