import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes, readContent } from './support.js';

async function createDatedPhoto(tags, format = 'jpeg') {
  return sharp(await createPhotoBytes())
    .withExif({ IFD2: tags, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 30/1' } })
    .toFormat(format)
    .toBuffer();
}

async function uploadPhoto(tags, fields = {}, format = 'jpeg') {
  const fixture = await setUpProject();
  const { pro, project, uploadFile } = fixture;
  await pro.patch(`/projects/${project.id}`, { timeZone: 'America/Denver' }).expect(200);
  const bytes = await createDatedPhoto(tags, format);
  return { ...fixture, photo: await uploadFile(pro, fields, bytes, `wall.${format}`) };
}

const SEPTEMBER_TAGS = { DateTimeOriginal: '2025:09:14 10:30:00', OffsetTimeOriginal: '+02:00' };
const SEPTEMBER_INSTANT = '2025-09-14T08:30:00.000Z';

test.each(['jpeg', 'png', 'webp'])('a %s keeps its EXIF capture time as takenAt', async format => {
  const { photo } = await uploadPhoto(SEPTEMBER_TAGS, {}, format);
  expect(photo.takenAt).toBe(SEPTEMBER_INSTANT);
});

test('the stored photo has no metadata', async () => {
  const { pro, photo } = await uploadPhoto(SEPTEMBER_TAGS);
  expect((await sharp(await readContent(pro, photo)).metadata()).exif).toBeUndefined();
});

test.each([
  ['EXIF', { DateTimeOriginal: '2025:09:14 10:30:00' }, {}],
  ['the field', {}, { takenAt: '2025-09-14T10:30:00' }],
])("a time without an offset in %s is in the project's zone", async (_source, tags, fields) => {
  const { photo } = await uploadPhoto(tags, fields);
  expect(photo.takenAt).toBe('2025-09-14T16:30:00.000Z');
});

test('the takenAt field precedes EXIF', async () => {
  const { photo } = await uploadPhoto(SEPTEMBER_TAGS, { takenAt: '2024-05-01T12:00:00Z' });
  expect(photo.takenAt).toBe('2024-05-01T12:00:00.000Z');
});

test.each([
  ['missing', {}],
  ['zeroed', { DateTimeOriginal: '0000:00:00 00:00:00' }],
  ['unset', { DateTimeOriginal: '2000:01:01 00:04:12' }],
  ['future', { DateTimeOriginal: '2099:01:01 08:00:00' }],
])('a %s capture time falls back to the upload', async (_name, tags) => {
  const { photo } = await uploadPhoto(tags);
  expect(photo.takenAt).toBe(photo.createdAt);
});

test.each(['copy', 'move'])('a %s keeps takenAt and the caption', async mode => {
  const { pro, photo } = await uploadPhoto(SEPTEMBER_TAGS, { caption: 'Vent stack' });
  const target = await pro.post('/projects', { name: 'Garage', timeZone: 'UTC' }).expect(201);
  const { body } = await pro.post(`/media/${photo.id}/${mode}`, {
    targetProjectId: target.body.id,
  });
  expect(body).toMatchObject({ takenAt: SEPTEMBER_INSTANT, caption: 'Vent stack' });
});
