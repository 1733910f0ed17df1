import { SheetImages } from '../sheetImages';

function setUpImages() {
  const paths = new Set();
  const files = {
    getUri: async path => (paths.has(path) ? `file:///${path}` : null),
    remove: async directory =>
      paths.forEach(path => path.startsWith(`${directory}/`) && paths.delete(path)),
  };
  const download = jest.fn(async ({ path }) => void paths.add(path));
  const sync = { userId: 'user', transport: { download } };
  return {
    paths,
    download,
    images: new SheetImages(files, sync, { id: 'plan', projectId: 'project' }),
  };
}

const createSheet = versionNumber => ({ id: 'sheet', versionNumber });

test('a sheet is downloaded once', async () => {
  const { images, download } = setUpImages();
  await images.fetchImage(createSheet(1), 'full');
  await images.fetchImage(createSheet(1), 'full');
  expect(download).toHaveBeenCalledTimes(1);
});

test('a new version replaces the earlier one', async () => {
  const { images, paths } = setUpImages();
  await images.fetchImage(createSheet(1), 'full');
  await images.fetchImage(createSheet(3), 'full');
  expect([...paths]).toEqual([images.locateImage(createSheet(3), 'full').path]);
});

test('the earlier version stays available while the download fails', async () => {
  const { images, download } = setUpImages();
  await images.fetchImage(createSheet(1), 'full');
  download.mockRejectedValue(new Error('Offline'));
  await expect(images.fetchImage(createSheet(3), 'full')).rejects.toThrow('Offline');
  expect(await images.findEarlierImage(createSheet(3))).toMatchObject({ versionNumber: 1 });
});
