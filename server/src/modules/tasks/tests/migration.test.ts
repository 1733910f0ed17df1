import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../../database/database.js';
import { media } from '../../../database/tables/media.js';
import { posts } from '../../../database/tables/posts.js';
import { tasks } from '../../../database/tables/tasks.js';

const FIXTURE_URL = new URL('../../../tests/fixtures/1.0.0/data/kingpost.db', import.meta.url);

/** Attaches Plan.pdf to the approved selection of the 1.0.0 database, then migrates it. */
function migrateFixture() {
  const directory = mkdtempSync(path.join(tmpdir(), 'kingpost-migration-'));
  const filePath = path.join(directory, 'kingpost.db');
  copyFileSync(FIXTURE_URL, filePath);
  new Sqlite(filePath)
    .exec(
      `UPDATE tasks SET notes = '["Island only"]', media_ids =
        (SELECT json_array(id) FROM media WHERE file_name = 'Plan.pdf') WHERE decisions <> '[]'`,
    )
    .close();
  const database = openDatabase(filePath);
  onTestFinished(() => {
    database.$client.close();
    rmSync(directory, { recursive: true });
  });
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
