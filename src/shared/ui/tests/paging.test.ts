import { getPageAfterSwipe } from '../paging';

test.each([
  ['a short, slow drag stays on the page', 1, -0.1, 0, 1],
  ['a short, fast swipe advances', 1, -0.1, -3, 2],
  ['a long drag to the right goes back', 1, 0.6, 0, 0],
  ['a swipe on the last page stays', 2, -0.6, -3, 2],
])('%s', (_name, index, distance, velocity, expectedIndex) => {
  expect(getPageAfterSwipe(index, 3, distance, velocity)).toBe(expectedIndex);
});
