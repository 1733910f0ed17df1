import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { pdfIndexes, sheets } from '../database/tables/sheets.js';
import { runWrite } from '../database/write.js';
import { writeTemporaryFile } from '../modules/images/temporaryFiles.js';
import { publishSheetSet } from '../modules/sheets/sheetSets.js';
import { findRow } from '../modules/sync/rows.js';

export const TABLOID_SIZE = [1224, 792];
export const LETTER_SIZE = [792, 612];

/** Creates a PDF with one page for each function, which draws on it. */
export function createPdf(drawPages, options = {}) {
  const document = new PdfDocument({
    size: TABLOID_SIZE,
    margin: 0,
    autoFirstPage: false,
    ...options,
  });
  for (const drawPage of drawPages) drawPage(document.addPage());
  document.end();
  return buffer(document);
}

/** Returns a function that draws a wall at `wallX`, some notes and a title block. */
export function createSheetDrawer({
  number = '',
  title = '',
  wallX = 200,
  notes = 'Verify in field',
  date = '3/1/2027',
}) {
  return page => {
    const { width, height } = page.page;
    const drawText = (text, size, x, y) =>
      page.fontSize(size).text(text, x, y, { lineBreak: false });
    page.lineWidth(6).rect(wallX, 150, 160, 300).stroke();
    [notes, 'General notes', 'Do not measure drawings'].forEach((line, index) =>
      drawText(line, 8, 40, 40 + index * 20),
    );
    drawText(date, 8, width - 150, height - 130);
    drawText(title, 14, width - 150, height - 100);
    drawText(number, 28, width - 150, height - 60);
  };
}

export function createPlanPdf(sheetFields, options) {
  return createPdf(sheetFields.map(createSheetDrawer), options);
}

/** Stores blank sheets as the current version of a document, which takes far less time than rendering. */
export async function insertSheets({ context }, file, sheetFields) {
  const create = { width: 300, height: 200, channels: 3, background: 'white' };
  const image = await sharp({ create }).webp().toBuffer();
  const storeImage = async () => context.blobStore.store(await writeTemporaryFile(context, image));
  const key = { mediaId: file.id, versionNumber: findRow(context, 'media', file.id).versionNumber };
  const rows = [];
  for (const [index, fields] of sheetFields.entries()) {
    const images = {
      imageKey: await storeImage(),
      thumbnailKey: await storeImage(),
      width: 300,
      height: 200,
    };
    rows.push({
      ...key,
      ...images,
      id: randomUUID(),
      pageNumber: index + 1,
      dateRegions: [],
      ...fields,
    });
  }
  return runWrite(context, null, write => {
    const state = { status: 'ready', isPlanDetected: true, queuedAt: write.now };
    write.database
      .insert(pdfIndexes)
      .values({ ...key, ...state })
      .run();
    write.database.insert(sheets).values(rows).run();
    return publishSheetSet(write, findRow(write, 'media', file.id)).sheetSet;
  });
}

/** Adds a plan with the sheet "A-101 · Floor plan", and returns it with a `pin` on that sheet. */
export async function addPlan({ server, uploadFile }, owner, fields = {}) {
  const file = await uploadFile(owner, fields, Buffer.from('Plan'), 'Plan set.txt');
  const sheetSet = await insertSheets(server, file, [{ number: 'A-101', title: 'Floor plan' }]);
  const [sheet] = sheetSet.items;
  return {
    ...file,
    sheetSet,
    sheet,
    pin: { mediaId: file.id, sheetId: sheet.id, x: 0.25, y: 0.5 },
  };
}

/** Gives a plan of `addPlan` a new version with the given sheets. */
export async function revisePlan({ server, pro }, plan, sheetFields) {
  await pro
    .request('post', `/media/${plan.id}/versions`)
    .attach('file', Buffer.from('Revision'), 'Revision.txt')
    .expect(201);
  return insertSheets(server, plan, sheetFields);
}
