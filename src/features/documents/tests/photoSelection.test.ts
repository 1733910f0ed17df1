import { formatSkippedPhotos, listActionTargets, toggleIds } from '../domain/photoSelection';

test.each([
  [['a'], ['a', 'b']],
  [['a', 'b', 'c'], ['c']],
])('toggling a and b in the selection %j gives %j', (selectedIds, expectedIds) => {
  expect([...toggleIds(new Set(selectedIds), ['a', 'b'])]).toEqual(expectedIds);
});

test('each action skips the photos that the server would refuse', () => {
  const project = { role: 'team', can: (_action, item) => item?.ownerId === 'user' };
  const photos = [
    { id: 'attached', isAttachment: true },
    { id: 'approved', isLocked: true },
    { id: 'foreign', uploaderId: 'other' },
    { id: 'unsent', isAttachment: true, localFile: {} },
  ].map(fields => ({ kind: 'photo', uploaderId: 'user', ...fields }));
  expect(listActionTargets(project, photos, 'user')).toMatchObject({
    relabelable: [{ id: 'attached' }, { id: 'approved' }],
    removable: [{ id: 'attached' }],
  });
});

test('skipped photos are counted', () => {
  expect(formatSkippedPhotos(5, 3)).toMatch(/^2 photos will stay as they are/);
});
