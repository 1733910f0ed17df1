import { limits } from '../../../limits.js';
import {
  hasSameStyle,
  measureDistance,
  measureGaps,
  measureLineGaps,
  type TextRun,
} from '../pdf/textGeometry.js';
import { findField, findLabels, labelPatterns, type Field } from './fieldLabels.js';
import type { PageText } from './pageText.js';

export interface TitleLine extends TextRun {
  field: Field | undefined;
  /** In points from the sheet's number. */
  distance: number;
}

const DRAWING_WORD =
  /\b(?:plans?|elevations?|sections?|details?|schedules?|notes|cover|index|layout|diagrams?|framing|foundation|demolition|specifications|perspectives?|views?|legend|survey|title sheet)\b/i;
const INLINE_LABEL = new RegExp(`^(?:${labelPatterns.title}) ?: ?`, 'i');
const OTHER_INFORMATION = [
  /\d{1,4}[-/.]\d{1,2}[-/.]\d{2,4}/,
  /^\d+ .*\b(?:street|st|avenue|ave|road|rd|lane|ln|drive|dr|way|court|ct|blvd|place)\b/i,
  /\bnot for\b|\bissued for\b|\bas (?:indicated|noted|shown)\b|\bscale\b|copyright|©|@|www\./i,
  new RegExp(`^(?:${labelPatterns.other}|${labelPatterns.number}) ?:`, 'i'),
];

/** The greatest distance from the number to the title, as a part of the page's height. */
const MAX_DISTANCE_FRACTION = 0.4;
/** A title's least font size, as a part of the number's. */
const MIN_FONT_FRACTION = 0.22;
/** The widest gap between two lines of one title, in multiples of their font size. */
const MAX_LINE_GAP = 0.65;
const MAX_LINE_COUNT = 30;

/** Returns the lines in the number's column or row of the title block, nearest first. */
export function findTitleLines(page: PageText, number: TextRun): TitleLine[] {
  const labels = findLabels(page.runs);
  const labelTexts = new Set(labels.map(label => label.text));
  return page.runs
    .filter(run => {
      const { x, y } = measureGaps(run, number);
      return (
        measureDistance(run, number) < page.height * MAX_DISTANCE_FRACTION &&
        (x < number.fontSize * 2 || y < number.fontSize) &&
        run.fontSize >= number.fontSize * MIN_FONT_FRACTION &&
        /\p{L}{3}/u.test(run.text) &&
        !run.text.includes(number.text) &&
        (!labelTexts.has(run.text) || DRAWING_WORD.test(run.text)) &&
        !OTHER_INFORMATION.some(pattern => pattern.test(run.text))
      );
    })
    .map(run => ({
      ...run,
      text: run.text.replace(INLINE_LABEL, ''),
      field: INLINE_LABEL.test(run.text) ? ('title' as const) : findField(run, labels),
      distance: measureDistance(run, number),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_LINE_COUNT);
}

function areConsecutive(first: TextRun, second: TextRun): boolean {
  const { along, across } = measureLineGaps(first, second);
  return hasSameStyle(first, second) && along < 0 && across < first.fontSize * MAX_LINE_GAP;
}

/** The position of a line in its paragraph, for each reading direction. */
function getLinePosition({ top, right, bottom, left, quarterTurns }: TextRun): number {
  return [top, -right, -bottom, left][quarterTurns]!;
}

/**
 * Chooses the title among `lines`. `isOnEverySheet` identifies the project's name and the like, and
 * is undefined for a single sheet.
 */
export function chooseTitle(
  lines: TitleLine[],
  isOnEverySheet: ((line: TitleLine) => boolean) | undefined,
): string | null {
  const varyingLines = isOnEverySheet ? lines.filter(line => !isOnEverySheet(line)) : [];
  const largestSize = Math.max(...varyingLines.map(line => line.fontSize));
  const namesDrawing = (line: TitleLine) => DRAWING_WORD.test(line.text);
  const firstLine =
    lines.find(line => line.field === 'title') ??
    varyingLines.find(line => line.fontSize === largestSize && line.field !== 'other') ??
    lines.find(namesDrawing);
  if (!firstLine) return null;

  const candidates = lines.filter(
    line => varyingLines.includes(line) || namesDrawing(line) || !isOnEverySheet,
  );
  const paragraph = [firstLine];
  for (const line of paragraph) {
    paragraph.push(
      ...candidates.filter(other => !paragraph.includes(other) && areConsecutive(line, other)),
    );
  }
  const texts = paragraph
    .sort((first, second) => getLinePosition(first) - getLinePosition(second))
    .map(line => line.text);
  return [...new Set(texts)].join(' ').slice(0, limits.sheetTitleLength);
}
