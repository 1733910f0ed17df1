import { createVersionBase, getVersionCredit } from '../domain/versions';

const file = {
  id: 'plan',
  visibility: 'team',
  versionNumber: 2,
  uploaderId: 'marco',
  createdAt: 'March',
};

function createQueuedVersion(state, versionNumber) {
  return {
    state,
    change: { type: 'media.addVersion', rowId: 'plan', body: { base: { versionNumber } } },
  };
}

test('a new version is based on the version and the audience on the screen', () => {
  expect(createVersionBase(file, [])).toEqual({ visibility: 'team', versionNumber: 2 });
});

test.each([
  ['waiting', 2, 3],
  ['acknowledged', 1, 2],
  ['failed', 2, 2],
])('after a %s version based on %i, the base is %i', (state, queuedBase, expectedBase) => {
  const operations = [createQueuedVersion(state, queuedBase)];
  expect(createVersionBase(file, operations).versionNumber).toBe(expectedBase);
});

test('a later version is credited to the person who added it', () => {
  expect(getVersionCredit({ ...file, revisedBy: 'dana', revisedAt: 'April' })).toEqual({
    authorId: 'dana',
    addedAt: 'April',
  });
});

test('an earlier version that only the phone holds is credited to no one', () => {
  expect(getVersionCredit(file, { versionNumber: 1 })).toBeUndefined();
});
