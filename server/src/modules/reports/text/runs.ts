import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { findFontPath, getDefaultFontPath, type FontWeight } from './fonts.js';

export type Direction = 'ltr' | 'rtl';

/** Text that pdfkit can draw in one call: one font, one direction. */
export interface TextRun {
  text: string;
  fontPath: string;
}

/** fontkit reverses every string that contains one of these scripts, even one of digits. */
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const PRINTABLE_LATIN_1 = /^[ -~¡-ÿ]*$/;

// The package's types declare a default export, which its CommonJS build does not have.
const createBidi = createRequire(import.meta.url)('bidi-js') as () => Bidi;
const bidi = createBidi();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** Returns the direction of the first letter of `paragraph`. */
export function detectDirection(paragraph: string): Direction {
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';
}

/** Returns the graphemes of `line` from left to right, by the Unicode bidirectional algorithm. */
function reorderGraphemes(line: string, direction: Direction) {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const graphemesByIndex = new Map(
    Array.from(segmenter.segment(line), ({ index, segment }) => [index, segment]),
  );
  return bidi.getReorderedIndices(line, embedding).flatMap(index => {
    const grapheme = graphemesByIndex.get(index);
    if (grapheme === undefined) return [];
    const isRightToLeft = embedding.levels[index]! % 2 === 1;
    return (isRightToLeft && bidi.getMirroredCharacter(grapheme)) || grapheme;
  });
}

/** Splits `line` into runs, from left to right. */
export function splitRuns(line: string, weight: FontWeight, direction: Direction): TextRun[] {
  // Most text takes this path, which skips the slow segmentation.
  if (direction === 'ltr' && PRINTABLE_LATIN_1.test(line)) {
    return [{ text: line, fontPath: getDefaultFontPath(weight) }];
  }
  const groups: { fontPath: string; graphemes: string[] }[] = [];
  for (const grapheme of reorderGraphemes(line, direction)) {
    const fontPath = findFontPath(grapheme, weight);
    const lastGroup = groups.at(-1);
    if (lastGroup?.fontPath === fontPath) lastGroup.graphemes.push(grapheme);
    else groups.push({ fontPath, graphemes: [grapheme] });
  }
  return groups.map(({ fontPath, graphemes }) => {
    const isReversedByFontkit = graphemes.some(grapheme => RIGHT_TO_LEFT_SCRIPT.test(grapheme));
    return { fontPath, text: (isReversedByFontkit ? graphemes.toReversed() : graphemes).join('') };
  });
}
