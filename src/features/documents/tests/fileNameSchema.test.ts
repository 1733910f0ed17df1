import { createRenameSchema } from '../domain/fileNameSchema';

function getError(fileName) {
  return createRenameSchema('plan.pdf').safeParse({ fileName }).error?.issues[0].message;
}

test.each([
  ['116 characters', '🏠'.repeat(116)],
  ['116 characters and the extension', `${'a'.repeat(116)}.PDF`],
])('a new name of %s is accepted', (_description, fileName) => {
  expect(getError(fileName)).toBeUndefined();
});

test.each([
  ['spaces', '  ', 'Enter a name.'],
  ['the extension alone', '.pdf', 'Enter a name.'],
  ['117 characters', 'a'.repeat(117), 'Use 120 characters or fewer, including .pdf.'],
])('a new name of %s is refused', (_description, fileName, expectedError) => {
  expect(getError(fileName)).toBe(expectedError);
});
