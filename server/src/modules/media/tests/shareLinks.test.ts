import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../context.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';
import { createLink } from './support.js';

async function setUpLink(fileFields = {}) {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.pro, fileFields, Buffer.from('Gate 4417'), 'a.txt');
  return { ...fixture, file, openLink: await createLink(fixture.team, file) };
}

test('a link serves the file without a sign-in for an hour', async () => {
  const { server, openLink } = await setUpLink();
  server.clock.advance(59 * MINUTE_MS);
  await openLink().expect(200, 'Gate 4417');
});

test('after an hour a link shows a page that says so', async () => {
  const { server, openLink } = await setUpLink();
  server.clock.advance(60 * MINUTE_MS);
  expect((await openLink().expect(404)).text).toContain('This link has expired');
});

test('deleting a file ends its links, even if it is restored', async () => {
  const { pro, file, openLink } = await setUpLink();
  await pro.delete(`/media/${file.id}`).expect(204);
  await pro.post(`/media/${file.id}/restore`).expect(200);
  await openLink().expect(404);
});

test('moving a file ends its links', async () => {
  const { pro, team, file, openLink } = await setUpLink();
  const target = await createTestProject(pro);
  target.addMember(team, 'team');
  await pro.post(`/media/${file.id}/move`, { targetProjectId: target.project.id }).expect(200);
  await openLink().expect(404);
});

test('making a file team-only ends its links', async () => {
  const { pro, file, openLink } = await setUpLink();
  await pro.patch(`/media/${file.id}`, { visibility: 'team' }).expect(200);
  await openLink().expect(404);
});

test("removing a link's creator ends it", async () => {
  const { pro, team, projectPath, openLink } = await setUpLink();
  await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
  await openLink().expect(404);
});

test('a link to a team-only file ends when its creator becomes a client', async () => {
  const { pro, team, projectPath, openLink } = await setUpLink({ visibility: 'team' });
  await pro.patch(`${projectPath}/members/${team.id}`, { role: 'client' }).expect(200);
  await openLink().expect(404);
});

test('a client cannot share a team-only file', async () => {
  const { client, file } = await setUpLink({ visibility: 'team' });
  await client.post(`/media/${file.id}/share`).expect(404);
});
