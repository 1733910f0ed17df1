import { expect, test } from 'vitest';
import { createStoredName, preserveExtension } from '../fileNames.js';

test.each([
  ['Baño – café.pdf', 'pdf', 'Baño – café.pdf'],
  ['平面図 #2 50%.PDF', 'pdf', '平面図 #2 50%.PDF'],
  ['porch.jpeg', 'jpg', 'porch.jpeg'],
  ['IMG_1.HEIC', 'jpg', 'IMG_1.jpg'],
  ['A1.2 rev', 'pdf', 'A1.2 rev.pdf'],
  ['plans/2027\\a\n.pdf', 'pdf', 'plans-2027-a-.pdf'],
  [' ', 'pdf', 'File.pdf'],
  [`${'🏠'.repeat(200)}.pdf`, 'pdf', `${'🏠'.repeat(116)}.pdf`],
])('the upload "%s" of type %s is stored as "%s"', (uploadedName, extension, expectedName) => {
  expect(createStoredName(uploadedName, extension)).toBe(expectedName);
});

test.each([
  ['plan-v2', 'plan-v2.pdf'],
  ['A1.2 rev', 'A1.2 rev.pdf'],
  ['final.PDF', 'final.pdf'],
  ['setup.exe', 'setup.exe.pdf'],
])('renaming plan.pdf to "%s" gives "%s"', (newName, expectedName) => {
  expect(preserveExtension('plan.pdf', newName)).toBe(expectedName);
});

test('a new name can reach 120 characters with its extension', () => {
  expect(preserveExtension('plan.pdf', '🏠'.repeat(116))).toBe(`${'🏠'.repeat(116)}.pdf`);
});

test('a new name that exceeds 120 characters with its extension is refused', () => {
  expect(() => preserveExtension('plan.pdf', 'a'.repeat(117))).toThrow('exceeds 120 code points');
});
