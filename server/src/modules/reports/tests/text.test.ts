import { expect, test } from 'vitest';
import { findFontPath } from '../text/fonts.js';
import { detectDirection, splitRuns } from '../text/runs.js';
import { wrapText } from '../text/wrapping.js';

const listRunTexts = line => splitRuns(line, 400, detectDirection(line)).map(run => run.text);

function wrapAtTenCharacters(paragraph, maxLineCount = Infinity) {
  return wrapText(paragraph, { width: 10, maxLineCount, measureWidth: text => text.length });
}

test.each([
  ['ễ', 'Inter'],
  ['👷‍♀️', 'noto-emoji'],
  ['ب', 'noto-sans-arabic'],
  ['की', 'noto-sans-devanagari'],
  ['น้ำ', 'noto-sans-thai'],
])('"%s" is drawn in %s', (grapheme, expectedFamily) => {
  expect(findFontPath(grapheme, 400)).toContain(expectedFamily);
});

test('right-to-left words in an English line are ordered from the right', () => {
  expect(listRunTexts('Ask דנה כהן today')).toEqual(['Ask ', 'כהן', ' ', 'דנה', ' today']);
});

test('a number and its brackets stay readable in a right-to-left line', () => {
  expect(listRunTexts('דלת (12)')).toEqual(['(12) ', 'דלת']);
});

test('Arabic digits are reversed, which cancels the reversal by fontkit', () => {
  expect(listRunTexts('١٢٣')).toEqual(['٣٢١']);
});

test.each([
  ['between words', 'caulk the niche', ['caulk the', 'niche']],
  ['inside a word that is wider than a line', 'abcdefghijkl', ['abcdefghij', 'kl']],
  ['between ideographs', 'Fix 厨房水槽重新打胶', ['Fix 厨房水槽重新', '打胶']],
])('a line breaks %s', (_position, paragraph, expectedLines) => {
  expect(wrapAtTenCharacters(paragraph)).toEqual(expectedLines);
});

test('text beyond maxLineCount ends in an ellipsis', () => {
  expect(wrapAtTenCharacters('caulk the niche', 1)).toEqual(['caulk the…']);
});
