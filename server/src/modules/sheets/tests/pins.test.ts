import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { addPlan, revisePlan } from '../../../testing/plans.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes, listStoredFiles } from '../../media/tests/support.js';
import { purgeExpiredItems } from '../../trash/purge.js';
import { drawSpot, findSpot } from '../spotImages.js';

async function setUpPlan(planFields) {
  const fixture = await setUpProject();
  const plan = await addPlan(fixture, fixture.pro, planFields);
  const uploadPhoto = async fields =>
    fixture.uploadFile(fixture.pro, fields, await createPhotoBytes(), 'site.jpg');
  return { ...fixture, plan, pin: plan.pin, uploadPhoto };
}

test('a task is pinned, and unpinned', async () => {
  const { pro, pin, createTask } = await setUpPlan();
  const task = await createTask(pro, { pin });
  expect(task.pin).toEqual(pin);
  expect((await pro.patch(`/tasks/${task.id}`, { title: 'Renamed' })).body.pin).toEqual(pin);
  expect((await pro.patch(`/tasks/${task.id}`, { pin: null })).body.pin).toBeNull();
});

test('a photo is pinned by its upload', async () => {
  const { pin, uploadPhoto } = await setUpPlan();
  expect((await uploadPhoto({ pin: JSON.stringify(pin) })).pin).toEqual(pin);
});

test('a photo whose plan has left the project is stored without its pin', async () => {
  const { pro, plan, pin, uploadPhoto } = await setUpPlan();
  const { project } = await createTestProject(pro);
  await pro.post(`/media/${plan.id}/move`, { targetProjectId: project.id }).expect(200);
  expect((await uploadPhoto({ pin: JSON.stringify(pin) })).pin).toBeNull();
});

test('a photo that moves to another project loses its pin', async () => {
  const { pro, pin, uploadPhoto } = await setUpPlan();
  const photo = await uploadPhoto({ pin: JSON.stringify(pin) });
  const { project } = await createTestProject(pro);
  expect(
    (await pro.post(`/media/${photo.id}/move`, { targetProjectId: project.id })).body.pin,
  ).toBeNull();
});

describe('a pin is refused', () => {
  test.each([
    ['outside the sheet', { x: 1.1 }],
    ['on an unknown sheet', { sheetId: randomUUID() }],
  ])('%s', async (_name, fields) => {
    const { pro, pin, projectPath } = await setUpPlan();
    await pro
      .post(`${projectPath}/tasks`, { title: 'Caulk', pin: { ...pin, ...fields } })
      .expect(400);
  });

  test("on another project's plan", async () => {
    const { pro, pin } = await setUpPlan();
    const { projectPath } = await createTestProject(pro);
    await pro.post(`${projectPath}/tasks`, { title: 'Caulk', pin }).expect(400);
  });

  test('from a client on a team-only plan', async () => {
    const { client, pin, projectPath } = await setUpPlan({ visibility: 'team' });
    await client.post(`${projectPath}/tasks`, { title: 'Caulk', pin }).expect(400);
  });
});

describe('a late pin is accepted', () => {
  test('on a sheet that a new version removed', async () => {
    const fixture = await setUpPlan();
    await revisePlan(fixture, fixture.plan, [{ number: 'A-102' }]);
    expect((await fixture.createTask(fixture.pro, { pin: fixture.pin })).pin).toEqual(fixture.pin);
  });

  test('on a deleted plan, which can be restored', async () => {
    const { pro, plan, pin, createTask } = await setUpPlan();
    await pro.delete(`/media/${plan.id}`).expect(204);
    expect((await createTask(pro, { pin })).pin).toEqual(pin);
  });
});

describe('a client', () => {
  test('never receives a pin on a team-only plan', async () => {
    const { pro, team, client, pin, createTask, listItems, uploadPhoto } = await setUpPlan({
      visibility: 'team',
    });
    await createTask(pro, { pin });
    await uploadPhoto({ pin: JSON.stringify(pin) });
    expect(await listItems(client, 'tasks')).toMatchObject([{ pin: null }]);
    expect(await listItems(client, 'media')).toMatchObject([{ pin: null }]);
    expect(await listItems(team, 'tasks')).toMatchObject([{ pin }]);
  });

  test("loses and regains pins with the plan's audience", async () => {
    const { pro, client, plan, pin, createTask, listItems } = await setUpPlan();
    await createTask(pro, { pin });
    await pro.patch(`/media/${plan.id}`, { visibility: 'team' }).expect(200);
    expect(await listItems(client, 'tasks')).toMatchObject([{ pin: null }]);
    await pro.patch(`/media/${plan.id}`, { visibility: 'everyone' }).expect(200);
    expect(await listItems(client, 'tasks')).toMatchObject([{ pin }]);
  });

  test('cannot remove a pin that is hidden from them', async () => {
    const { pro, client, pin, createTask, listItems } = await setUpPlan({ visibility: 'team' });
    const task = await createTask(client);
    await pro.patch(`/tasks/${task.id}`, { pin }).expect(200);
    await client.patch(`/tasks/${task.id}`, { pin: null }).expect(200);
    expect(await listItems(pro, 'tasks')).toMatchObject([{ pin }]);
  });

  test('receives no sheet of an earlier version', async () => {
    const fixture = await setUpPlan();
    const { client, plan, listItems } = fixture;
    await revisePlan(fixture, plan, [{ number: 'A-102' }]);
    expect(await listItems(client, 'media')).toMatchObject([{ sheetSet: { earlierItems: [] } }]);
    await client.get(`/media/${plan.id}/sheets/${plan.sheet.id}/image`).expect(404);
    await client.get(`/media/${plan.id}/sheets/${plan.sheet.id}/image?version=1`).expect(403);
  });
});

describe("a pin's spot", () => {
  test('is drawn with the marker where the pin is', async () => {
    const { server, pro, project, pin } = await setUpPlan();
    const spot = findSpot(server.context, {
      projectId: project.id,
      pin: { ...pin, x: 0.02, y: 0.5 },
    });
    const image = sharp(await drawSpot(server.context, spot, { userId: pro.id }));
    const [red, green] = await image
      .extract({ left: 40, top: 200, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(spot.label).toBe('A-101 · Floor plan');
    expect(red - green).toBeGreaterThan(150);
  });

  test('names the version that had its sheet', async () => {
    const fixture = await setUpPlan();
    await revisePlan(fixture, fixture.plan, [{ number: 'A-102' }]);
    const spot = findSpot(fixture.server.context, {
      projectId: fixture.project.id,
      pin: fixture.pin,
    });
    expect(spot).toMatchObject({ label: 'A-101 · Floor plan (version 1)', isCurrent: false });
  });

  test('does not exist on a deleted plan', async () => {
    const { server, pro, project, plan, pin } = await setUpPlan();
    await pro.delete(`/media/${plan.id}`).expect(204);
    expect(findSpot(server.context, { projectId: project.id, pin })).toBeUndefined();
  });
});

test("purging a plan removes its sheets' images", async () => {
  const { server, pro, plan } = await setUpPlan();
  await pro.delete(`/media/${plan.id}`).expect(204);
  server.clock.advance(31 * DAY_MS);
  await purgeExpiredItems(server.context);
  expect(listStoredFiles(server)).toEqual([]);
});
