import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { detectChange, drawComparison } from '../revisions/differences.js';

const size = { width: 100, height: 20 };

/** Writes two images with a vertical line at each of the given positions. */
async function writeImages(...linePositions) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kingpost-sheets-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return Promise.all(
    linePositions.map(async (positions, index) => {
      const lines = positions.map(x => `<rect x="${x}" width="2" height="20"/>`).join('');
      const svg = `<svg width="100" height="20"><rect width="100" height="20" fill="white"/>${lines}</svg>`;
      const filePath = path.join(directory, `${index}.webp`);
      await sharp(Buffer.from(svg)).removeAlpha().webp({ lossless: true }).toFile(filePath);
      return filePath;
    }),
  );
}

test('a moved line is a change', async () => {
  expect(await detectChange(await writeImages([10], [12]), size, [])).toBe(true);
});

test('a difference inside an ignored region is no change', async () => {
  const region = { left: 0.7, top: 0, right: 1.1, bottom: 1 };
  expect(await detectChange(await writeImages([10, 80], [10, 90]), size, [region])).toBe(false);
});

test('a comparison draws removed lines red, added lines blue and the rest grey', async () => {
  const pixels = await (
    await drawComparison(await writeImages([10, 30], [10, 50]), size)
  )
    .raw()
    .toBuffer();
  const getColor = x => pixels.subarray(x * 3, x * 3 + 3).toString('hex');
  expect([30, 50, 10, 70].map(getColor)).toEqual(['dc2626', '2563eb', '949ba6', 'ffffff']);
});
