import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { pushDevices } from '../../../database/tables/notifications.js';
import { listInbox, setUpNotifications } from './setUp.js';

function registerDevice(user, token = randomUUID()) {
  return user.request('put', '/me/device').send({ token }).expect(204);
}

/** Events arrive in order, so every earlier event precedes the marker event. */
async function listPushes(server, user, { events }) {
  server.context.realtime.emitToUser(user.id, 'test:marker', {});
  await expect.poll(() => events.at(-1)?.name, { timeout: 20_000 }).toBe('test:marker');
  return events.filter(event => event.name === 'push').map(event => event.payload);
}

describe('the socket PushGateway', () => {
  test('delivers only the id, and only to registered phones', async () => {
    const { server, pro, team, createPost } = await setUpNotifications();
    const unregisteredPhone = await team.connectSocket();
    team.renewSession();
    await registerDevice(team);
    const registeredPhone = await team.connectSocket();

    await createPost(pro, { mentionedUserIds: [team.id] });

    const [{ id }] = (await listInbox(team)).items;
    expect(await listPushes(server, team, unregisteredPhone)).toEqual([]);
    expect(await listPushes(server, team, registeredPhone)).toEqual([{ notificationId: id }]);
  });

  test('signing out unregisters the phone', async () => {
    const { server, team } = await setUpNotifications();
    await registerDevice(team);
    expect(server.context.database.select().from(pushDevices).all()).toHaveLength(1);

    await team.post('/auth/logout', { refreshToken: team.session.refreshToken }).expect(204);

    expect(server.context.database.select().from(pushDevices).all()).toEqual([]);
  });

  test("the next user's registration ends the pushes of one who signed out offline", async () => {
    const { server, pro, team, client, createPost } = await setUpNotifications();
    const token = randomUUID();
    await registerDevice(team, token);
    const previousSession = await team.connectSocket();

    await registerDevice(client, token);
    await createPost(pro, { mentionedUserIds: [team.id] });

    expect(await listPushes(server, team, previousSession)).toEqual([]);
  });
});

describe('preferences', () => {
  test('a change affects only the given kind', async () => {
    const { team } = await setUpNotifications();
    await team.patch('/me/notification-preferences', { mention: false, comment: false });

    await team.patch('/me/notification-preferences', { comment: true }).expect(200);

    const { body } = await team.get('/me/notification-preferences');
    expect(Object.keys(body).filter(kind => !body[kind])).toEqual(['mention']);
  });

  test('a kind that is off fills the Inbox without a push', async () => {
    const { pro, team, createPost, pushGateway } = await setUpNotifications();
    await team.patch('/me/notification-preferences', { mention: false }).expect(200);

    await createPost(pro, { mentionedUserIds: [team.id] });

    expect((await listInbox(team)).items).toMatchObject([{ kind: 'mention', shouldAlert: false }]);
    expect(pushGateway.sends).toEqual([]);
  });

  test.each([{ birthday: false }, { mention: 'no' }])('refuses %o', async body => {
    const { team } = await setUpNotifications();
    await team.patch('/me/notification-preferences', body).expect(400);
  });
});
