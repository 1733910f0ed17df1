import { keepExtension } from '../fileNames';

test.each([
  ['plan-v2', 'plan-v2.pdf'],
  ['A1.2 rev', 'A1.2 rev.pdf'],
  ['final.PDF', 'final.pdf'],
  ['sheet A1.2', 'sheet A1.2.pdf'],
])('renaming plan.pdf to "%s" shows "%s"', (newName, expectedName) => {
  expect(keepExtension('plan.pdf', newName)).toBe(expectedName);
});
