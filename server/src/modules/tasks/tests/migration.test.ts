import { expect, test } from 'vitest';
import { media } from '../../../database/tables/media.js';
import { posts } from '../../../database/tables/posts.js';
import { tasks } from '../../../database/tables/tasks.js';
import { migrateReleasedDatabase } from '../../../testing/releasedDatabase.js';

/** Attaches Plan.pdf to the approved selection of the 1.0.0 database, then migrates it. */
function migrateFixture() {
  const database = migrateReleasedDatabase(
    `UPDATE tasks SET notes = '["Island only"]', media_ids =
      (SELECT json_array(id) FROM media WHERE file_name = 'Plan.pdf') WHERE decisions <> '[]'`,
  );
  const listRows = table => database.select().from(table).all();
  return {
    posts: listRows(posts),
    selection: listRows(tasks).find(task => task.decisions.length > 0),
    plan: listRows(media).find(file => file.fileName === 'Plan.pdf'),
  };
}

test('a decision of 1.0.0 keeps the values that its task has at the upgrade', () => {
  const { selection, plan } = migrateFixture();
  expect(selection.decisions).toMatchObject([
    {
      name: 'White quartz',
      title: selection.title,
      notes: '["Island only"]',
      roomName: 'Kitchen',
      mediaIds: [plan.id],
      documents: [{ mediaId: plan.id, versionNumber: 2, fileName: 'Plan.pdf' }],
      receivedAt: selection.decisions[0].decidedAt,
    },
  ]);
});

test('the attachment of a decision of 1.0.0 is locked', () => {
  expect(migrateFixture().plan.isLocked).toBe(true);
});

test('a post of 1.0.0 was performed when it was created', () => {
  for (const post of migrateFixture().posts) expect(post.performedAt).toBe(post.createdAt);
});

test('only a Pro widens a team-only post of 1.0.0', () => {
  const teamPosts = migrateFixture().posts.filter(post => post.visibility === 'team');
  expect(teamPosts).toMatchObject([{ isAudienceLocked: true }]);
});
