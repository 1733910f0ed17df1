import { arrangePhotoRows, getSinglePhotoAspectRatio } from '../domain/photoLayout';

test.each([
  [1, [[0]]],
  [2, [[0, 1]]],
  [4, [[0], [1, 2, 3]]],
  [
    5,
    [
      [0, 1],
      [2, 3, 4],
    ],
  ],
  [10, [[0], [1, 2, 3], [4, 5, 6], [7, 8, 9]]],
])('%i photos fill their rows in order', (photoCount, expectedRows) => {
  expect(arrangePhotoRows(photoCount)).toEqual(expectedRows);
});

test.each([
  ['a landscape photo keeps its shape', 1500, 1000, 1.5],
  ['a tall photo is cropped to a square', 1000, 4000, 1],
  ['a panorama is cropped to 2:1', 6000, 1000, 2],
  ['a photo without dimensions is 4:3', null, null, 4 / 3],
])('%s', (_name, width, height, expectedRatio) => {
  expect(getSinglePhotoAspectRatio({ width, height })).toBe(expectedRatio);
});
