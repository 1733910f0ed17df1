import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createPdfBytes, readContent, uploadVersion } from './support.js';

async function setUpDocument(fields = {}) {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.team, fields);
  const sendVersion = (user, base) =>
    uploadVersion(user, file, createPdfBytes('late')).field('base', JSON.stringify(base));
  return { ...fixture, file, sendVersion };
}

test('a version based on the current one names its author', async () => {
  const { pro, sendVersion } = await setUpDocument();
  const { body } = await sendVersion(pro, { versionNumber: 1 }).expect(201);
  expect(body).toMatchObject({ versionNumber: 2, revisedBy: pro.id, hasOthersVersions: true });
});

test('a late version does not replace one that its author never saw', async () => {
  const { pro, team, file, sendVersion } = await setUpDocument();
  await uploadVersion(pro, file, createPdfBytes('current')).expect(201);
  const { body } = await sendVersion(team, { versionNumber: 1 }).expect(409);
  expect(body.error).toMatchObject({
    code: 'version_changed',
    userMessage: expect.stringContaining('Dana Reyes added version 2'),
  });
  expect(await readContent(team, file)).toEqual(createPdfBytes('current'));
});

test('a version for the team is refused once clients can read the document', async () => {
  const { pro, team, file, sendVersion } = await setUpDocument({ visibility: 'team' });
  await pro.patch(`/media/${file.id}`, { visibility: 'everyone' }).expect(200);
  const { body } = await sendVersion(team, { visibility: 'team' }).expect(409);
  expect(body.error.code).toBe('audience_widened');
});

test('a name for the team is refused once clients can read the document', async () => {
  const { team, file } = await setUpDocument();
  const edit = { fileName: 'Margin 40%', base: { visibility: 'team' } };
  const { body } = await team.patch(`/media/${file.id}`, edit).expect(409);
  expect(body.error.code).toBe('audience_widened');
});

test('a base that is not JSON is refused', async () => {
  const { team, file } = await setUpDocument();
  await uploadVersion(team, file, createPdfBytes('late')).field('base', '{').expect(400);
});

test("only a Pro deletes a document that holds someone else's version", async () => {
  const { pro, team, file, sendVersion } = await setUpDocument();
  await sendVersion(pro, {}).expect(201);
  await sendVersion(team, {}).expect(201);
  await team.delete(`/media/${file.id}`).expect(409);
  await pro.delete(`/media/${file.id}`).expect(204);
});

test("only a Pro widens a team-only document that holds a Pro's version", async () => {
  const { pro, team, file, sendVersion } = await setUpDocument({ visibility: 'team' });
  await sendVersion(pro, {}).expect(201);
  await team.patch(`/media/${file.id}`, { visibility: 'everyone' }).expect(403);
});
