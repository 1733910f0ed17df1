import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

test('a new project works from Monday to Friday', async () => {
  const { project } = await setUpProject();
  expect(project).toMatchObject({ workingDays: [1, 2, 3, 4, 5], daysOff: [] });
});

test('working days and days off are stored sorted and without repeats', async () => {
  const { pro, client, projectPath } = await setUpProject();
  const daysOff = ['2027-07-05', '2027-05-31', '2027-07-05'];
  await pro.patch(projectPath, { workingDays: [6, 2, 2], daysOff }).expect(200);
  expect((await client.get(projectPath)).body).toMatchObject({
    workingDays: [2, 6],
    daysOff: ['2027-05-31', '2027-07-05'],
  });
});

test.each([[{ workingDays: [] }], [{ workingDays: [0] }], [{ daysOff: ['2027-02-30'] }]])(
  'the settings %j are refused',
  async settings => {
    const { pro, projectPath } = await setUpProject();
    await pro.patch(projectPath, settings).expect(400);
  },
);

test("a late edit keeps another Pro's day off", async () => {
  const { pro, projectPath } = await setUpProject();
  await pro.patch(projectPath, { daysOff: ['2027-07-05'] });
  const { body } = await pro.patch(projectPath, { daysOff: ['2027-05-31'], base: { daysOff: [] } });
  expect(body.daysOff).toEqual(['2027-05-31', '2027-07-05']);
});
