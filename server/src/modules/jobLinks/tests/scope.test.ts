import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addContact } from '../../../testing/contacts.js';
import { addPlan } from '../../../testing/plans.js';
import { createTestProject } from '../../../testing/testProject.js';
import { jobRoutes, publicRoutes } from '../../../tests/routeCases.js';
import { operations } from '../../../tests/routeFixture.js';
import { createPhotoBytes, DATES, setUpJob } from './setUpJob.js';

const SECRET = 'SECRET';
const CLIENT_PHONE = '555 0199';

const jobOperations = operations.filter(({ path }) => path.startsWith('/job/'));
const otherOperations = operations.filter(({ path }) => !path.startsWith('/job/'));
const itemOperations = jobOperations.filter(({ path }) => path.includes('{id}'));
const accessOperations = jobOperations.filter(({ path }) => !path.endsWith('/e-mails'));

/** Gives the contact a task with a photo and a pin, so that every job route has something to serve. */
async function setUpOwnItems() {
  const fixture = await setUpJob();
  const { pro, task } = fixture;
  const photoBytes = await createPhotoBytes();
  const uploadPhoto = (fields, name) => fixture.uploadFile(pro, fields, photoBytes, name);
  const photo = await uploadPhoto({ isAttachment: 'true' }, 'niche.jpg');
  await pro.post('/me/company-logo').attach('file', photoBytes, 'logo.jpg').expect(200);
  const { pin } = await addPlan(fixture, pro);
  await pro.patch(`/tasks/${task.id}`, { mediaIds: [photo.id], pin }).expect(200);

  function sendRequest(
    { method, path, requestBody },
    id = path.includes('/files/') ? photo.id : task.id,
  ) {
    const request = fixture.browser[method](
      path.replace('/job/{token}', fixture.jobPath).replace('{id}', id),
    );
    if (!requestBody) return request;
    return requestBody.content['multipart/form-data']
      ? request.field({ submissionId: randomUUID() }).attach('photos', photoBytes, 'done.jpg')
      : request.type('form').send(DATES);
  }
  const getDatabaseBytes = () => fixture.server.context.database.$client.serialize();
  return { ...fixture, pin, photoBytes, uploadPhoto, sendRequest, getDatabaseBytes };
}

/** Adds one of everything that a job link must not reach, and returns their ids by name. */
async function addForeignItems(fixture) {
  const { pro, team, client, task, pin, projectPath, createTask, assignTask, uploadPhoto } =
    fixture;
  const uploadAttachment = () => uploadPhoto({ isAttachment: 'true' }, `${SECRET}.jpg`);
  const createFields = async () => ({
    title: SECRET,
    notes: SECRET,
    pin,
    ...DATES,
    mediaIds: [(await uploadAttachment()).id],
  });
  const shareFile = file =>
    pro.patch(`/media/${file.id}`, { isSharedWithTrades: true }).expect(200);
  await pro.patch(projectPath, { siteNotes: SECRET }).expect(200);
  await client.patch('/me', { phone: CLIENT_PHONE }).expect(200);
  const otherContact = await addContact(fixture, { name: SECRET });
  const otherProject = await createTestProject(pro, { name: SECRET });
  const items = {
    post: await fixture.createPost(pro, {
      text: SECRET,
      mediaIds: [(await uploadAttachment()).id],
    }),
    comment: await fixture.createComment(pro, 'task', task.id, {
      text: SECRET,
      mediaIds: [(await uploadAttachment()).id],
    }),
    unassignedTask: await createTask(pro, await createFields()),
    memberTask: await createTask(pro, { ...(await createFields()), assigneeId: team.id }),
    otherContactTask: await createTask(pro, {
      ...(await createFields()),
      assigneeId: otherContact.id,
    }),
    ownSelection: await assignTask({ ...(await createFields()), options: [{ name: SECRET }] }),
    ownChangeOrder: await assignTask({
      ...(await createFields()),
      type: 'change_order',
      priceCents: 145_000,
    }),
    ownDeletedTask: await assignTask(await createFields()),
    unsharedFile: await uploadPhoto({}, `${SECRET}.jpg`),
    unclaimedFile: await uploadAttachment(),
    deletedSharedFile: await uploadPhoto({}, `${SECRET}.jpg`),
    movedSharedFile: await uploadPhoto({}, `${SECRET}.jpg`),
    otherProjectFile: await otherProject.uploadFile(pro, {}, fixture.photoBytes, `${SECRET}.jpg`),
    otherProjectTask: await otherProject.createTask(pro, { title: SECRET, ...DATES }),
  };
  for (const file of [items.deletedSharedFile, items.movedSharedFile, items.otherProjectFile])
    await shareFile(file);
  await pro.delete(`/tasks/${items.ownDeletedTask.id}`).expect(204);
  await pro.delete(`/media/${items.deletedSharedFile.id}`).expect(204);
  const target = { targetProjectId: otherProject.project.id };
  expect((await pro.post(`/media/${items.movedSharedFile.id}/move`, target)).ok).toBe(true);
  return Object.entries(items).flatMap(([name, { id, mediaIds = [] }]) => [
    [name, id],
    ...mediaIds.map(mediaId => [`attachment of ${name}`, mediaId]),
  ]);
}

test('the table of job routes is complete', () => {
  expect(jobOperations.map(({ route }) => route).sort()).toEqual([...jobRoutes].sort());
});

test.each(jobOperations)('$route serves the own item and nothing of the rest', async operation => {
  const fixture = await setUpOwnItems();
  const foreignItems = await addForeignItems(fixture);
  const response = await fixture.sendRequest(operation).redirects(1);
  const secrets = [
    SECRET,
    CLIENT_PHONE,
    fixture.client.email,
    'Priya',
    ...foreignItems.map(([, id]) => id),
  ];
  expect(response.status).toBe(200);
  expect(secrets.filter(secret => (response.text ?? '').includes(secret))).toEqual([]);
});

test.each(itemOperations)(
  '$route answers 404 for every other item, and changes nothing',
  async operation => {
    const fixture = await setUpOwnItems();
    const foreignItems = await addForeignItems(fixture);
    await fixture.server.context.backgroundTasks.waitUntilIdle();
    const bytesBefore = fixture.getDatabaseBytes();
    for (const [name, id] of foreignItems)
      expect((await fixture.sendRequest(operation, id)).status, name).toBe(404);
    expect(fixture.getDatabaseBytes().equals(bytesBefore)).toBe(true);
  },
);

test('no GET changes anything', async () => {
  const { server, sendRequest, getDatabaseBytes } = await setUpOwnItems();
  await server.context.backgroundTasks.waitUntilIdle();
  const bytesBefore = getDatabaseBytes();
  for (const operation of jobOperations.filter(({ method }) => method === 'get'))
    await sendRequest(operation).expect(200);
  expect(getDatabaseBytes().equals(bytesBefore)).toBe(true);
});

test('a pin on a team-only plan is left out until the plan is shared', async () => {
  const fixture = await setUpJob();
  const { pro, task, taskPath, browser } = fixture;
  const { pin } = await addPlan(fixture, pro, { visibility: 'team' });
  await pro.patch(`/tasks/${task.id}`, { pin }).expect(200);
  await browser.get(`${taskPath}/spot`).expect(404);
  await pro.patch(`/media/${pin.mediaId}`, { isSharedWithTrades: true }).expect(200);
  await browser.get(`${taskPath}/spot`).expect(200);
});

describe('on every other route', () => {
  test('the token is no access token', async () => {
    const { browser, jobPath, project } = await setUpJob();
    const token = jobPath.split('/').at(-1);
    for (const { route, method, path } of otherOperations) {
      if (publicRoutes.includes(route)) continue;
      const request = browser[method](path.replace(/\{\w+\}/g, project.id));
      expect((await request.auth(token, { type: 'bearer' })).status, route).toBe(401);
    }
  });

  test('a public route treats the token like an unknown one', async () => {
    const { browser, jobPath } = await setUpJob();
    for (const { route, method, path, requestBody } of otherOperations) {
      if (!publicRoutes.includes(route) || route.endsWith('/options')) continue;
      async function sendToken(token) {
        const body = requestBody && { token, refreshToken: token, inviteToken: token };
        const { status, text } = await browser[method](path.replace(/\{\w+\}/g, token)).send(body);
        return [status, text?.replaceAll(token, '')];
      }
      expect(await sendToken(jobPath.split('/').at(-1)), route).toEqual(
        await sendToken('u'.repeat(43)),
      );
    }
  });
});

const linkEndings = {
  revocation: ({ pro, contact }) => pro.delete(`/contacts/${contact.id}/link`).expect(204),
  'a newer link': ({ issueLink }) => issueLink(),
  removal: ({ pro, contact }) => pro.delete(`/contacts/${contact.id}`).expect(204),
  archiving: ({ pro, projectPath }) => pro.patch(projectPath, { archived: true }).expect(200),
  async 'archiving and unarchiving'({ pro, projectPath }) {
    for (const archived of [true, false]) await pro.patch(projectPath, { archived }).expect(200);
  },
  async "its sender's departure"({ pro, team, projectPath }) {
    await pro.patch(`${projectPath}/members/${team.id}`, { role: 'pro' });
    await pro.delete(`${projectPath}/members/${pro.id}`).expect(204);
  },
  async 'joining the project'({ pro, nonMember, contact, projectPath }) {
    const { email } = nonMember;
    await pro.patch(`/contacts/${contact.id}`, { email }).expect(200);
    const { body } = await pro.post(`${projectPath}/invites`, { email, role: 'team' });
    await nonMember.post('/invites/accept', { token: body.url.split('/').at(-1) }).expect(200);
  },
};

test.each(Object.entries(linkEndings))(
  'after %s, every route answers 404',
  async (_name, endLink) => {
    const fixture = await setUpOwnItems();
    await endLink(fixture);
    for (const operation of accessOperations) {
      const { status, text } = await fixture.sendRequest(operation);
      expect([status, text.includes('This job link has ended')], operation.route).toEqual([
        404,
        true,
      ]);
    }
  },
);
