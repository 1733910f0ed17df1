import { addThreadMark, listOpenQuestions } from '../domain/threadMarks';

const [EARLIER, ASKED, LATER] = ['08', '09', '10'].map(hour => `2027-03-01T${hour}:00:00.000Z`);
const projects = [
  { id: 'oak', name: 'Oak St', questions: [{ threadId: 'post', createdAt: ASKED }] },
];
const createMark = (createdUntil, fields = {}) => ({
  type: 'dismissed',
  projectId: 'oak',
  threadId: 'post',
  createdUntil,
  ...fields,
});
const createComment = (createdAt, state) => ({
  createdAt,
  state,
  change: { type: 'comment.create', body: { parentId: 'post' } },
});

test.each([
  ['a dismissal', [createMark(ASKED)], [], 0],
  ['the dismissal of an earlier message', [createMark(EARLIER)], [], 1],
  ['a read mark', [createMark(ASKED, { type: 'read' })], [], 1],
  ['an unsent answer', [], [createComment(LATER, 'waiting')], 0],
  ['a refused answer', [], [createComment(LATER, 'failed')], 1],
  ['an unsent comment from before the question', [], [createComment(EARLIER, 'waiting')], 1],
])('the open questions after %s', (_name, marks, operations, expectedCount) => {
  expect(listOpenQuestions(projects, marks, operations)).toHaveLength(expectedCount);
});

test('a newer mark replaces the sent one of its thread', () => {
  expect(addThreadMark([createMark(ASKED, { isSent: true })], createMark(LATER))).toEqual([
    createMark(LATER),
  ]);
});

test('unsent marks are never dropped', () => {
  const marks = Array.from({ length: 500 }, (_, index) =>
    createMark(ASKED, { threadId: `post ${index}` }),
  );
  expect(addThreadMark(marks, createMark(ASKED))).toHaveLength(501);
});
