import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { drawPlanSet } from '../../../../dev/seed/planSet/planSet.js';
import { createPdf, createSheetDrawer } from '../../../testing/plans.js';
import { readPages, renderSheet } from '../indexing/worker.js';
import { compilePdfium } from '../pdf/pdfiumCode.js';
import { nameSheets } from '../titleBlocks/titleBlocks.js';

async function createTask(bytes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kingpost-pdf-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const sourcePath = path.join(directory, 'plan.pdf');
  writeFileSync(sourcePath, await bytes);
  return { code: await compilePdfium(), sourcePath, pageNumber: 1 };
}

async function readPage(drawPage, options) {
  return (await readPages(await createTask(createPdf([drawPage], options)))).pages[0];
}

const drawSheet = createSheetDrawer({ number: 'A-101', title: 'Floor plan' });

test('the demo plan set has its numbers and titles read', async () => {
  const { pages } = await readPages(await createTask(drawPlanSet('B')));
  expect(nameSheets(pages.map(page => page.titleBlock))).toEqual([
    { number: 'G-001', title: 'Cover' },
    { number: 'A-101', title: 'Floor plan' },
    { number: 'A-102', title: 'Kitchen' },
    { number: 'A-201', title: 'Elevations' },
  ]);
});

test('a page with /Rotate is read upright', async () => {
  const page = await readPage(
    document => {
      document.page.dictionary.data.Rotate = 90;
      document.translate(0, 1224).rotate(-90);
      document.fontSize(8).text('Verify in field', 40, 40, { lineBreak: false });
      document.fontSize(28).text('A-101', 1080, 730, { lineBreak: false });
    },
    { size: [792, 1224] },
  );
  expect(page).toMatchObject({ width: 1224, height: 792, titleBlock: { number: 'A-101' } });
});

test('text outside the crop box is not read', async () => {
  const page = await readPage(document => {
    drawSheet(document);
    document.page.dictionary.data.CropBox = [0, 200, 900, 792];
  });
  expect(page).toMatchObject({ width: 900, height: 592, titleBlock: null });
  expect(page.text).not.toContain('A-101');
});

test("AutoCAD's SHX text is read from its annotations", async () => {
  const page = await readPage(document => {
    const addText = (text, ...box) =>
      document.annotate(...box, {
        Subtype: 'Square',
        T: new String('AutoCAD SHX Text'),
        Contents: new String(text),
      });
    addText('VERIFY IN FIELD', 40, 40, 90, 8);
    addText('S-2', 1100, 720, 60, 28);
  });
  expect(page).toMatchObject({ text: 'VERIFY IN FIELD S-2', titleBlock: { number: 'S-2' } });
});

test('a sheet is rendered at 4,096 pixels with its annotations', async () => {
  const drawMarkup = document => document.rectAnnotation(0, 0, 1224, 792, { IC: [1, 0, 0], F: 4 });
  const { pixels, width, height } = await renderSheet(await createTask(createPdf([drawMarkup])));
  const center = (Math.floor(height / 2) * width + width / 2) * 3;
  expect([width, height]).toEqual([4096, 2650]);
  expect([...pixels.subarray(center, center + 3)]).toEqual([255, 0, 0]);
});
