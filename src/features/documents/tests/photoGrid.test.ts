import { buildPhotoGrid, listPhotoMonths, sortByCaptureTime } from '../domain/photoGrid';

const NOW = new Date(2027, 2, 12, 9);

const createPhoto = (id, day, hour = 8) => ({
  id,
  takenAt: new Date(2027, 2, day, hour).toISOString(),
  createdAt: NOW.toISOString(),
});

const listGridRows = photos =>
  buildPhotoGrid(photos, NOW).map(item => item.label ?? item.photos.map(({ id }) => id).join(''));

test('each local day of capture has a heading', () => {
  const photos = [createPhoto('a', 12, 0), createPhoto('b', 11, 23), createPhoto('c', 3)];
  expect(listGridRows(photos)).toEqual(['Today', 'a', 'Yesterday', 'b', 'Mar 3', 'c']);
});

test("a day's photos fill rows of three", () => {
  const photos = ['a', 'b', 'c', 'd'].map(id => createPhoto(id, 12));
  expect(listGridRows(photos)).toEqual(['Today', 'abc', 'd']);
});

test('the latest capture comes first, whatever the order of the uploads', () => {
  const photos = [createPhoto('a', 3), createPhoto('b', 11), createPhoto('c', 7)];
  expect(sortByCaptureTime(photos).map(photo => photo.id)).toEqual(['b', 'c', 'a']);
});

test('each month has its photo count and the index of its first heading', () => {
  const photos = [createPhoto('a', 12), createPhoto('b', 3), createPhoto('c', -5)];
  expect(listPhotoMonths(buildPhotoGrid(photos, NOW))).toEqual([
    { label: 'March 2027', photoCount: 2, itemIndex: 0 },
    { label: 'February 2027', photoCount: 1, itemIndex: 4 },
  ]);
});
