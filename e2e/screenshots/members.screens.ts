import { SERVER_HEADERS } from '../../dev/testing/serverReplies';
import { fillField, findCheckbox, openProject, pressButton, pressRow } from '../support/actions';
import {
  acceptInvite,
  createAddress,
  createInvite,
  expireInvite,
  openInviteLink,
  openMail,
  submitInviteLink,
  waitForMail,
} from '../support/invites';
import { goOffline, stallRequests } from '../support/network';
import { waitForStoredProject } from '../support/storage';
import { captureScreen, demoUsers, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

const LONGEST_PROJECT_NAME =
  'The Vandenberg-Castellanos Whole-House Remodel and Detached Garage Conversion II';

test('people as a Pro', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Harbor Lane Addition', 'People');
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', 'sam.lee@example');
  await pressButton(page, 'Send');
  await captureWhenVisible(page, /isn't an e-mail address/, 'people-invite-error');
  await fillField(page, 'E-mail addresses', 'Sam Lee <sam.lee@example.com>');
  await findCheckbox(page, /Priya Shah/).click();
  await captureScreen(page, 'people-invite');
  await pressButton(page, 'Send 2');
  await captureWhenVisible(page, 'Invited · 2', 'people');

  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', 'sam.lee@example.com, ana.ruiz@example.com');
  await captureWhenVisible(page, 'Already invited', 'people-invite-repeated');
  await fillField(page, 'E-mail addresses', '');
  await pressButton(page, 'Cancel');

  await pressRow(page, 'Jun Kim');
  await captureWhenVisible(page, 'Remove from project', 'people-member');
  await pressRow(page, 'Make a client');
  await captureWhenVisible(page, 'Change role', 'people-role-change');
  await pressButton(page, 'Cancel');
  await pressRow(page, 'sam.lee@example.com');
  await captureWhenVisible(page, 'Revoke invite', 'people-invite-actions');
});

test('people as a client', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.priya);
  await openProject(page, 'Oak St Remodel', 'People');
  await captureWhenVisible(page, 'Priya Shah (you)', 'people-client');
});

test('states of the invite list', async ({ createUser, openPhone }) => {
  const pro = await createUser('Alexandria Montgomery-Featherstonehaugh III');
  const project = await pro.createProject(LONGEST_PROJECT_NAME);
  const page = await openPhone(pro);
  await openProject(page, project.name, 'People');
  await captureWhenVisible(page, 'Bring everyone in', 'people-first-invite');

  await page.route('**/projects/*/invites', async route => {
    const json = await (await route.fetch()).json();
    const states = [
      { deliveryStatus: 'delayed' },
      { deliveryStatus: 'failed' },
      { status: 'expired' },
    ];
    const items = json.items.map((invite, index) => ({ ...invite, ...states[index] }));
    await route.fulfill({ headers: SERVER_HEADERS, json: { items } });
  });
  for (const localPart of ['alexandra.vandenberg-castellanos', 'lee', 'sam'])
    await createInvite(pro, project, `${localPart}@example.com`);
  await captureWhenVisible(page, 'Client · Expired', 'people-invite-problems');

  await page.unrouteAll({ behavior: 'wait' });
  await waitForStoredProject(page, project);
  await goOffline(page);
  await page.reload();
  await openProject(page, project.name, 'People');
  await captureWhenVisible(page, /^Pending invites show/, 'people-offline');
});

test('an invitee', async ({ stack, createUser, openPhone }) => {
  const pro = await createUser('Noor Haddad');
  const project = await pro.createProject('Maple Ave Kitchen');
  const invite = await createInvite(pro, project, createAddress());
  const page = await openPhone();
  await openMail(page, (await waitForMail(stack, invite.email))[0]);
  await captureScreen(page, 'invite-mail');
  await page.goto(invite.url);
  await captureScreen(page, 'invite-page');
  await page.getByRole('link', { name: 'Open in Kingpost' }).click();
  await captureWhenVisible(page, project.name, 'invite-welcome');

  const otherPage = await openPhone(await createUser('Sam Lee'));
  await pressButton(otherPage, 'I have an invite');
  await captureWhenVisible(otherPage, 'Invite link', 'invite-entry');
  await submitInviteLink(otherPage, invite.url);
  await captureWhenVisible(otherPage, 'Switch account', 'invite-wrong-address');
  await pressButton(otherPage, 'Not now');

  await pro.request('DELETE', `/invites/${invite.id}`);
  await openInviteLink(otherPage, invite);
  await captureWhenVisible(otherPage, 'This invite was withdrawn', 'invite-revoked');
  await page.goto(invite.url);
  await captureScreen(page, 'invite-page-revoked');
});

test('an invite to a team, and one without a connection', async ({ createUser, openPhone }) => {
  const pro = await createUser('Alexandria Montgomery-Featherstonehaugh III');
  const project = await pro.createProject(LONGEST_PROJECT_NAME);
  const page = await openPhone();
  await openInviteLink(page, await createInvite(pro, project, createAddress(), 'team'));
  await captureWhenVisible(page, project.name, 'invite-welcome-team');
  const endStall = await stallRequests(page);
  await page.reload();
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'invite-loading');
  await endStall();
  await goOffline(page);
  await page.reload();
  await captureWhenVisible(page, "Couldn't open your invite", 'invite-offline');
});

test('unusable invites', async ({ stack, createUser, openPhone }) => {
  const [pro, invitee] = [await createUser('Noor Haddad'), await createUser('Pat Lee')];
  const project = await pro.createProject('Maple Ave Kitchen');
  const expiredInvite = await createInvite(pro, project, createAddress());
  expireInvite(stack, expiredInvite);
  const usedInvite = await createInvite(pro, project, invitee.email);
  await acceptInvite(invitee, usedInvite);

  const phones = {
    'signed-out': await openPhone(),
    'signed-in': await openPhone(await createUser('Sam Lee')),
  };
  for (const [sessionState, page] of Object.entries(phones)) {
    await openInviteLink(page, expiredInvite);
    await captureWhenVisible(page, 'This invite has expired', `invite-expired-${sessionState}`);
    await pressButton(page, 'Close');
    await openInviteLink(page, usedInvite);
    await captureWhenVisible(page, 'This invite was already used', `invite-used-${sessionState}`);
  }
});
