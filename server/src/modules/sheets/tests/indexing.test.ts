import { pino } from 'pino';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { sheets } from '../../../database/tables/sheets.js';
import { BackgroundTasks } from '../../../jobs/backgroundTasks.js';
import { limits } from '../../../limits.js';
import { downloadBytes } from '../../../testing/documents.js';
import { createPdf, createPlanPdf, LETTER_SIZE } from '../../../testing/plans.js';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import { uploadVersion } from '../../media/tests/support.js';
import { indexingJob } from '../indexing/indexer.js';

vi.setConfig({ testTimeout: 120_000 });

const floorPlan = { number: 'A-101', title: 'Floor plan' };
const elevations = { number: 'A-201', title: 'Elevations', wallX: 500 };

async function setUpPdf(bytes) {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.pro, {}, await bytes);
  async function waitForSheets() {
    await fixture.server.context.backgroundTasks.waitUntilIdle();
    return (await fixture.pro.get(`/media/${file.id}/sheets`).expect(200)).body;
  }
  const getSyncedSheetSet = async () => (await fixture.listItems(fixture.pro, 'media'))[0].sheetSet;
  return { ...fixture, file, waitForSheets, getSyncedSheetSet };
}

describe('a PDF is a plan set', () => {
  test('when its title blocks carry numbers', async () => {
    const { waitForSheets, getSyncedSheetSet } = await setUpPdf(
      createPlanPdf([floorPlan, {}], { size: LETTER_SIZE }),
    );
    const sheetSet = await waitForSheets();
    expect(sheetSet).toMatchObject({
      status: 'ready',
      items: [
        { pageNumber: 1, number: 'A-101', title: 'Floor plan', change: null },
        { pageNumber: 2, number: null, title: null, change: null },
      ],
    });
    expect(await getSyncedSheetSet()).toEqual(sheetSet);
  });

  test('when its pages are 11 × 17 inches', async () => {
    const { pro, file, waitForSheets } = await setUpPdf(createPlanPdf([{}]));
    const [sheet] = (await waitForSheets()).items;
    const image = await downloadBytes(pro.get(`/media/${file.id}/sheets/${sheet.id}/image`));
    expect(await sharp(image).metadata()).toMatchObject({
      format: 'webp',
      width: 4096,
      height: sheet.height,
    });
  });

  test('when someone chooses so, and not before', async () => {
    const { pro, file, waitForSheets, getSyncedSheetSet } = await setUpPdf(
      createPlanPdf([{}], { size: LETTER_SIZE }),
    );
    expect(await waitForSheets()).toMatchObject({ status: 'ready', items: [] });
    expect(await getSyncedSheetSet()).toBeNull();
    const { body } = await pro.patch(`/media/${file.id}`, { isPlan: true }).expect(200);
    expect(body.sheetSet.status).toBe('pending');
    expect((await waitForSheets()).items).toHaveLength(1);
  });
});

test.each([
  ['locked', () => createPlanPdf([floorPlan], { userPassword: 'secret' })],
  ['damaged', () => PDF_BYTES],
  ['too_many_pages', () => createPdf(Array(limits.sheetCount + 1).fill(() => undefined))],
])('a PDF without sheets is kept, and gives the reason "%s"', async (failure, createBytes) => {
  const { pro, file, waitForSheets } = await setUpPdf(createBytes());
  expect(await waitForSheets()).toMatchObject({ status: 'failed', failure, items: [] });
  await pro.get(`/media/${file.id}/content`).expect(200);
});

test('the work continues after a restart', async () => {
  const { server, waitForSheets } = await setUpPdf(createPlanPdf([floorPlan, elevations]));
  const { context } = server;
  await vi.waitUntil(() => context.database.select().from(sheets).get(), { timeout: 60_000 });
  await context.backgroundTasks.stop();
  expect((await waitForSheets()).status).toBe('pending');

  context.backgroundTasks = new BackgroundTasks(pino({ level: 'silent' }));
  await indexingJob.run(context);
  expect((await waitForSheets()).items.map(sheet => sheet.number)).toEqual(['A-101', 'A-201']);
});

describe('a new version', () => {
  test('keeps the ids of reordered sheets and marks what changed, apart from dates', async () => {
    const { pro, file, waitForSheets } = await setUpPdf(createPlanPdf([floorPlan, elevations]));
    const [first, second] = (await waitForSheets()).items;
    const revision = [
      { number: 'G-001', title: 'Cover' },
      { ...elevations, date: '11/24/2027' },
      { ...floorPlan, notes: 'Verify in field.' },
    ];
    await uploadVersion(pro, file, await createPlanPdf(revision)).expect(201);
    expect((await waitForSheets()).items).toMatchObject([
      { number: 'G-001', change: 'new' },
      { id: second.id, change: 'same' },
      { id: first.id, change: 'changed' },
    ]);
  });

  test('that arrives before the first has sheets still builds on it', async () => {
    const { pro, file, waitForSheets } = await setUpPdf(createPlanPdf([floorPlan]));
    await uploadVersion(pro, file, await createPlanPdf([elevations])).expect(201);
    expect(await waitForSheets()).toMatchObject({
      items: [{ number: 'A-201', versionNumber: 2, change: 'new' }],
      earlierItems: [{ number: 'A-101', versionNumber: 1 }],
    });
  });

  test("keeps the corrected name of a scan's page", async () => {
    const { pro, file, waitForSheets } = await setUpPdf(createPlanPdf([{}]));
    const [sheet] = (await waitForSheets()).items;
    await pro.patch(`/media/${file.id}/sheets/${sheet.id}`, floorPlan).expect(200);
    await uploadVersion(pro, file, await createPlanPdf([{ wallX: 600 }, {}])).expect(201);
    expect((await waitForSheets()).items).toMatchObject([
      { number: null },
      { ...floorPlan, id: sheet.id },
    ]);
  });
});
