import { getShortestTurn } from '../geometry';

test.each([
  [0, 90, 90],
  [270, 0, 90],
  [0, 270, -90],
  [450, 90, 0],
])('the shortest turn from %i to %i degrees is %i', (startDegrees, endDegrees, expectedTurn) => {
  expect(getShortestTurn(startDegrees, endDegrees)).toBe(expectedTurn);
});
