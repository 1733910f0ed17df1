import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import { listStoredFiles } from '../../media/tests/support.js';
import { createPhotoBytes, getAvatarPath, uploadAvatar } from './testAvatar.js';

test('a new name appears in the member list', async () => {
  const { pro, team, listItems } = await setUpProject();
  await team.patch('/me', { name: ' Marco O. ' }).expect(200);
  const members = await listItems(pro, 'members');
  expect(members.find(member => member.userId === team.id).name).toBe('Marco O.');
});

test("a name change is announced to the project's members", async () => {
  const { client, team, project } = await setUpProject();
  const { events } = await client.connectSocket();
  await team.patch('/me', { name: 'Marco O.' });
  await vi.waitFor(() =>
    expect(events).toMatchObject([{ name: 'project:changed', payload: { projectId: project.id } }]),
  );
});

test('an empty name is refused', async () => {
  const { pro } = await setUpProject();
  expect((await pro.patch('/me', { name: '  ' })).body.error.field).toBe('name');
});

test('PATCH /me ignores other fields', async () => {
  const { pro } = await setUpProject();
  const response = await pro.patch('/me', { email: 'other@example.com', avatarKey: 'key' });
  expect(response.body).toMatchObject({ email: pro.email, avatarUrl: null });
});

test('a member of a shared project gets the avatar as a square', async () => {
  const { pro, client } = await setUpProject();
  const { body: user } = await uploadAvatar(pro, await createPhotoBytes());
  const { width, height } = await sharp((await client.get(user.avatarUrl)).body).metadata();
  expect(width / height).toBe(1);
});

test('a user without a shared project gets 404 for the avatar', async () => {
  const { pro, nonMember } = await setUpProject();
  const { body: user } = await uploadAvatar(pro, await createPhotoBytes());
  expect((await nonMember.get(user.avatarUrl)).status).toBe(404);
});

test("the avatar route does not serve another user's blob", async () => {
  const { pro, nonMember } = await setUpProject();
  const { body: user } = await uploadAvatar(pro, await createPhotoBytes());
  const response = await nonMember.get(user.avatarUrl.replace(pro.id, nonMember.id));
  expect(response.status).toBe(404);
});

test('a replaced avatar is removed from disk', async () => {
  const { pro } = await setUpProject();
  await uploadAvatar(pro, await createPhotoBytes());
  const firstPath = getAvatarPath(pro);
  await uploadAvatar(pro, await createPhotoBytes());
  await vi.waitFor(() => expect(existsSync(firstPath)).toBe(false));
});

test('a removed avatar answers 404', async () => {
  const { pro } = await setUpProject();
  const { body: user } = await uploadAvatar(pro, await createPhotoBytes());
  await pro.delete('/me/avatar').expect(200);
  expect((await pro.get(user.avatarUrl)).status).toBe(404);
});

test('a file that is not an image is refused and the avatar stays', async () => {
  const { pro } = await setUpProject();
  const { body: user } = await uploadAvatar(pro, await createPhotoBytes());
  const response = await uploadAvatar(pro, PDF_BYTES);
  expect(response.clientError).toBe(true);
  expect((await pro.get('/me')).body.avatarUrl).toBe(user.avatarUrl);
});

test('an avatar that cannot be stored leaves no temporary file', async () => {
  const { server, pro } = await setUpProject();
  vi.spyOn(server.context.blobStore, 'store').mockRejectedValue(
    Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }),
  );
  await uploadAvatar(pro, await createPhotoBytes()).expect(507);
  expect(listStoredFiles(server)).toEqual([]);
});
