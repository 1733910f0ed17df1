import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PDF_BYTES } from '../../../testing/testProject.js';
import { createPhotoBytes, DATES, setUpJob } from './setUpJob.js';

test("Confirm is stored under the contact's name and notifies the Pro once", async () => {
  const { contact, taskPath, submitForm, getTask, listInboxTexts } = await setUpJob();
  await submitForm(`${taskPath}/confirm`, DATES).expect(303);
  await submitForm(`${taskPath}/confirm`, DATES).expect(303);
  expect((await getTask()).confirmation).toMatchObject({
    answer: 'confirmed',
    answeredBy: contact.id,
  });
  expect(await listInboxTexts()).toEqual(['Sam Okafor confirmed the dates of Set backsplash tile']);
});

test("Can't make it keeps the note", async () => {
  const { taskPath, submitForm, getTask } = await setUpJob();
  await submitForm(`${taskPath}/decline`, { ...DATES, note: 'Sick.\r\nThursday?' }).expect(303);
  expect((await getTask()).confirmation).toMatchObject({
    answer: 'declined',
    note: 'Sick.\nThursday?',
  });
});

test('Confirm on a page from before a move confirms nothing, and shows the new dates', async () => {
  const { pro, task, taskPath, submitForm, getTask } = await setUpJob();
  await pro.patch(`/tasks/${task.id}`, { dueDate: '2027-03-12' }).expect(200);
  const { text } = await submitForm(`${taskPath}/confirm`, DATES).expect(409);
  expect(text).toContain('Fri, Mar 12');
  expect((await getTask()).confirmation).toBeNull();
});

test('a refused note is shown again', async () => {
  const { taskPath, submitForm } = await setUpJob();
  const note = 'x'.repeat(501);
  const { text } = await submitForm(`${taskPath}/decline`, { ...DATES, note }).expect(400);
  expect(text).toContain(`${note}</textarea>`);
});

test("a completion and its photos carry the contact's name", async () => {
  const { pro, contact, submitCompletion, getTask, listItems, listInboxTexts } = await setUpJob();
  await submitCompletion()
    .attach('photos', await createPhotoBytes(), 'first.jpg')
    .attach('photos', await createPhotoBytes('red'), 'second.jpg')
    .expect(303);
  expect(await getTask()).toMatchObject({ status: 'done', completedBy: contact.id });
  const uploaderIds = (await listItems(pro, 'media')).map(photo => photo.uploaderId);
  expect(uploaderIds).toEqual([contact.id, contact.id]);
  expect(await listInboxTexts()).toEqual(['Sam Okafor completed Set backsplash tile']);
});

test('a completion needs no photo', async () => {
  const { submitCompletion, getTask } = await setUpJob();
  await submitCompletion().expect(303);
  expect((await getTask()).status).toBe('done');
});

test('a repeated completion counts once, also after the task is reopened', async () => {
  const { pro, task, submitCompletion, getTask, listItems } = await setUpJob();
  const [submissionId, bytes] = [randomUUID(), await createPhotoBytes()];
  await submitCompletion(submissionId).attach('photos', bytes, 'done.jpg').expect(303);
  await pro.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
  await submitCompletion(submissionId).attach('photos', bytes, 'done.jpg').expect(303);
  expect((await getTask()).status).toBe('open');
  expect(await listItems(pro, 'media')).toHaveLength(1);
});

test('a file that is no photo is refused, and nothing is stored', async () => {
  const { pro, submitCompletion, getTask, listItems } = await setUpJob();
  const { text } = await submitCompletion()
    .field({ note: 'All sealed' })
    .attach('photos', await createPhotoBytes(), 'done.jpg')
    .attach('photos', PDF_BYTES, 'invoice.pdf')
    .expect(400);
  expect(text).toContain('All sealed</textarea>');
  expect((await getTask()).status).toBe('open');
  expect(await listItems(pro, 'media')).toEqual([]);
});

test('more than 10 photos are refused', async () => {
  const { submitCompletion } = await setUpJob();
  const bytes = await createPhotoBytes();
  const request = submitCompletion();
  for (let index = 0; index < 11; index++) request.attach('photos', bytes, 'done.jpg');
  expect((await request.expect(400)).text).toContain('Choose up to 10');
});

test("a contact's photos count towards the Pro's storage limit", async () => {
  const serverOptions = { environment: { STORAGE_LIMIT_MB: '1' } };
  const { pro, uploadFile, submitCompletion } = await setUpJob({ serverOptions });
  await uploadFile(pro, {}, Buffer.alloc(1024 * 1024 - 10, 'a'), 'notes.txt');
  await submitCompletion()
    .attach('photos', await createPhotoBytes(), 'done.jpg')
    .expect(403);
});
