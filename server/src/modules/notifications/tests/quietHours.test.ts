import { expect, test } from 'vitest';
import { sendDueDigests } from '../digest.js';
import { findQuietHoursEnd } from '../quietHours.js';
import { listInbox, setUpNotifications } from './setUp.js';

const NIGHT = { startTime: '21:00', endTime: '06:00', timeZone: 'America/Los_Angeles' };

async function setUpQuietHours(quietHours, timestamp) {
  const setup = await setUpNotifications();
  await setup.team.request('put', '/me/quiet-hours').send({ quietHours }).expect(204);
  setup.setClock(timestamp);
  return setup;
}

test('quiet hours are off by default', async () => {
  const { team } = await setUpNotifications();
  expect((await team.get('/me/quiet-hours').expect(200)).body).toEqual({ quietHours: null });
});

test.each([
  ['before the start', NIGHT, '2027-03-02T04:59:00.000Z', undefined],
  ['at the start', NIGHT, '2027-03-02T05:00:00.000Z', '2027-03-02T14:00:00.000Z'],
  ['after midnight', NIGHT, '2027-03-02T09:00:00.000Z', '2027-03-02T14:00:00.000Z'],
  ['at the end', NIGHT, '2027-03-02T14:00:00.000Z', undefined],
  ['across a clock change', NIGHT, '2027-03-14T06:00:00.000Z', '2027-03-14T13:00:00.000Z'],
  [
    'within one day',
    { ...NIGHT, endTime: '23:00' },
    '2027-03-02T06:00:00.000Z',
    '2027-03-02T07:00:00.000Z',
  ],
])('the end of quiet hours %s', async (_name, quietHours, timestamp, expectedEnd) => {
  const { server, team } = await setUpQuietHours(quietHours, timestamp);
  expect(findQuietHoursEnd(server.context, team.id)).toBe(expectedEnd);
});

test('the Inbox fills without a push', async () => {
  const { pro, team, createTask, pushGateway } = await setUpQuietHours(
    NIGHT,
    '2027-03-02T06:00:00.000Z',
  );
  await createTask(pro, { assigneeId: team.id });
  expect(await listInbox(team)).toMatchObject({ isQuiet: true, unreadCount: 1 });
  expect(pushGateway.sends).toEqual([]);
});

test('an e-mail waits until they end', async () => {
  const { server, pro, team, createTask, setClock } = await setUpQuietHours(
    NIGHT,
    '2027-03-02T06:00:00.000Z',
  );
  await createTask(pro, { assigneeId: team.id });
  setClock('2027-03-02T13:59:00.000Z');
  await sendDueDigests(server.context);
  expect(server.sentMail).toEqual([]);
  setClock('2027-03-02T14:00:00.000Z');
  await sendDueDigests(server.context);
  expect(server.sentMail).toMatchObject([{ to: team.email }]);
});

test.each([{ endTime: '21:00' }, { startTime: '9pm' }, { timeZone: 'Mars/Olympus' }])(
  '%o is refused',
  async fields => {
    const { team } = await setUpNotifications();
    await team
      .request('put', '/me/quiet-hours')
      .send({ quietHours: { ...NIGHT, ...fields } })
      .expect(400);
  },
);
