import { getCrop } from '../domain/crop';
import { filterPinnedItems, groupPinnedItems, includeGroup } from '../domain/pinnedItems';

const pin = { mediaId: 'plan', sheetId: 'sheet', x: 0.5, y: 0.5 };
const tasks = [
  { id: 'open', status: 'open', assigneeId: 'marco', pin },
  { id: 'started', status: 'in_progress', assigneeId: null, pin },
  { id: 'done', status: 'done', assigneeId: 'marco', pin },
  { id: 'unpinned', status: 'open', pin: null },
  { id: 'onOtherPlan', status: 'open', pin: { ...pin, mediaId: 'other' } },
];
const items = groupPinnedItems('plan', tasks, [{ id: 'photo', pin }]).get('sheet');

test.each([
  [{ groups: ['open', 'done', 'photos'] }, ['photo', 'done', 'open', 'started']],
  [{ groups: ['open'] }, ['open', 'started']],
  [{ groups: ['open', 'photos'], assigneeId: 'marco' }, ['photo', 'open']],
  [{ groups: ['open', 'done'], assigneeId: null }, ['started']],
])('the filter %j shows %j', (filter, expectedIds) => {
  expect(filterPinnedItems(items, filter).map(item => item.id)).toEqual(expectedIds);
});

test('a new pin is never hidden by the filter', () => {
  expect(includeGroup({ groups: ['done'], assigneeId: 'marco' }, 'open')).toEqual({
    groups: ['done', 'open'],
  });
});

test('the visible part of a sheet is cropped inside the image', () => {
  const crop = getCrop(
    { x: 0.3333, y: 0, width: 0.6667, height: 0.5 },
    { width: 4096, height: 2731 },
  );
  expect(crop).toEqual({ x: 1365, y: 0, width: 2731, height: 1366 });
});
