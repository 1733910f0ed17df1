import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../context.js';
import { posts } from '../../database/tables/posts.js';
import { accountJobs } from '../../modules/account/jobs.js';
import { trashJobs } from '../../modules/trash/jobs.js';
import { setUpProject } from '../../testing/testProject.js';
import { createConfirmedTimeJob } from '../confirmedTime.js';
import { runJob } from '../scheduler.js';

const YEAR_MS = 365 * DAY_MS;

async function setUpClock() {
  const fixture = await setUpProject();
  const { server, pro, client, projectPath } = fixture;
  let uptimeMs = 0;
  const jobs = [createConfirmedTimeJob(() => uptimeMs), ...trashJobs, ...accountJobs];
  /** Moves the system clock by `durationMs`, of which the server was up for `elapsedUptimeMs`. */
  async function runJobsAfter(durationMs, elapsedUptimeMs = 0) {
    server.clock.advance(durationMs);
    uptimeMs += elapsedUptimeMs;
    for (const job of jobs) await runJob(server.context, job);
  }
  const post = await fixture.createPost(pro);
  await pro.delete(`/posts/${post.id}`).expect(204);
  await runJobsAfter(0);
  const { refreshToken } = pro.session;
  return {
    ...fixture,
    runJobsAfter,
    countPosts: () => server.context.database.select().from(posts).all().length,
    refreshSession: () => supertest(server.url).post('/auth/refresh').send({ refreshToken }),
    markRead: () => client.post(`${projectPath}/read`, {}).expect(204),
    getUnreadCount: async () => (await client.get('/projects')).body.items[0].unreadCount,
  };
}

describe('with the clock a year ahead', () => {
  test('the trash is not purged', async () => {
    const { runJobsAfter, countPosts } = await setUpClock();
    await runJobsAfter(YEAR_MS, DAY_MS);
    expect(countPosts()).toBe(1);
  });

  test('phones stay signed in', async () => {
    const { runJobsAfter, refreshSession } = await setUpClock();
    await runJobsAfter(YEAR_MS, DAY_MS);
    await refreshSession().expect(200);
  });
});

describe('with a correct clock', () => {
  test('the trash is purged after 30 days', async () => {
    const { runJobsAfter, countPosts } = await setUpClock();
    await runJobsAfter(30 * DAY_MS, 30 * DAY_MS);
    expect(countPosts()).toBe(0);
  });

  test('the purge makes up for two days of downtime', async () => {
    const { runJobsAfter, countPosts } = await setUpClock();
    await runJobsAfter(2 * DAY_MS);
    await runJobsAfter(28 * DAY_MS, 28 * DAY_MS);
    expect(countPosts()).toBe(0);
  });
});

describe('with the clock set back', () => {
  test('a new post and its comment are unread', async () => {
    const { server, pro, createPost, createComment, markRead, getUnreadCount } = await setUpClock();
    await markRead();
    server.clock.advance(-HOUR_MS);
    await createComment(pro, 'post', (await createPost(pro)).id);
    expect(await getUnreadCount()).toBe(2);
  });

  test('a new post can be marked as read', async () => {
    const { server, pro, createPost, markRead, getUnreadCount } = await setUpClock();
    server.clock.advance(-HOUR_MS);
    await createPost(pro);
    await markRead();
    expect(await getUnreadCount()).toBe(0);
  });

  test('a session that was used meanwhile outlasts the correction', async () => {
    const { runJobsAfter, refreshSession } = await setUpClock();
    await runJobsAfter(-YEAR_MS);
    await refreshSession().expect(200);
    await runJobsAfter(YEAR_MS);
    await refreshSession().expect(200);
  });
});
