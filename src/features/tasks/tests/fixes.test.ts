import { applyReview, applyTaskEdit } from '../../../shared/sync/changes/taskRows';
import { createFixChanges, findNextIndex, getSendBack, isAwaitingCheck } from '../domain/fixes';
import { createProject, createTask } from './fixtures';

const openItem = createTask({ type: 'punch', fixNumber: 0, isToCheck: false, review: null });
const createContext = userId => ({ userId, createdAt: '2027-03-02T18:00:00.000Z' });

function completeOffline(userId, task = openItem) {
  const pending = { state: 'waiting' };
  return { ...applyTaskEdit(task, { status: 'done' }, createContext(userId)), pending };
}

function review(task, result, fixNumber) {
  return applyReview(task, { result, note: 'Hazy', base: { fixNumber } }, createContext('pro'));
}

test.each([
  ['team', true],
  ['client', true],
  ['pro', false],
])('an unsent fix by %s awaits a check: %s', (userId, expected) => {
  expect(isAwaitingCheck(createProject(), completeOffline(userId))).toBe(expected);
});

test('an unsent acceptance ends the wait', () => {
  const task = review(completeOffline('team'), 'accepted', 1);
  expect(task).toMatchObject({ status: 'done', isToCheck: false });
});

test('an unsent review of an earlier fix does not show on the current one', () => {
  const task = { ...completeOffline('team'), fixNumber: 2 };
  expect(review(task, 'accepted', 1)).toBe(task);
});

test('a send-back shows until the next fix', () => {
  const task = review(completeOffline('team'), 'sent_back', 1);
  expect(getSendBack(task)?.note).toBe('Hazy');
  expect(getSendBack(completeOffline('team', task))).toBeUndefined();
});

test('a fix without a photo or note writes no comment', () => {
  const changes = createFixChanges(openItem, { text: ' ', attachments: [] });
  expect(changes.map(change => change.type)).toEqual(['task.update']);
});

test('a completion names the comment with its photo', () => {
  const attachments = [{ mediaId: 'photo', file: {} }];
  const [upload, comment, completion] = createFixChanges(openItem, { text: '', attachments });
  expect(comment.body.mediaIds).toEqual([upload.rowId]);
  expect(completion.body.fixCommentId).toBe(comment.rowId);
});

test.each([
  [[true, false, true], 0, 2],
  [[true, false, true], 2, 0],
  [[false, true, false], 1, undefined],
])('in %j, the fix after index %i is at %s', (areAwaiting, index, expected) => {
  expect(findNextIndex(areAwaiting, index)).toBe(expected);
});
