import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { users } from '../../../database/tables/auth.js';
import { flushMailQueue } from '../../../mail/queue.js';
import { setUpProject } from '../../../testing/testProject.js';
import { sendDueDigests } from '../digest.js';
import { EMAIL_DELAY_MS } from '../notify.js';

const ATTEMPT_COUNT = 11;

async function setUpRecipient(isEmailConfirmed) {
  const fixture = await setUpProject();
  const { database } = fixture.server.context;
  database.update(users).set({ isEmailConfirmed }).where(eq(users.id, fixture.client.id)).run();
  return fixture;
}

async function postWeeklyUpdates({ server, pro, createPost }) {
  for (let index = 0; index < ATTEMPT_COUNT; index++)
    await createPost(pro, { kind: 'weekly_update' });
  await flushMailQueue(server.context);
}

async function mailMentions({ server, pro, client, createPost }) {
  for (let index = 0; index < ATTEMPT_COUNT; index++) {
    pro.renewSession();
    await createPost(pro, { text: `Mention ${index}`, mentionedUserIds: [client.id] });
    server.clock.advance(EMAIL_DELAY_MS);
    await sendDueDigests(server.context);
  }
}

test.each([postWeeklyUpdates, mailMentions])(
  'an unconfirmed address gets 10 e-mails a day from %o',
  async causeMail => {
    const fixture = await setUpRecipient(false);
    await causeMail(fixture);
    expect(fixture.server.sentMail).toHaveLength(10);
  },
);

test('a digest beyond the limit goes out the next day', async () => {
  const fixture = await setUpRecipient(false);
  const { server } = fixture;
  await mailMentions(fixture);
  server.clock.advance(DAY_MS);
  await sendDueDigests(server.context);
  expect(server.sentMail.at(10).text).toContain('Mention 10');
});

test('a confirmed address has no limit', async () => {
  const fixture = await setUpRecipient(true);
  await postWeeklyUpdates(fixture);
  expect(fixture.server.sentMail).toHaveLength(ATTEMPT_COUNT);
});
