import { expect, test } from 'vitest';
import { matchSheets } from '../revisions/matching.js';

/** Each page is [number, drawing, title]. Equal drawings have equal fingerprints, and others are unrelated. */
function createPages(pages, versionNumber) {
  return pages.map(([number, drawing, title = null], index) => ({
    versionNumber,
    pageNumber: index + 1,
    number,
    printedNumber: number,
    printedTitle: title,
    fingerprint: Buffer.alloc(16, 255).fill(0, drawing, drawing + 1),
  }));
}

/** Returns the earlier page number of each new page. */
async function match(earlierPages, newPages, earlierFields = {}) {
  const pages = createPages(newPages, 2);
  const matches = await matchSheets(
    pages,
    createPages(earlierPages, 1).map(page => ({ ...page, ...earlierFields })),
  );
  return pages.map(page => matches.get(page)?.earlierSheet.pageNumber);
}

test('numbers match when pages are added and reordered', async () => {
  expect(
    await match(
      [
        ['A-101', 0],
        ['A-201', 1],
      ],
      [
        ['G-001', 2],
        ['A201', 3],
        ['A-101', 4],
      ],
    ),
  ).toEqual([undefined, 2, 1]);
});

test('the same drawing under another number is another sheet', async () => {
  expect(await match([['A-101', 0]], [['E-101', 0]])).toEqual([undefined]);
});

test('scans match by their drawings', async () => {
  expect(
    await match(
      [
        [null, 0],
        [null, 1],
      ],
      [
        [null, 2],
        [null, 1],
        [null, 0],
      ],
    ),
  ).toEqual([undefined, 2, 1]);
});

test('pages that share a number match by their drawings', async () => {
  expect(
    await match(
      [
        ['A-1', 0],
        ['A-1', 1],
      ],
      [
        ['A-1', 1],
        ['A-1', 0],
      ],
    ),
  ).toEqual([2, 1]);
});

test('a number that only counts pages does not follow an inserted page', async () => {
  expect(
    await match(
      [['1', 0, 'Plan']],
      [
        ['1', 1, 'Cover'],
        ['2', 0, 'Plan'],
      ],
    ),
  ).toEqual([undefined, 1]);
});

test('a corrected number matches the number that a later version prints', async () => {
  expect(
    await match(
      [[null, 0]],
      [
        ['G-001', 1],
        ['A-101', 2],
      ],
      { number: 'A-101' },
    ),
  ).toEqual([undefined, 1]);
});

test('a redrawn scan keeps its identity when no page moved', async () => {
  expect(
    await match(
      [
        [null, 0],
        [null, 1],
      ],
      [
        [null, 0],
        [null, 2],
      ],
    ),
  ).toEqual([1, 2]);
});

test('another drawing in the position of a numbered sheet is a new sheet', async () => {
  expect(await match([['A-101', 0]], [[null, 1]])).toEqual([undefined]);
});
