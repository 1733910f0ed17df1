import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../../context.js';
import {
  accessTokens,
  passkeyChallenges,
  passwordResets,
  sessions,
} from '../../../database/tables/auth.js';
import { setUpAccount } from '../../auth/tests/testAccount.js';
import { deleteExpiredCredentials } from '../jobs.js';

const tables = [sessions, accessTokens, passwordResets, passkeyChallenges];

test.each([
  ['nothing that is valid', 0, [1, 1, 1, 1]],
  ['expired tokens and challenges', HOUR_MS, [1, 0, 0, 0]],
  ['a session after 90 days without use', 90 * DAY_MS, [0, 0, 0, 0]],
])('the job deletes %s', async (_description, elapsedMs, expectedRowCounts) => {
  const { server, post, requestResetToken } = await setUpAccount();
  await requestResetToken();
  await post('/auth/passkey/options');
  server.clock.advance(elapsedMs);

  deleteExpiredCredentials(server.context);

  const rowCounts = tables.map(table => server.context.database.select().from(table).all().length);
  expect(rowCounts).toEqual(expectedRowCounts);
});
