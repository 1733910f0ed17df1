import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { DocumentCache } from '../documentCache';

const LIMITS = { sizeBytes: 100, entryCount: 3 };

const createMedia = (id, fields = {}) => ({
  id,
  projectId: 'project',
  versionNumber: 1,
  sizeBytes: 40,
  ...fields,
});

function setUpCache() {
  const services = createMemoryServices('https://kingpost.example');
  const download = jest.fn(async ({ path }) => void services.files.files.set(path, Buffer.of(1)));
  const startCache = () =>
    new DocumentCache(services, { userId: 'user', transport: { download } }, LIMITS);
  /** Lists the stored files as "<media id>/<version number>". */
  const listFiles = () =>
    [...services.files.files.keys()].map(path => /files\/(.+)-content/.exec(path)[1]);
  return { cache: startCache(), startCache, download, listFiles };
}

async function openInOrder(cache, mediaIds, fields) {
  for (const mediaId of mediaIds) await cache.fetchContent(createMedia(mediaId, fields));
}

test('concurrent and later openings share one download', async () => {
  const { cache, download } = setUpCache();
  await Promise.all([openInOrder(cache, ['plan']), openInOrder(cache, ['plan', 'plan'])]);
  expect(download).toHaveBeenCalledTimes(1);
});

test('a failed download is attempted again', async () => {
  const { cache, download, listFiles } = setUpCache();
  download.mockRejectedValueOnce(new Error('connection reset'));
  await expect(openInOrder(cache, ['plan'])).rejects.toThrow('connection reset');
  await openInOrder(cache, ['plan']);
  expect(listFiles()).toEqual(['plan/1']);
});

test('the least recently opened file is evicted beyond the size limit', async () => {
  const { cache, listFiles } = setUpCache();
  await openInOrder(cache, ['plan', 'quote', 'plan', 'permit']);
  expect(listFiles()).toEqual(['plan/1', 'permit/1']);
});

test('small files are evicted beyond the entry limit', async () => {
  const { cache, listFiles } = setUpCache();
  await openInOrder(cache, ['a', 'b', 'c', 'd'], { sizeBytes: 1 });
  expect(listFiles()).toEqual(['b/1', 'c/1', 'd/1']);
});

test('a kept file is not evicted, also after a restart', async () => {
  const { cache, startCache, listFiles } = setUpCache();
  await openInOrder(cache, ['plan']);
  await cache.setKept(createMedia('plan'), true);
  await openInOrder(startCache(), ['quote', 'permit', 'survey']);
  expect(listFiles()).toEqual(['plan/1', 'permit/1', 'survey/1']);
});

test('only the latest version of a kept file is exempt', async () => {
  const { cache, listFiles } = setUpCache();
  await cache.setKept(createMedia('plan'), true);
  await openInOrder(cache, ['plan']);
  await openInOrder(cache, ['plan'], { versionNumber: 2 });
  await openInOrder(cache, ['quote', 'permit']);
  expect(listFiles()).toEqual(['plan/2', 'quote/1', 'permit/1']);
});

test('a file that is no longer kept counts towards the limit again', async () => {
  const { cache, listFiles } = setUpCache();
  await cache.setKept(createMedia('plan'), true);
  await openInOrder(cache, ['plan', 'quote', 'permit']);
  await cache.setKept(createMedia('plan'), false);
  expect(listFiles()).toEqual(['quote/1', 'permit/1']);
});
