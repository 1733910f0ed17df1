import { selectGridSheets } from '../domain/planRows';

const earlierItems = [
  { id: 'previous', versionNumber: 2 },
  { id: 'removed', versionNumber: 1 },
];

test('the previous sheets stay in the grid while a new version is prepared', () => {
  expect(selectGridSheets({ sheetSet: { status: 'pending', items: [], earlierItems } })).toEqual({
    items: [earlierItems[0]],
    earlierItems: [earlierItems[1]],
  });
});

test('a version that failed has no sheets in the grid', () => {
  expect(
    selectGridSheets({ sheetSet: { status: 'failed', items: [], earlierItems } }).items,
  ).toEqual([]);
});
