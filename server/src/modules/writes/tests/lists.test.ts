import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { mergeList } from '../lists.js';

test.each([
  ['keeps both additions', 'a', 'ab', 'ac', 'abc'],
  ["applies the author's removal", 'ab', 'b', 'abc', 'bc'],
  ["keeps someone else's removal", 'ab', 'abc', 'b', 'bc'],
  ['adds a shared addition once', 'a', 'ab', 'ab', 'ab'],
  ["keeps the author's order", 'ab', 'ba', 'ab', 'ba'],
])('mergeList %s', (_name, base, edited, current, expected) => {
  expect(mergeList({ base: [...base], edited: [...edited], current: [...current] })).toEqual([
    ...expected,
  ]);
});

test.each(['posts', 'tasks', 'comments'])(
  'a late edit in %s keeps the file that its author never saw',
  async collection => {
    const { pro, createPost, createTask, createComment, uploadFile, listItems } =
      await setUpProject();
    const post = await createPost(pro);
    const items = {
      posts: post,
      tasks: await createTask(pro),
      comments: await createComment(pro, 'post', post.id),
    };
    const attachFile = async () => {
      const { id } = await uploadFile(pro, { isAttachment: 'true' });
      const body = { mediaIds: [id], base: { mediaIds: [] } };
      return (await pro.patch(`/${collection}/${items[collection].id}`, body).expect(200)).body;
    };

    await attachFile();
    const { mediaIds } = await attachFile();

    expect(mediaIds).toEqual((await listItems(pro, 'media')).map(file => file.id));
    expect(mediaIds).toHaveLength(2);
  },
);
