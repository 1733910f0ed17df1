import { expect, test } from 'vitest';
import { createPhotoBytes, setUpJob } from './setUpJob.js';

async function setUpFix() {
  const job = await setUpJob();
  await job.pro.patch(`/tasks/${job.task.id}`, { type: 'punch' }).expect(200);
  await job
    .submitCompletion()
    .attach('photos', await createPhotoBytes(), 'after.jpg')
    .expect(303);
  return job;
}

test("a trade's fix is to check, and names the comment with its photo", async () => {
  const { pro, getTask, listItems } = await setUpFix();
  const [comment] = await listItems(pro, 'comments');
  expect(await getTask()).toMatchObject({ isToCheck: true, fixCommentId: comment.id });
});

test('the page says why a fix came back', async () => {
  const { pro, task, readPage } = await setUpFix();
  await pro.post(`/tasks/${task.id}/reviews`, { result: 'sent_back', note: 'Hazy' }).expect(201);
  expect(await readPage()).toContain('Sent back: Hazy');
});

test('a note from the form of a team-only task is refused once the client can read the task', async () => {
  const { pro, client, task, taskPath, readPage, submitCompletion, listItems } = await setUpJob();
  await pro.patch(`/tasks/${task.id}`, { visibility: 'team' }).expect(200);
  expect(await readPage(`${taskPath}/completion`)).toContain('name="visibility" value="team"');
  await pro.patch(`/tasks/${task.id}`, { visibility: 'everyone' }).expect(200);
  const { text } = await submitCompletion().field({ visibility: 'team', note: 'Rot' }).expect(409);
  expect(text).toContain('The homeowner can see your photos and note too.');
  expect(await listItems(client, 'comments')).toEqual([]);
});
