import { formatSpotDetail, locatePin } from '../domain/spots';

const sheet = { id: 'sheet', versionNumber: 2, number: 'A-101', title: null, pageNumber: 1 };

function createPlan(fields) {
  return {
    fileName: 'Plan set.pdf',
    versionNumber: 3,
    sheetSet: { status: 'ready', items: [], earlierItems: [], ...fields },
  };
}

test.each([
  ['Plan set.pdf', createPlan({ items: [sheet] })],
  ['This sheet is no longer in the plan. Opens version 2', createPlan({ earlierItems: [sheet] })],
  [
    'Version 3 is being prepared. Opens version 2',
    createPlan({ status: 'pending', earlierItems: [sheet] }),
  ],
  ['This sheet is no longer in the plan', createPlan()],
  ['The plan is no longer in this project', undefined],
])('a spot reads "%s"', (expectedDetail, plan) => {
  expect(formatSpotDetail(locatePin({ sheetId: 'sheet' }, plan))).toBe(expectedDetail);
});
