import { expect, test } from 'vitest';
import { downloadBytes, readPdfPages } from '../../../testing/documents.js';
import { addPlan } from '../../../testing/plans.js';
import { setUpProject } from '../../../testing/testProject.js';

async function createPunchList(planFields, query = '') {
  const fixture = await setUpProject();
  const { pro, projectPath, createTask } = fixture;
  const { pin } = await addPlan(fixture, pro, planFields);
  await createTask(pro, { title: 'Caulk the niche', type: 'punch', pin });
  const bytes = await downloadBytes(pro.get(`${projectPath}/reports/punch-list?${query}`));
  return { text: (await readPdfPages(bytes)).join(' '), hasImage: bytes.includes('/DCTDecode') };
}

const shownSpot = { text: expect.stringContaining('A-101 · Floor plan'), hasImage: true };

test("the punch list shows an item's spot", async () => {
  expect(await createPunchList({})).toEqual(shownSpot);
});

test('a spot on a team-only plan is left out', async () => {
  expect(await createPunchList({ visibility: 'team' })).toEqual({
    text: expect.not.stringContaining('A-101'),
    hasImage: false,
  });
});

test('a report with team-only items shows a spot on a team-only plan', async () => {
  expect(await createPunchList({ visibility: 'team' }, 'includeTeamOnly=true')).toEqual(shownSpot);
});
