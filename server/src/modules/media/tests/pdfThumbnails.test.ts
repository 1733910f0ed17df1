import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { BackgroundTasks } from '../../../jobs/backgroundTasks.js';
import { setUpProject } from '../../../testing/testProject.js';
import { runDecodingJob } from '../../images/decodingQueue.js';
import { createPattern, createPdf, getCornerColors } from '../../images/tests/fixtures.js';
import { thumbnailJob } from '../pdfThumbnails.js';

/** Uploads a PDF while the background slot is occupied. `finishRendering` releases the slot. */
async function setUpPendingPdf(pdfOptions = {}) {
  const fixture = await setUpProject();
  let releaseSlot;
  const release = new Promise(resolve => (releaseSlot = resolve));
  onTestFinished(() => releaseSlot());
  void runDecodingJob({ userId: 'other', priority: 'background', memoryBytes: 1 }, () => release);
  const file = await fixture.uploadFile(fixture.pro, {}, await createPdf(pdfOptions), 'Plan.pdf');
  function finishRendering() {
    releaseSlot();
    return fixture.server.context.backgroundTasks.waitUntilIdle();
  }
  const getThumbnail = (mediaId = file.id) => fixture.pro.get(`/media/${mediaId}/thumbnail`);
  return { ...fixture, file, finishRendering, getThumbnail };
}

test("a PDF's upload is answered before its thumbnail is rendered", async () => {
  const { pro, file, listItems, finishRendering } = await setUpPendingPdf();
  expect(file.hasThumbnail).toBe(false);
  await finishRendering();
  expect(await listItems(pro, 'media')).toMatchObject([{ hasThumbnail: true }]);
});

test('the thumbnail shows the first page', async () => {
  const { finishRendering, getThumbnail } = await setUpPendingPdf();
  await finishRendering();
  const { body } = await getThumbnail().expect(200);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1080, height: 540 });
  expect(await getCornerColors(body)).toEqual(Array(4).fill('red'));
});

test('a locked PDF has no thumbnail', async () => {
  const { finishRendering, getThumbnail } = await setUpPendingPdf({ userPassword: 'secret' });
  await finishRendering();
  await getThumbnail().expect(404);
});

test('a photo does not wait for pending PDFs', async () => {
  const { client, uploadFile } = await setUpPendingPdf();
  const photo = await uploadFile(client, {}, await createPattern().jpeg().toBuffer(), 'wall.jpg');
  expect(photo.hasThumbnail).toBe(true);
});

test('a version that is added meanwhile gets its own thumbnail', async () => {
  const { pro, file, finishRendering, getThumbnail } = await setUpPendingPdf();
  const portraitPdf = await createPdf({ size: [200, 400] });
  await pro.post(`/media/${file.id}/versions`).attach('file', portraitPdf, 'Plan.pdf').expect(201);
  await finishRendering();
  const { body } = await getThumbnail().expect(200);
  expect(await sharp(body).metadata()).toMatchObject({ width: 540, height: 1080 });
});

test.each(['copy', 'move'])('a %s that is made meanwhile gets a thumbnail', async mode => {
  const { pro, file, finishRendering, getThumbnail } = await setUpPendingPdf();
  const { body: project } = await pro
    .post('/projects', { name: 'Elm', timeZone: 'UTC' })
    .expect(201);
  const { body } = await pro.post(`/media/${file.id}/${mode}`, { targetProjectId: project.id });
  await finishRendering();
  await getThumbnail(body.id).expect(200);
});

test('a rendering that a shutdown interrupts resumes at the next start', async () => {
  const { server, finishRendering, getThumbnail } = await setUpPendingPdf();
  await server.context.backgroundTasks.stop();
  server.context.backgroundTasks = new BackgroundTasks(server.context.logger);
  thumbnailJob.run(server.context);
  await finishRendering();
  await getThumbnail().expect(200);
});
