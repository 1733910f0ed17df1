import { buffer as readStream } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { requireServerPackage } from './files';

const SHEETS_TIMEOUT_MS = 90_000;

/** Creates an 11 × 17 inch set with one page for each `[number, title]`. */
export async function createPlanSet(name, sheets) {
  const PdfDocument = requireServerPackage('pdfkit');
  const document = new PdfDocument({ size: [1224, 792], margin: 0, autoFirstPage: false });
  for (const [number, title] of sheets) {
    document.addPage().lineWidth(6).rect(200, 150, 600, 400).stroke();
    ['Verify in field', 'Blocking at cabinets', `Notes for the ${title}`].forEach((note, index) =>
      document.fontSize(8).text(note, 40, 40 + index * 20),
    );
    document.fontSize(14).text(title, 1074, 692).fontSize(28).text(number, 1074, 732);
  }
  document.end();
  return { name, mimeType: 'application/pdf', buffer: await readStream(document) };
}

/** Waits until the server has finished with a PDF's current version, and returns its sheets. */
export async function waitForSheets(user, file) {
  const loadSheets = () => user.request('GET', `/media/${file.id}/sheets`);
  await expect
    .poll(async () => (await loadSheets()).status, { timeout: SHEETS_TIMEOUT_MS })
    .not.toBe('pending');
  return (await loadSheets()).items;
}

export function findSheetImage(page) {
  return page.getByRole('img', { name: /^Sheet / });
}

/** Taps the sheet on screen at `[x, y]`, in fractions of its size. */
export async function tapSheet(page, [x, y]) {
  const box = await findSheetImage(page).boundingBox();
  await page.mouse.click(box.x + box.width * x, box.y + box.height * y);
}
