import { expectSignInScreen } from './support/accounts';
import {
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
  submitSignIn,
} from './support/actions';
import { expectPageCount } from './support/documents';
import { createPdf } from './support/files';
import { expect, test as base } from './support/fixtures';
import {
  acceptInvite,
  createAddress,
  createInvite,
  createMailedInvite,
  expireInvite,
  findProjectHeading,
  openAppLink,
  openInviteLink,
  signUpFromWelcome,
  submitInviteLink,
} from './support/invites';
import { goOffline, goOnline } from './support/network';
import { findTaskRow } from './support/tasks';

const test = base.extend({
  pro: async ({ createUser }, use) => use(await createUser('Dana Reyes')),
  project: async ({ pro }, use) => use(await pro.createProject()),
  invitee: async ({ createUser }, use) => use(await createUser('Pat Lee', createAddress())),
  invite: async ({ stack, pro, project, invitee }, use) =>
    use(await createMailedInvite(stack, pro, project, invitee.email)),
  /** Opens `invite` on a new phone, signed in as `user` if one is given. */
  openInvite: ({ invite, openPhone }, use) =>
    use(async user => {
      const page = await openPhone(user);
      await openInviteLink(page, invite);
      return page;
    }),
});

async function pasteInviteLink(page, text) {
  await pressButton(page, 'I have an invite');
  await submitInviteLink(page, text);
}

async function signInFromWelcome(page, { password }) {
  await pressButton(page, 'I have an account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

test('an invite survives a restart before sign-up', async ({ stack, pro, project, openPhone }) => {
  const page = await openPhone();
  await openInviteLink(page, await createMailedInvite(stack, pro, project, createAddress()));
  await expect(findText(page, 'Dana Reyes invited you to')).toBeVisible();
  await page.reload();
  await signUpFromWelcome(page, 'Pat Lee');
  await expect(findText(page, 'No posts yet')).toBeVisible();
});

test('a pasted link joins the project', async ({ project, invitee, invite, openPhone }) => {
  const page = await openPhone(invitee);
  await pasteInviteLink(page, `Join us: ${invite.url}`);
  await expect(findProjectHeading(page, project)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findButton(page, 'New project')).toBeVisible();
});

test('a link pasted from Sign in leads to sign-up', async ({ stack, pro, project, openPhone }) => {
  const invite = await createMailedInvite(stack, pro, project, createAddress());
  const page = await openPhone();
  await pasteInviteLink(page, invite.url);
  await signUpFromWelcome(page, 'Pat Lee');
  await expect(findProjectHeading(page, project)).toBeVisible();
});

test('text without a link gets a message beside the field', async ({ invitee, openPhone }) => {
  const page = await openPhone(invitee);
  await pasteInviteLink(page, 'Oak St');
  await expect(page.getByRole('alert')).toContainText("That isn't an invite link.");
});

test('a used link opens the project for its member', async ({
  project,
  invitee,
  invite,
  openInvite,
}) => {
  await acceptInvite(invitee, invite);
  const page = await openInvite(invitee);
  await expect(findProjectHeading(page, project)).toBeVisible();
});

test('a removed member returns with a new invite', async ({ pro, project, invitee, openPhone }) => {
  await pro.addMember(project, invitee, 'team');
  await pro.createPost(project, { text: 'Drywall arrives at 8.' });
  const page = await openPhone(invitee);
  await openProject(page, project.name);
  await pro.request('DELETE', `/projects/${project.id}/members/${invitee.id}`);
  await pressButton(page, 'Back to projects');
  await openInviteLink(page, await createInvite(pro, project, invitee.email));
  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
});

test('a revoked link says to ask for a new invite', async ({
  pro,
  invitee,
  invite,
  openInvite,
}) => {
  await pro.request('DELETE', `/invites/${invite.id}`);
  const page = await openInvite(invitee);
  await expect(findText(page, 'Ask the project owner for a new invite')).toBeVisible();
});

test('an expired link says to ask for a new invite', async ({
  stack,
  invitee,
  invite,
  openInvite,
}) => {
  expireInvite(stack, invite);
  const page = await openInvite(invitee);
  await expect(findText(page, 'This invite has expired')).toBeVisible();
  await expect(findText(page, 'Ask the project owner for a new invite')).toBeVisible();
});

test('signed out, an expired link closes to Sign in', async ({ stack, invite, openInvite }) => {
  expireInvite(stack, invite);
  const page = await openInvite();
  await expect(findText(page, 'Ask the project owner for a new invite')).toBeVisible();
  await pressButton(page, 'Close');
  await expectSignInScreen(page);
});

test('a used link is refused for another account', async ({
  createUser,
  invitee,
  invite,
  openInvite,
}) => {
  await acceptInvite(invitee, invite);
  const page = await openInvite(await createUser('Sam Ray'));
  await expect(findText(page, 'This invite was already used')).toBeVisible();
});

test('signed out, a used link opens the project after sign-in', async ({
  project,
  invitee,
  invite,
  openInvite,
}) => {
  await acceptInvite(invitee, invite);
  const page = await openInvite();
  await pressButton(page, 'Sign in to continue');
  await submitSignIn(page, invitee);
  await expect(findProjectHeading(page, project)).toBeVisible();
});

test('another account sees the masked address and can switch', async ({
  createUser,
  invitee,
  openInvite,
}) => {
  const page = await openInvite(await createUser('Sam Ray'));
  await expect(findText(page, /It was sent to pa•••@example\.com/)).toBeVisible();
  await pressButton(page, 'Switch account');
  await signInFromWelcome(page, invitee);
  await expect(findText(page, 'No posts yet')).toBeVisible();
});

test('an invite opened offline joins on retry', async ({ project, invitee, invite, openPhone }) => {
  const page = await openPhone(invitee);
  await goOffline(page);
  await openInviteLink(page, invite);
  await expect(findText(page, "Couldn't open your invite")).toBeVisible();
  await goOnline(page);
  await pressButton(page, 'Try again');
  await expect(findProjectHeading(page, project)).toBeVisible();
});

test('a post link opens after sign-in, above its project', async ({ pro, project, openPhone }) => {
  const post = await pro.createPost(project, { text: 'Drywall arrives at 8.' });
  const comment = { parentType: 'post', parentId: post.id, text: 'The gate is open.' };
  await pro.request('POST', `/projects/${project.id}/comments`, comment);
  const page = await openPhone();
  await openAppLink(page, `projects/${project.id}/posts/${post.id}`);
  await submitSignIn(page, pro);
  await expect(findText(page, 'The gate is open.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findProjectHeading(page, project)).toBeVisible();
});

test('a task link opens above the task list', async ({ pro, project, openPhone }) => {
  const task = await pro.createTask(project, { title: 'Order the vanity', notes: 'In walnut' });
  const page = await openPhone(pro);
  await openAppLink(page, `projects/${project.id}/tasks/${task.id}`);
  await expect(findText(page, 'In walnut')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findTaskRow(page, task.title)).toBeVisible();
});

test('a file link opens above Docs', async ({ pro, project, openPhone }) => {
  const file = await pro.uploadFile(project, await createPdf('plan.pdf', { pageCount: 2 }));
  const page = await openPhone(pro);
  await openAppLink(page, `projects/${project.id}/files/${file.id}`);
  await expectPageCount(page, 2);
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Actions for plan.pdf')).toBeVisible();
});

test('for a client, the link of a team-only task reads as unavailable', async ({
  pro,
  project,
  invitee,
  invite,
  openPhone,
}) => {
  await acceptInvite(invitee, invite);
  const task = await pro.createTask(project, { title: 'Check the margin', visibility: 'team' });
  const page = await openPhone(invitee);
  await openAppLink(page, `projects/${project.id}/tasks/${task.id}`);
  await expect(findText(page, 'This item is no longer available')).toBeVisible();
});
