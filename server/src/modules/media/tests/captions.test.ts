import { expect, test } from 'vitest';
import { limits } from '../../../limits.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes } from './support.js';

async function setUpPhoto(fields = {}) {
  const fixture = await setUpProject();
  const photo = await fixture.uploadFile(fixture.pro, fields, await createPhotoBytes(), 'wall.jpg');
  return { ...fixture, photo, path: `/media/${photo.id}` };
}

test.each([
  [' Shut-off behind the tile ', 'Shut-off behind the tile'],
  ['', null],
  [null, null],
])('the caption %j is stored as %j', async (caption, expected) => {
  const { pro, path } = await setUpPhoto({ caption: 'Vent stack' });
  expect((await pro.patch(path, { caption })).body.caption).toBe(expected);
});

test('an edit of another field keeps the caption', async () => {
  const { pro, path } = await setUpPhoto({ caption: 'Vent stack' });
  expect((await pro.patch(path, { fileName: 'Stack' })).body.caption).toBe('Vent stack');
});

test('a caption over the limit is refused', async () => {
  const { pro, path } = await setUpPhoto();
  await pro.patch(path, { caption: 'x'.repeat(limits.captionLength + 1) }).expect(400);
});

test('a caption that was written for the team is refused once everyone sees the photo', async () => {
  const { pro, path } = await setUpPhoto();
  await pro.patch(path, { caption: 'Our mistake', base: { visibility: 'team' } }).expect(409);
});

test.each([
  [['Our mistake'], 200],
  [[], 409],
])('showing a captioned photo to everyone after seeing %j answers %i', async (texts, status) => {
  const { pro, path, photo } = await setUpPhoto({ visibility: 'team', caption: 'Our mistake' });
  const revealed = { texts, comments: [], files: [photo] };
  await pro.patch(path, { visibility: 'everyone', base: { revealed } }).expect(status);
});
