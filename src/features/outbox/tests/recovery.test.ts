import { getRecoverableContent } from '../domain/recovery';

const file = { path: 'uploads/user/1.jpg', name: 'tile.jpg', mime: 'image/jpeg', sizeBytes: 1 };

function createOperations(...changes) {
  return changes.map(([type, rowId, body], index) => ({
    id: `operation-${index}`,
    sequence: index + 1,
    state: 'failed',
    change: { type, projectId: 'project', rowId, body },
  }));
}

test('the content of a post includes its files and the comments on it', () => {
  const operations = createOperations(
    ['media.upload', 'photo', { file, isAttachment: true }],
    ['post.create', 'post', { text: 'Tile is up', mediaIds: ['photo'] }],
    ['comment.create', 'comment', { parentType: 'post', parentId: 'post', text: 'Grout next' }],
  );
  expect(getRecoverableContent(operations, operations[1])).toEqual({
    text: 'Tile is up\n\nGrout next',
    files: [file],
  });
});

test('a status change has no content to recover', () => {
  const operations = createOperations(['task.update', 'task', { status: 'done' }]);
  expect(getRecoverableContent(operations, operations[0])).toBeUndefined();
});
