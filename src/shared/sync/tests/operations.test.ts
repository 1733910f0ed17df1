import { applyOperations } from '../operations';

function createOperation(type, rowId, body) {
  return { id: `${type}/${rowId}`, state: 'waiting', change: { type, rowId, body } };
}

test('a further operation leaves the identity of another unsent row unchanged', () => {
  const firstPost = createOperation('post.create', 'first', { text: 'First' });
  const secondPost = createOperation('post.create', 'second', { text: 'Second' });
  const [rowBefore] = applyOperations('posts', [], [firstPost]);
  const [, rowAfter] = applyOperations('posts', [], [firstPost, secondPost]);
  expect(rowAfter).toBe(rowBefore);
});

test('an unsent edit is applied again to a newly pulled row', () => {
  const edit = createOperation('post.update', 'post', { text: 'Edited' });
  applyOperations('posts', [{ id: 'post', roomId: 'kitchen' }], [edit]);
  const [row] = applyOperations('posts', [{ id: 'post', roomId: 'bath' }], [edit]);
  expect(row).toMatchObject({ text: 'Edited', roomId: 'bath' });
});
