import { preserveExtension } from '../fileNames';

test.each([
  ['plan-v2', 'plan-v2.pdf'],
  ['A1.2 rev', 'A1.2 rev.pdf'],
  ['final.PDF', 'final.pdf'],
  ['sheet A1.2', 'sheet A1.2.pdf'],
])('renaming plan.pdf to "%s" shows "%s"', (newName, expectedName) => {
  expect(preserveExtension('plan.pdf', newName)).toBe(expectedName);
});
