import { pino } from 'pino';
import { expect, test } from 'vitest';
import { addPlan } from '../../../testing/plans.js';
import { createPhotoBytes, DATES, setUpJob } from './setUpJob.js';

test("the page shows the address, the Pro's phone and the task's dates and notes", async () => {
  const { pro, projectPath, task, readPage } = await setUpJob();
  await pro.patch(projectPath, { siteLabel: '418 Oak Street' }).expect(200);
  await pro.patch('/me', { phone: '(555) 010-0100 ext. 2' }).expect(200);
  await pro.patch(`/tasks/${task.id}`, { notes: 'Start at the window' }).expect(200);
  const page = await readPage();
  for (const text of [
    '418 Oak Street',
    '"tel:5550100100"',
    'Mon, Mar 8 – Wed, Mar 10',
    'Start at the window',
  ])
    expect(page).toContain(text);
});

test('a moved task shows its earlier dates', async () => {
  const { pro, task, readPage } = await setUpJob();
  await pro.patch(`/tasks/${task.id}`, { startDate: '2027-03-15', dueDate: '2027-03-17' });
  expect(await readPage()).toContain('<b>Mon, Mar 15 – Wed, Mar 17</b> <s>Mar 8 – 10</s>');
});

test("users' text stays text", async () => {
  const text = '"><script>alert(1)</script>';
  const { assignTask, readPage } = await setUpJob({ contactFields: { trade: text } });
  await assignTask({ title: text, notes: text });
  expect(await readPage()).not.toContain('<script');
});

test('a shared file is listed and downloads in its current version', async () => {
  const { pro, uploadFile, browser, jobPath, readPage } = await setUpJob();
  const file = await uploadFile(pro, { visibility: 'team' }, Buffer.from('First'), 'spec.txt');
  await pro.patch(`/media/${file.id}`, { isSharedWithTrades: true }).expect(200);
  const upload = pro.request('post', `/media/${file.id}/versions`);
  await upload.attach('file', Buffer.from('Second'), 'spec.txt').expect(201);
  expect(await readPage()).toContain('<b>spec.txt</b><small>Version 2');
  expect((await browser.get(`${jobPath}/files/${file.id}`)).text).toBe('Second');
});

test("a task's photo and pin are served", async () => {
  const fixture = await setUpJob();
  const { pro, uploadFile, assignTask, browser, readPage } = fixture;
  const photo = await uploadFile(pro, { isAttachment: 'true' }, await createPhotoBytes(), 'a.jpg');
  await assignTask({ mediaIds: [photo.id], pin: (await addPlan(fixture, pro)).pin });
  const sources = [...(await readPage()).matchAll(/<img src="([^"]+)"/g)].map(match => match[1]);
  expect(sources).toHaveLength(2);
  for (const source of sources)
    await browser.get(source).expect(200).expect('Content-Type', 'image/jpeg');
});

test('the calendar holds the dates', async () => {
  const { jobPath, readPage } = await setUpJob();
  expect(await readPage(`${jobPath}/calendar.ics`)).toContain('DTSTART;VALUE=DATE:20270308');
});

test('every page of a long list is under 30 KB, and together they hold every task', async () => {
  const { pro, uploadFile, assignTask, jobPath, readPage } = await setUpJob();
  for (let index = 0; index < 12; index++) {
    const file = await uploadFile(pro, {}, Buffer.from('Spec'), `${'Long name '.repeat(8)}.txt`);
    await pro.patch(`/media/${file.id}`, { isSharedWithTrades: true }).expect(200);
    await assignTask({ title: 'Done '.repeat(24), status: 'done' });
  }
  for (let index = 0; index < 39; index++)
    await assignTask({ ...DATES, notes: 'Note '.repeat(60) });
  let cardCount = 0;
  for (let path = jobPath; path;) {
    const page = await readPage(path);
    expect(Buffer.byteLength(page)).toBeLessThan(30_000);
    cardCount += page.match(/<article/g).length;
    path = page.match(/href="([^"]+)">Later work/)?.[1];
  }
  expect(cardCount).toBe(40);
});

test('the page sends no referrer and is not cached', async () => {
  const { browser, jobPath } = await setUpJob();
  expect((await browser.get(jobPath)).headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test('neither the database nor the log holds the token', async () => {
  const lines = [];
  const logger = pino({ level: 'trace' }, { write: line => lines.push(line) });
  const { server, browser, jobPath, taskPath, submitForm } = await setUpJob({
    serverOptions: { logger },
  });
  await browser.get(jobPath).expect(200);
  await browser.get(`${jobPath}/unknown`).expect(404);
  await submitForm(`${taskPath}/confirm`, DATES).expect(303);
  const token = jobPath.split('/').at(-1);
  expect(lines.join()).toContain('GET /job/:token');
  expect(lines.join()).not.toContain(token);
  expect(server.context.database.$client.serialize().includes(token)).toBe(false);
});
