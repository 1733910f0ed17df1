import { expect, test, vi } from 'vitest';
import { createTestProject, PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import {
  createPdfBytes,
  createPhotoBytes,
  listStoredFiles,
  lockPhoto,
  readContent,
  uploadVersion,
} from './support.js';

async function setUpTwoProjects() {
  const fixture = await setUpProject();
  const target = await createTestProject(fixture.pro, {
    name: 'Harbor Lane',
    rooms: ['Garage', 'KITCHEN'],
    categories: ['Permits'],
  });
  const transfer = (user, mode, file, body = {}) =>
    user.post(`/media/${file.id}/${mode}`, { targetProjectId: target.project.id, ...body });
  return { ...fixture, target, transfer };
}

test('a copy stays readable after its original is deleted', async () => {
  const { pro, uploadFile, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro);
  const { body: copy } = await transfer(pro, 'copy', file).expect(201);
  await pro.delete(`/media/${file.id}`).expect(204);
  expect(await readContent(pro, copy)).toEqual(PDF_BYTES);
});

async function moveAsTeamMember() {
  const fixture = await setUpTwoProjects();
  const { pro, team, target, uploadFile, createPost, transfer, listItems } = fixture;
  target.addMember(team, 'pro');
  const file = await uploadFile(team, { isAttachment: 'true' });
  await createPost(team, { mediaIds: [file.id] });
  await uploadVersion(team, file, createPdfBytes('second')).expect(201);
  await transfer(team, 'move', file).expect(200);
  const [copy] = await listItems(pro, 'trash');
  await pro.post(`/media/${copy.id}/restore`).expect(200);
  return { ...fixture, file, copy };
}

test('a Pro restores, with its history, the file that a team member moved away', async () => {
  const { pro, copy } = await moveAsTeamMember();
  expect(await readContent(pro, copy)).toEqual(createPdfBytes('second'));
  expect(await readContent(pro, copy, { version: 1 })).toEqual(PDF_BYTES);
});

test('the restored copy of a moved attachment is on its post', async () => {
  const { pro, copy, listItems } = await moveAsTeamMember();
  expect((await listItems(pro, 'posts'))[0].mediaIds).toContain(copy.id);
});

test("a Pro's move leaves nothing in Recently deleted", async () => {
  const { pro, uploadFile, transfer, listItems } = await setUpTwoProjects();
  await transfer(pro, 'move', await uploadFile(pro)).expect(200);
  expect(await listItems(pro, 'trash')).toEqual([]);
});

test('the target project can name the uploader of a moved file', async () => {
  const { pro, team, target, uploadFile, transfer } = await setUpTwoProjects();
  await transfer(pro, 'move', await uploadFile(team)).expect(200);
  const { formerMembers } = (await pro.get(`${target.projectPath}/members`)).body;
  expect(formerMembers).toMatchObject([{ userId: team.id, name: 'Marco Ortiz' }]);
});

test("a team member cannot move their file once it holds a Pro's version", async () => {
  const { pro, team, target, uploadFile, transfer } = await setUpTwoProjects();
  target.addMember(team, 'pro');
  const file = await uploadFile(team);
  await uploadVersion(pro, file, createPdfBytes('stamped')).expect(201);
  expect((await transfer(team, 'move', file)).body.error.code).toBe('history_restricted');
});

test('a client cannot move a file whose history holds a version from the team', async () => {
  const { pro, client, target, uploadFile, transfer } = await setUpTwoProjects();
  target.addMember(client, 'pro');
  const file = await uploadFile(client);
  await uploadVersion(pro, file, createPdfBytes('with costs')).expect(201);
  await uploadVersion(pro, file, createPdfBytes('without costs')).expect(201);
  expect((await transfer(client, 'move', file)).body.error.code).toBe('history_restricted');
});

test('a copy takes only the current version', async () => {
  const { pro, uploadFile, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro);
  await uploadVersion(pro, file, createPdfBytes('second')).expect(201);
  const { body: copy } = await transfer(pro, 'copy', file).expect(201);
  expect(copy.versionNumber).toBe(1);
  expect(await readContent(pro, copy)).toEqual(createPdfBytes('second'));
});

test("a copy takes the target's label of the same name, or none", async () => {
  const { pro, uploadFile, labelIds, target, transfer } = await setUpTwoProjects();
  const { body: copy } = await transfer(pro, 'copy', await uploadFile(pro, labelIds)).expect(201);
  expect(copy).toMatchObject({ roomId: target.project.rooms[1].id, categoryId: null });
});

test('a move replaces the blob and leaves the source project', async () => {
  const { server, pro, team, uploadFile, listItems, target, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro);
  const [originalBlob] = listStoredFiles(server);
  await transfer(pro, 'move', file).expect(200);
  expect(listStoredFiles(server)).toEqual([expect.not.stringContaining(originalBlob)]);
  expect(await listItems(team, 'media')).toEqual([]);
  expect(await target.listItems(pro, 'media')).toMatchObject([{ id: file.id }]);
});

test('a moved document keeps its history', async () => {
  const { pro, uploadFile, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro);
  await uploadVersion(pro, file, createPdfBytes('second')).expect(201);
  await transfer(pro, 'move', file).expect(200);
  expect(await readContent(pro, file, { version: 1 })).toEqual(PDF_BYTES);
});

test('a moved attachment stays when its former post is deleted', async () => {
  const { pro, uploadFile, createPost, target, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  const post = await createPost(pro, { mediaIds: [file.id] });
  await transfer(pro, 'move', file).expect(200);
  await pro.delete(`/posts/${post.id}`).expect(204);
  expect(await target.listItems(pro, 'media')).toMatchObject([{ isAttachment: false }]);
});

test.each(['copy', 'move'])('a %s keeps a team-only file team-only by default', async mode => {
  const { pro, uploadFile, transfer } = await setUpTwoProjects();
  const { body } = await transfer(pro, mode, await uploadFile(pro, { visibility: 'team' }));
  expect(body.visibility).toBe('team');
});

test.each(['copy', 'move'])(
  'a %s of an unclaimed attachment is team-only by default',
  async mode => {
    const { pro, uploadFile, transfer } = await setUpTwoProjects();
    const { body } = await transfer(pro, mode, await uploadFile(pro, { isAttachment: 'true' }));
    expect(body.visibility).toBe('team');
  },
);

test('an uploader who is a member of both projects can move the file', async () => {
  const { team, uploadFile, target, transfer } = await setUpTwoProjects();
  target.addMember(team, 'team');
  await transfer(team, 'move', await uploadFile(team)).expect(200);
});

test("a Pro of the target alone cannot copy another's file", async () => {
  const { pro, team, uploadFile, target, transfer } = await setUpTwoProjects();
  target.addMember(team, 'pro');
  await transfer(team, 'copy', await uploadFile(pro)).expect(403);
});

test("a Pro of the source alone cannot copy another's file", async () => {
  const { pro, nonMember, addMember, uploadFile, target, transfer } = await setUpTwoProjects();
  addMember(nonMember, 'pro');
  target.addMember(nonMember, 'team');
  await transfer(nonMember, 'copy', await uploadFile(pro)).expect(403);
});

test('a target that the caller is not in answers 404', async () => {
  const { team, uploadFile, transfer } = await setUpTwoProjects();
  await transfer(team, 'copy', await uploadFile(team)).expect(404);
});

test('a team-only file is not widened for an uploader who is a client in the target', async () => {
  const { team, uploadFile, target, transfer } = await setUpTwoProjects();
  target.addMember(team, 'client');
  await transfer(team, 'copy', await uploadFile(team, { visibility: 'team' })).expect(403);
});

test("a decision's photo can be copied and not moved", async () => {
  const fixture = await setUpTwoProjects();
  const { pro, uploadFile, transfer } = fixture;
  const photo = await uploadFile(pro, {}, await createPhotoBytes(), 'tile.jpg');
  await lockPhoto(fixture, photo);
  await transfer(pro, 'copy', photo).expect(201);
  await transfer(pro, 'move', photo).expect(409);
});

test('a committed move succeeds when the removal of the source blob fails', async () => {
  const { server, pro, uploadFile, transfer } = await setUpTwoProjects();
  const file = await uploadFile(pro);
  vi.spyOn(server.context.blobStore, 'remove').mockRejectedValue(new Error('Input/output error'));
  expect((await transfer(pro, 'move', file)).status).toBe(200);
});
