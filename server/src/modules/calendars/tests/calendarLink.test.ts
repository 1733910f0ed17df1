import supertest from 'supertest';
import { expect, test } from 'vitest';
import { runWrite } from '../../../database/write.js';
import { setUpProject } from '../../../testing/testProject.js';
import { eraseAccount } from '../../account/deletion.js';

async function setUpCalendar() {
  const setup = await setUpProject();
  const { server, pro, team, createTask } = setup;
  const fetchFeed = url => supertest(server.url).get(new URL(url).pathname);
  const createLink = async () => (await team.post('/me/calendar-link').expect(201)).body.url;
  await createTask(pro, { title: 'Set tile', assigneeId: team.id, dueDate: '2027-03-12' });
  return { ...setup, fetchFeed, createLink, url: await createLink() };
}

test("the feed holds only the user's dated tasks", async () => {
  const { pro, team, createTask, fetchFeed, url } = await setUpCalendar();
  await createTask(pro, { title: 'Undated', assigneeId: team.id });
  await createTask(pro, { title: 'For Dana', assigneeId: pro.id, dueDate: '2027-03-12' });
  const deletedTask = await createTask(pro, { assigneeId: team.id, dueDate: '2027-03-12' });
  await pro.delete(`/tasks/${deletedTask.id}`).expect(204);
  const { text } = await fetchFeed(url).expect('Content-Type', /^text\/calendar/);
  expect(text.match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Set tile · Oak St Remodel']);
});

test('a new link ends the earlier one', async () => {
  const { fetchFeed, createLink, url } = await setUpCalendar();
  await fetchFeed(await createLink()).expect(200);
  await fetchFeed(url).expect(404);
});

test('the user can end the link', async () => {
  const { team, fetchFeed, url } = await setUpCalendar();
  await team.delete('/me/calendar-link').expect(204);
  await fetchFeed(url).expect(404);
  expect((await team.get('/me/calendar-link')).body).toEqual({ createdAt: null });
});

test('a removed member loses the completed tasks that still name them', async () => {
  const { pro, team, projectPath, createTask, fetchFeed, url } = await setUpCalendar();
  await createTask(pro, { assigneeId: team.id, dueDate: '2027-03-12', status: 'done' });
  await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
  expect((await fetchFeed(url).expect(200)).text).not.toContain('VEVENT');
});

test('deleting the account ends the link', async () => {
  const { server, team, fetchFeed, url } = await setUpCalendar();
  runWrite(server.context, null, write => eraseAccount(write, team.id));
  await fetchFeed(url).expect(404);
});

test("a client's feed holds the tasks for all clients", async () => {
  const { pro, client, createTask, fetchFeed } = await setUpCalendar();
  await createTask(pro, {
    title: 'Tile',
    type: 'selection',
    isAssignedToClients: true,
    dueDate: '2027-03-12',
  });
  const { text } = await fetchFeed((await client.post('/me/calendar-link')).body.url);
  expect(text.match(/^SUMMARY:.*/gm)).toEqual(['SUMMARY:Tile · Oak St Remodel']);
});
