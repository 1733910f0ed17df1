import { listCascadedIds } from '../cascades';
import { collections } from '../collectionDefinitions';

const attachment = { id: 'plan', isAttachment: true, isLocked: false, versionNumber: 1 };
const post = { id: 'post', mediaIds: ['plan'] };

function listIdsDeletedWithPost(rows) {
  const sources = collections.map(name => [
    name,
    { load: async () => undefined, getLoadedValue: () => rows[name] },
  ]);
  const cache = { getProjectSources: () => ({ collections: Object.fromEntries(sources) }) };
  const change = { type: 'post.delete', projectId: 'project', rowId: 'post', body: null };
  return listCascadedIds(cache, [], change);
}

test('the deletion of a post hides its own attachment', async () => {
  expect(await listIdsDeletedWithPost({ posts: [post], media: [attachment] })).toEqual(['plan']);
});

test('the deletion of a post leaves a file that a task also lists', async () => {
  const tasks = [{ id: 'task', mediaIds: ['plan'], options: [] }];
  expect(await listIdsDeletedWithPost({ posts: [post], tasks, media: [attachment] })).toEqual([]);
});

test('the deletion of a post leaves a file with a later version', async () => {
  const media = [{ ...attachment, versionNumber: 2 }];
  expect(await listIdsDeletedWithPost({ posts: [post], media })).toEqual([]);
});
