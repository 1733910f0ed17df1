import { expect, test } from 'vitest';
import { addContact, SAM } from '../../../testing/contacts.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

test('a contact can be assigned at once', async () => {
  const fixture = await setUpProject();
  const sam = await addContact(fixture);
  const task = await fixture.createTask(fixture.team, { assigneeId: sam.id, visibility: 'team' });
  expect(task.assigneeId).toBe(sam.id);
});

test('an edit of another field keeps a contact assigned', async () => {
  const fixture = await setUpProject();
  const sam = await addContact(fixture);
  const task = await fixture.createTask(fixture.pro, { assigneeId: sam.id });
  const { body } = await fixture.pro.patch(`/tasks/${task.id}`, { title: 'Grout' }).expect(200);
  expect(body.assigneeId).toBe(sam.id);
});

test('a contact of another project cannot be assigned', async () => {
  const { pro, projectPath } = await setUpProject();
  const sam = await addContact({ pro, ...(await createTestProject(pro)) });
  await pro.post(`${projectPath}/tasks`, { title: 'Grout', assigneeId: sam.id }).expect(400);
});

test.each(['contacts', 'members'])('a client gets no contact details from %s', async list => {
  const fixture = await setUpProject();
  await addContact(fixture, { email: 'okafor@example.com' });
  const { text } = await fixture.client.get(`${fixture.projectPath}/${list}`).expect(200);
  expect(text).toContain(SAM.name);
  expect(text).not.toMatch(/010-0142|okafor@example/);
});

test('the team gets the contact details', async () => {
  const fixture = await setUpProject();
  await addContact(fixture);
  expect(await fixture.listItems(fixture.team, 'contacts')).toMatchObject([SAM]);
});

test('an empty text clears a detail, and an absent field keeps it', async () => {
  const fixture = await setUpProject();
  const sam = await addContact(fixture);
  const { body } = await fixture.pro.patch(`/contacts/${sam.id}`, { phone: '' }).expect(200);
  expect(body).toMatchObject({ ...SAM, phone: null });
});

test.each(['(555) 010-0142', '+44 20 7946 0958', '555.010.0142 ext. 12', '5550100142'])(
  'the phone number %s is stored as typed',
  async phone => {
    expect((await addContact(await setUpProject(), { phone })).phone).toBe(phone);
  },
);

test.each([{ name: ' ' }, { phone: 'ask Dana' }, { email: 'sam@' }])(
  'the invalid field %j is named',
  async fields => {
    const { pro, projectPath } = await setUpProject();
    const { body } = await pro.post(`${projectPath}/contacts`, { ...SAM, ...fields }).expect(400);
    expect(body.error.field).toBe(Object.keys(fields)[0]);
  },
);

test("a member's address is refused", async () => {
  const { pro, team, projectPath } = await setUpProject();
  await pro.post(`${projectPath}/contacts`, { name: 'Marco', email: team.email }).expect(409);
});

test("an id that belongs to an account is refused, and leaves the account's name", async () => {
  const { pro, nonMember, projectPath } = await setUpProject();
  await pro.post(`${projectPath}/contacts`, { id: nonMember.id, name: 'Other' }).expect(409);
  expect((await nonMember.get('/me')).body.name).toBe('Sam Lee');
});

test('removal unassigns open tasks, and done tasks keep the name', async () => {
  const fixture = await setUpProject();
  const { pro, projectPath } = fixture;
  const sam = await addContact(fixture);
  await fixture.createTask(pro, { title: 'Open', assigneeId: sam.id });
  await fixture.createTask(pro, { title: 'Done', assigneeId: sam.id, status: 'done' });
  await pro.delete(`/contacts/${sam.id}`).expect(204);
  const tasks = await fixture.listItems(pro, 'tasks');
  expect(Object.fromEntries(tasks.map(task => [task.title, task.assigneeId]))).toEqual({
    Open: null,
    Done: sam.id,
  });
  expect((await pro.get(`${projectPath}/members`)).body).toMatchObject({
    contacts: [],
    formerMembers: [{ userId: sam.id, name: SAM.name }],
  });
});

test('suggestions hold the contacts of other projects that this one lacks', async () => {
  const fixture = await setUpProject();
  const { pro } = fixture;
  const otherProject = { pro, ...(await createTestProject(pro, { name: 'Maple Ave' })) };
  await addContact(otherProject);
  await addContact(otherProject, { name: 'Jun Kim' });
  await addContact(fixture, { name: 'jun kim' });
  expect(await fixture.listItems(pro, 'contact-suggestions')).toMatchObject([
    { ...SAM, projectName: 'Maple Ave' },
  ]);
});

test('site notes reach the team, and not a client', async () => {
  const { pro, team, client, projectPath } = await setUpProject();
  await pro.patch(projectPath, { siteNotes: 'Lockbox 4417' }).expect(200);
  expect((await team.get(projectPath)).body.siteNotes).toBe('Lockbox 4417');
  expect((await client.get(projectPath)).body.siteNotes).toBeNull();
});

test("a client gets the Pro's phone, and not the team's", async () => {
  const { pro, team, client, listItems } = await setUpProject();
  await pro.patch('/me', { phone: '555 0100' }).expect(200);
  await team.patch('/me', { phone: '555 0101' }).expect(200);
  const phones = (await listItems(client, 'members')).map(member => member.phone);
  expect(phones).toEqual(['555 0100', null, null]);
});

test("a new name keeps a member's phone", async () => {
  const { pro } = await setUpProject();
  await pro.patch('/me', { phone: '555 0100' }).expect(200);
  expect((await pro.patch('/me', { name: 'Dana R.' })).body.phone).toBe('555 0100');
});

test("a client gets a Pro's address, and not the team's", async () => {
  const { pro, team, client, listItems } = await setUpProject();
  expect(await listItems(client, 'members')).toMatchObject([
    { userId: pro.id, email: pro.email },
    { userId: team.id, email: '' },
    { userId: client.id, email: client.email },
  ]);
});
