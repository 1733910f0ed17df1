import { createBatchPosts } from '../domain/photoBatch';

const DETAILS = { text: 'Rough-in', roomId: 'bath', categoryId: 'plumbing', visibility: 'team' };

function listBodies(photoCount, type) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({ mediaId: `m${index}` }));
  return createBatchPosts('project', photos, DETAILS)
    .filter(change => change.type === type)
    .map(change => change.body);
}

test.each([
  [1, [1]],
  [10, [10]],
  [25, [10, 10, 5]],
])('%i photos become posts of %j', (photoCount, expectedCounts) => {
  const posts = listBodies(photoCount, 'post.create');
  expect(posts.map(post => post.mediaIds.length)).toEqual(expectedCounts);
});

test('every post has the details of the batch', () => {
  expect(listBodies(11, 'post.create')).toMatchObject([DETAILS, DETAILS]);
});

test('an unsent photo already has the labels and the audience', () => {
  expect(listBodies(1, 'media.upload')).toMatchObject([
    { roomId: 'bath', categoryId: 'plumbing', visibility: 'team', isAttachment: true },
  ]);
});
