import { expect, test } from 'vitest';
import { addContact, SAM } from '../../../testing/contacts.js';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpInvite({ role = 'team', hasContact = false } = {}) {
  const fixture = await setUpProject();
  const { pro, nonMember, projectPath } = fixture;
  const { email } = nonMember;
  const contact = hasContact && (await addContact(fixture, { email }));
  const { body: invite } = await pro.post(`${projectPath}/invites`, { email, role }).expect(201);
  const token = invite.url.split('/').at(-1);
  return {
    ...fixture,
    invite,
    assigneeId: (contact || invite).id,
    acceptInvite: () => nonMember.post('/invites/accept', { token }).expect(200),
    listAssigneeIds: async () =>
      (await fixture.listItems(pro, 'tasks')).map(task => task.assigneeId),
  };
}

test.each([
  ['an invited person', false],
  ['a contact', true],
])('the tasks of %s follow them when they join', async (_name, hasContact) => {
  const fixture = await setUpInvite({ hasContact });
  await fixture.createTask(fixture.pro, { assigneeId: fixture.assigneeId });
  await fixture.acceptInvite();
  expect(await fixture.listAssigneeIds()).toEqual([fixture.nonMember.id]);
  expect(await fixture.listItems(fixture.pro, 'contacts')).toEqual([]);
});

test('an assignment that was queued before the person joined goes to the member', async () => {
  const fixture = await setUpInvite();
  await fixture.acceptInvite();
  const task = await fixture.createTask(fixture.pro, { assigneeId: fixture.assigneeId });
  expect(task.assigneeId).toBe(fixture.nonMember.id);
});

test('a contact who joins keeps the trade and the phone', async () => {
  const fixture = await setUpInvite({ hasContact: true });
  await fixture.acceptInvite();
  const members = await fixture.listItems(fixture.pro, 'members');
  expect(members.at(-1)).toMatchObject({ trade: SAM.trade, phone: SAM.phone });
});

test('an invited client cannot be assigned a team-only task', async () => {
  const { pro, projectPath, assigneeId } = await setUpInvite({ role: 'client' });
  const body = { title: 'Margin', visibility: 'team', assigneeId };
  await pro.post(`${projectPath}/tasks`, body).expect(400);
});

test('revoking an invite unassigns its tasks', async () => {
  const fixture = await setUpInvite();
  await fixture.createTask(fixture.pro, { assigneeId: fixture.assigneeId });
  await fixture.pro.delete(`/invites/${fixture.invite.id}`).expect(204);
  expect(await fixture.listAssigneeIds()).toEqual([null]);
});

test("revoking a contact's invite keeps the contact and its tasks", async () => {
  const fixture = await setUpInvite({ hasContact: true });
  await fixture.createTask(fixture.pro, { assigneeId: fixture.assigneeId });
  await fixture.pro.delete(`/invites/${fixture.invite.id}`).expect(204);
  expect(await fixture.listAssigneeIds()).toEqual([fixture.assigneeId]);
});

test('adding a contact with an invited address names that person', async () => {
  const fixture = await setUpInvite();
  const contact = await addContact(fixture, { email: fixture.nonMember.email });
  expect(contact).toMatchObject({ ...SAM, id: fixture.assigneeId, isInvitee: false });
});

test("only a Pro gets an invitee's address", async () => {
  const { team, listItems } = await setUpInvite();
  expect(await listItems(team, 'contacts')).toMatchObject([{ isInvitee: true, email: null }]);
});

test("a task's history names the member that an invited person became", async () => {
  const { pro, nonMember, assigneeId, createTask, acceptInvite, listItems } = await setUpInvite();
  const task = await createTask(pro);
  await pro.patch(`/tasks/${task.id}`, { assigneeId }).expect(200);
  await pro.patch(`/tasks/${task.id}`, { assigneeId: null }).expect(200);
  await acceptInvite();
  expect(await listItems(pro, 'activities')).toMatchObject([
    { oldValue: nonMember.id, newValue: null },
    { oldValue: null, newValue: nonMember.id },
  ]);
});
