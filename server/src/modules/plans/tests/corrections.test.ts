import { expect, test } from 'vitest';
import { addPlan, revisePlan } from '../../../testing/plans.js';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpPlan() {
  const fixture = await setUpProject();
  const plan = await addPlan(fixture, fixture.pro);
  const correctSheet = (sheet, body) =>
    fixture.pro.patch(`/media/${plan.id}/sheets/${sheet.id}`, body);
  return { ...fixture, plan, correctSheet };
}

test('a correction keeps the id and reaches phones', async () => {
  const { client, plan, correctSheet, listItems } = await setUpPlan();
  await correctSheet(plan.sheet, { number: 'A-105', title: '' }).expect(200);
  const [{ sheetSet }] = await listItems(client, 'media');
  expect(sheetSet.items).toMatchObject([{ id: plan.sheet.id, number: 'A-105', title: null }]);
});

test("another sheet's number is refused", async () => {
  const fixture = await setUpPlan();
  const { items } = await revisePlan(fixture, fixture.plan, [{ number: 'A-102' }, {}]);
  const { body } = await fixture.correctSheet(items[1], { number: 'a102' }).expect(400);
  expect(body.error).toMatchObject({
    field: 'number',
    userMessage: 'Page 1 already has this number.',
  });
});

test("a removed sheet's number joins the two, with earlier, present and late pins", async () => {
  const fixture = await setUpPlan();
  const { pro, plan, createTask, listItems } = fixture;
  await createTask(pro, { pin: plan.pin });
  const [scan] = (await revisePlan(fixture, plan, [{}])).items;
  const pinOnScan = { ...plan.pin, sheetId: scan.id };
  await createTask(pro, { pin: pinOnScan });

  const { body } = await fixture.correctSheet(scan, { number: 'A-101' }).expect(200);
  await createTask(pro, { pin: pinOnScan });

  expect(body).toMatchObject({ id: plan.sheet.id, change: 'changed' });
  expect((await listItems(pro, 'tasks')).map(task => task.pin)).toEqual([
    plan.pin,
    plan.pin,
    plan.pin,
  ]);
});

test('a file that is no longer used as a plan has no sheets', async () => {
  const { pro, plan } = await setUpPlan();
  expect((await pro.patch(`/media/${plan.id}`, { isPlan: false })).body.sheetSet).toBeNull();
  expect((await pro.get(`/media/${plan.id}/sheets`)).body.items).toEqual([]);
});
