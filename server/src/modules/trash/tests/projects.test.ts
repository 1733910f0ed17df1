import { existsSync } from 'node:fs';
import { getTableName } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { media } from '../../../database/tables/media.js';
import { runWrite } from '../../../database/write.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';
import { eraseAccount } from '../../account/deletion.js';
import { projectTables, purgeExpiredProjects } from '../projectPurge.js';

const NAME = 'Oak St Remodel';

async function setUpArchivedProject() {
  const fixture = await setUpProject();
  const { pro, team, projectPath } = fixture;
  const file = await fixture.uploadFile(pro, {}, Buffer.from('Site notes'), 'notes.txt');
  const post = await fixture.createPost(pro, { mediaIds: [file.id] });
  await fixture.createComment(team, 'post', post.id);
  await fixture.createTask(pro, { assigneeId: team.id });
  await pro.post(`${projectPath}/invites`, { email: 'pat@example.com', role: 'team' }).expect(201);
  await pro.patch(projectPath, { archived: true }).expect(200);
  return { ...fixture, file, post };
}

async function setUpDeletedProject() {
  const fixture = await setUpArchivedProject();
  await fixture.pro.delete(fixture.projectPath, { name: NAME }).expect(204);
  return fixture;
}

describe('deleting a project', () => {
  test('is refused while it is not archived', async () => {
    const { pro, projectPath } = await setUpProject();
    const { body } = await pro.delete(projectPath, { name: NAME }).expect(409);
    expect(body.error.code).toBe('project_active');
  });

  test('is refused with another name', async () => {
    const { pro, projectPath } = await setUpArchivedProject();
    const { body } = await pro.delete(projectPath, { name: 'Oak St' }).expect(400);
    expect(body.error.field).toBe('name');
  });

  test('accepts the name as a phone keyboard types it', async () => {
    const { pro, projectPath } = await setUpArchivedProject();
    await pro.delete(projectPath, { name: 'oak st. remodel ' }).expect(204);
  });

  test.each([
    ['team', 403],
    ['client', 403],
    ['nonMember', 404],
  ])('by %s answers %i', async (caller, status) => {
    const fixture = await setUpArchivedProject();
    await fixture[caller].delete(fixture.projectPath, { name: NAME }).expect(status);
  });

  test("removes it from every member's list", async () => {
    const { client } = await setUpDeletedProject();
    expect((await client.get('/projects')).body.items).toEqual([]);
  });

  test('ends access to its files', async () => {
    const { pro, file } = await setUpDeletedProject();
    await pro.get(`/media/${file.id}/content`).expect(404);
  });

  test('removes its Inbox items', async () => {
    const { team } = await setUpDeletedProject();
    expect((await team.get('/notifications')).body.items).toEqual([]);
  });

  test('tells connected phones', async () => {
    const { pro, client, project, projectPath } = await setUpArchivedProject();
    const { events } = await client.connectSocket();
    await pro.delete(projectPath, { name: NAME }).expect(204);
    const payload = { projectId: project.id, id: project.id };
    await expect.poll(() => events).toContainEqual({ name: 'project:changed', payload });
  });
});

describe('a deleted project', () => {
  test('is listed for a Pro', async () => {
    const { pro } = await setUpDeletedProject();
    expect((await pro.get('/deleted-projects')).body.items).toMatchObject([{ name: NAME }]);
  });

  test('is not listed for other roles', async () => {
    const { team } = await setUpDeletedProject();
    expect((await team.get('/deleted-projects')).body.items).toEqual([]);
  });

  test('returns with its content when a Pro restores it', async () => {
    const { pro, client, post, projectPath, listItems } = await setUpDeletedProject();
    await pro.post(`${projectPath}/restore`).expect(200);
    expect(await listItems(client, 'posts')).toMatchObject([{ id: post.id }]);
  });

  test.each([
    ['team', 403],
    ['nonMember', 404],
  ])('stays deleted when %s tries to restore it', async (caller, status) => {
    const fixture = await setUpDeletedProject();
    await fixture[caller].post(`${fixture.projectPath}/restore`).expect(status);
    await fixture.pro.get(fixture.projectPath).expect(404);
  });

  test('returns without a member who deleted their account meanwhile', async () => {
    const { server, pro, team, projectPath } = await setUpDeletedProject();
    runWrite(server.context, null, write => eraseAccount(write, team.id));
    await pro.post(`${projectPath}/restore`).expect(200);
    const { body } = await pro.get(`${projectPath}/members`);
    expect(body.items.map(member => member.userId)).not.toContain(team.id);
  });

  test('cannot be restored after 30 days', async () => {
    const { server, pro, projectPath } = await setUpDeletedProject();
    server.clock.advance(30 * DAY_MS);
    pro.renewSession();
    await pro.post(`${projectPath}/restore`).expect(404);
  });
});

describe('the project purge', () => {
  const listProjectIds = ({ context }) =>
    context.database.$client.prepare('select id from projects').pluck().all();

  test('keeps a project that was deleted 29 days ago', async () => {
    const { server, project } = await setUpDeletedProject();
    server.clock.advance(29 * DAY_MS);
    await purgeExpiredProjects(server.context);
    expect(listProjectIds(server)).toEqual([project.id]);
  });

  test('removes only the project that was deleted 30 days ago', async () => {
    const { server, pro } = await setUpDeletedProject();
    const other = await createTestProject(pro);
    server.clock.advance(30 * DAY_MS);
    await purgeExpiredProjects(server.context);
    expect(listProjectIds(server)).toEqual([other.project.id]);
  });

  test("removes the project's blobs", async () => {
    const { server } = await setUpDeletedProject();
    const { database, blobStore } = server.context;
    const { storageKey } = database.select().from(media).get();
    server.clock.advance(30 * DAY_MS);
    await purgeExpiredProjects(server.context);
    expect(existsSync(blobStore.getPath(storageKey))).toBe(false);
  });

  test('covers every table that references a project without a cascade', async () => {
    const { server } = await setUpProject();
    const referencingTables = server.context.database.$client
      .prepare(
        `select tables.name from sqlite_master tables, pragma_foreign_key_list(tables.name) keys
         where keys."table" = 'projects' and keys.on_delete != 'CASCADE'`,
      )
      .pluck()
      .all();
    expect(projectTables.map(getTableName)).toEqual(expect.arrayContaining(referencingTables));
  });
});
