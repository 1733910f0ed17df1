import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { createDraftStore } from '../../../shared/sync/useDraft';
import { PhotoBatchStore } from '../domain/photoBatchStore';

/** Each store that `createStore` returns stands for one start of the app. */
function setUpBatch() {
  const { storage } = createMemoryServices();
  const files = { remove: jest.fn() };
  const createStore = () =>
    new PhotoBatchStore({
      files,
      draft: createDraftStore(storage, 'user', 'project', 'photo-batch'),
      renderCapture: async ({ path }) => ({ path: `rendered(${path})` }),
      onChange: () => undefined,
    });
  return { files, createStore, store: createStore() };
}

const addCapture = (store, path) => store.addPhotos([{ path }], { isRendered: false });
const listPaths = photos => photos.map(photo => photo.file.path);
const readPaths = async store => listPaths((await store.readBatch()).photos);

test('captures that arrive during a rendering all stay, in order', async () => {
  const { store } = setUpBatch();
  await Promise.all(
    ['a', 'b', 'c'].map(path => addCapture(store, path).then(() => store.renderCaptures())),
  );
  expect(await readPaths(store)).toEqual(['rendered(a)', 'rendered(b)', 'rendered(c)']);
});

test('a capture that a restart left unrendered is rendered before it is posted', async () => {
  const { store, createStore } = setUpBatch();
  await addCapture(store, 'a');
  const enqueuePhotos = jest.fn();
  await createStore().submitPhotos(enqueuePhotos);
  expect(listPaths(enqueuePhotos.mock.lastCall[0])).toEqual(['rendered(a)']);
});

test('posting empties the batch', async () => {
  const { store } = setUpBatch();
  await addCapture(store, 'a');
  await store.submitPhotos(jest.fn());
  expect(await readPaths(store)).toEqual([]);
});

test('the batch stays when its posts cannot be queued', async () => {
  const { store } = setUpBatch();
  await addCapture(store, 'a');
  await expect(store.submitPhotos(() => Promise.reject(new Error('Disk full')))).rejects.toThrow();
  expect(await readPaths(store)).toEqual(['rendered(a)']);
});

test('a photo that is discarded during its rendering leaves no file', async () => {
  const { store, files } = setUpBatch();
  await addCapture(store, 'a');
  const [{ mediaId }] = (await store.readBatch()).photos;
  await Promise.all([store.renderCaptures(), store.discardPhotos([mediaId])]);
  expect(files.remove.mock.calls).toEqual([['rendered(a)']]);
});
