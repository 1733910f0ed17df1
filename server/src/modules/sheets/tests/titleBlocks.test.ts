import { describe, expect, test } from 'vitest';
import { getNumberKey } from '../titleBlocks/sheetNumbers.js';
import { nameSheets, readTitleBlock } from '../titleBlocks/titleBlocks.js';

function createRun([text, fontSize, left, top, quarterTurns = 0]) {
  const length = text.length * fontSize * 0.55;
  const [width, height] = quarterTurns % 2 ? [fontSize, length] : [length, fontSize];
  return { text, fontSize, left, top, right: left + width, bottom: top + height, quarterTurns };
}

const notes = Array.from({ length: 12 }, (_, index) => [
  'Verify in field',
  9,
  200,
  200 + index * 20,
]);

/** Each text is [text, fontSize, left, top, quarterTurns] on a 36 × 24 inch sheet. */
function readNames(...pages) {
  const blocks = pages.map(texts =>
    readTitleBlock({ width: 2592, height: 1728, runs: [...notes, ...texts].map(createRun) }),
  );
  return nameSheets(blocks);
}

const readNumber = (...texts) => readNames(texts)[0].number;
const createNumber = text => [text, 48, 2320, 1600];

describe('a number', () => {
  test.each(['A-101', 'A101', 'A1', 'A1.2', 'S2.03', 'A-101.B', 'FP 101', 'A1-101a'])(
    '%s in the lower right corner is read',
    number => {
      expect(readNumber(createNumber(number))).toBe(number);
    },
  );

  test('has a typographic dash replaced', () => {
    expect(readNumber(createNumber('A – 101'))).toBe('A-101');
  });

  test('is not taken from a callout beside the title block', () => {
    expect(readNumber(['A-301', 12, 2200, 1650], createNumber('A-101.A'))).toBe('A-101.A');
  });

  test.each([
    ['3', 'SHEET'],
    ['CS', 'Sheet No.'],
    ['2104-AB-00-DR-A-1001', 'DRAWING NUMBER:'],
  ])('%s counts under the label "%s"', (number, label) => {
    expect(readNumber([label, 8, 2200, 1580], [number, 24, 2220, 1600])).toBe(number);
  });

  test('is read from the line of its label', () => {
    expect(readNumber(['SHEET NO: E-2', 12, 2320, 1600])).toBe('E-2');
  });

  test('is read under its label in the upper right corner', () => {
    expect(readNumber(['SHEET', 8, 2300, 80], ['A-2', 40, 2320, 100])).toBe('A-2');
  });

  test('is preferred to the count of sheets', () => {
    expect(readNumber(createNumber('A-4'), ['SHEET 6 OF 12', 20, 2320, 1680])).toBe('A-4');
  });

  test('is preferred to a larger job number when it is labelled', () => {
    const sheetNumber = [
      ['DWG NO.', 8, 2300, 1640],
      ['S-2', 24, 2320, 1655],
    ];
    expect(readNumber(['JOB NO.', 8, 2300, 1480], ['R-2614', 40, 2320, 1500], ...sheetNumber)).toBe(
      'S-2',
    );
  });

  test('is read from a sheet that was printed sideways', () => {
    const runs = [...notes, createNumber('A-101')].map(([text, size, left, top]) =>
      createRun([text, size, 1728 - top - size, left, 1]),
    );
    expect(readTitleBlock({ width: 1728, height: 2592, runs }).number).toBe('A-101');
  });
});

describe('no number is read from', () => {
  test.each([
    ['a scan', []],
    ['a callout alone', [['A-301', 10, 2320, 1600]]],
    [
      'grid bubbles',
      [
        ['B2', 24, 2320, 1600],
        ['B1', 24, 900, 1600],
      ],
    ],
    [
      'a sheet index',
      [
        ['SHEET', 9, 2100, 1400],
        ['A-101', 9, 2100, 1415],
        ['A-102', 9, 2100, 1430],
      ],
    ],
    [
      'the paper size',
      [
        ['SIZE', 8, 2320, 1585],
        ['A1', 24, 2320, 1600],
      ],
    ],
    [
      'a revision',
      [
        ['REV', 8, 2320, 1585],
        ['P01', 24, 2320, 1600],
      ],
    ],
    ['a bare figure', [createNumber('418')]],
    ['the middle of the sheet', [['A-101', 48, 1200, 800]]],
    ['two numbers of a similar size', [createNumber('A-101'), ['R-2614', 43, 2320, 1400]]],
  ])('%s', (_name, texts) => {
    expect(readNumber(...texts)).toBeNull();
  });

  test('a number that every page carries', () => {
    const page = [createNumber('R-2614')];
    expect(readNames(page, page, page).map(name => name.number)).toEqual([null, null, null]);
  });
});

describe('a title', () => {
  const readTitle = (...texts) => readNames([createNumber('A-101'), ...texts])[0].title;

  test('joins its lines', () => {
    expect(readTitle(['Enlarged First', 24, 2300, 1450], ['Floor Plan', 24, 2320, 1480])).toBe(
      'Enlarged First Floor Plan',
    );
  });

  test('is taken from under its label', () => {
    expect(
      readTitle(
        ['SHEET TITLE', 8, 2300, 1380],
        ['Millwork', 24, 2300, 1400],
        ['Reyes Residence', 24, 2300, 1520],
      ),
    ).toBe('Millwork');
  });

  test('can run up the side of the sheet', () => {
    expect(readTitle(['ROOF PLAN', 30, 2380, 1300, 3])).toBe('ROOF PLAN');
  });

  test('is not the project name that all sheets share', () => {
    const createPage = (number, title) => [
      createNumber(number),
      ['Reyes Residence', 30, 2300, 1520],
      [title, 24, 2300, 1400],
    ];
    const names = readNames(createPage('A-1', 'Kitchen'), createPage('A-2', 'Stairs'));
    expect(names.map(name => name.title)).toEqual(['Kitchen', 'Stairs']);
  });

  test('is left out when nothing identifies it', () => {
    expect(readTitle(['Reyes Residence', 30, 2300, 1520])).toBeNull();
  });
});

test('numbers match across separators and case, but keep the dots between digits', () => {
  expect(['A-101', 'a 101', 'A1.01'].map(getNumberKey)).toEqual(['A101', 'A101', 'A1.01']);
});
