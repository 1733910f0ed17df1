import { queueContentDownload, queueKeptFile, queueThumbnailDownload } from '../downloadQueue';

let startedNames, finishDownloads, completion;

beforeEach(() => {
  startedNames = [];
  completion = new Promise(resolve => (finishDownloads = resolve));
});
afterEach(async () => {
  finishDownloads();
  await flushPromises();
});

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

const createDownload = name => () => {
  startedNames.push(name);
  return completion;
};

function queueThumbnails(names, signal = new AbortController().signal) {
  for (const name of names) void queueThumbnailDownload(name, signal, createDownload(name));
}

test('an opened file starts behind a grid of thumbnails', async () => {
  queueThumbnails(['a', 'b', 'c', 'd', 'e', 'f']);
  void queueContentDownload(createDownload('plan'));
  await flushPromises();
  expect(startedNames).toEqual(['a', 'b', 'c', 'plan']);
});

test('an opened file starts behind several kept files', async () => {
  for (const name of ['kept 1', 'kept 2', 'kept 3'])
    void queueKeptFile(() => queueContentDownload(createDownload(name)));
  await flushPromises();
  void queueContentDownload(createDownload('plan'));
  await flushPromises();
  expect(startedNames).toEqual(['kept 1', 'plan']);
});

test('a thumbnail that leaves the screen while it waits is not downloaded', async () => {
  const controller = new AbortController();
  queueThumbnails(['a', 'b', 'c']);
  queueThumbnails(['scrolled away'], controller.signal);
  queueThumbnails(['d']);
  controller.abort();
  finishDownloads();
  await flushPromises();
  expect(startedNames).toEqual(['a', 'b', 'c', 'd']);
});

test('a thumbnail that is requested again during its download is downloaded once', async () => {
  queueThumbnails(['a']);
  await flushPromises();
  queueThumbnails(['a']);
  await flushPromises();
  expect(startedNames).toEqual(['a']);
});
