import { buildPhotoGrid } from '../domain/photoGrid';

const NOW = new Date(2027, 2, 12, 9);

const createPhoto = (id, day, hour = 8) => ({
  id,
  createdAt: new Date(2027, 2, day, hour).toISOString(),
});

const listGridRows = photos =>
  buildPhotoGrid(photos, NOW).map(item => item.label ?? item.photos.map(({ id }) => id).join(''));

test('each local day has a heading', () => {
  const photos = [createPhoto('a', 12, 0), createPhoto('b', 11, 23), createPhoto('c', 3)];
  expect(listGridRows(photos)).toEqual(['Today', 'a', 'Yesterday', 'b', 'Mar 3', 'c']);
});

test("a day's photos fill rows of three", () => {
  const photos = ['a', 'b', 'c', 'd'].map(id => createPhoto(id, 12));
  expect(listGridRows(photos)).toEqual(['Today', 'abc', 'd']);
});
