import { hasSameStyle, measureDistance, type TextRun } from '../pdf/textGeometry.js';
import { findField, findLabels, labelPatterns, type FieldLabel } from './fieldLabels.js';
import { getMedianFontSize, type PageText } from './pageText.js';

/** A discipline and digits, such as A1, A-101.B, S2.03, FP 101 or A1-101a. */
const DISCIPLINE_NUMBER =
  /^(?!(?:OF|NO|PG|REV|LOT|JOB) )[A-Z]{1,3}[-. ]?\d{1,4}(?:[-.]\d{1,3}){0,2}(?:[-.]?[A-Z])?$/i;
/** What counts under a "Sheet number" label as well, such as 3, CS or 2104-AB-00-DR-A-1001. */
const LABELLED_NUMBER = /^(?:[A-Z]{1,3}|(?=.*\d)[A-Z\d]{1,8}(?:[-._][A-Z\d]{1,8}){0,7})$/i;
const INLINE_LABEL = new RegExp(`^${labelPatterns.number} ?[: ] ?(?=.*\\d)`, 'i');
const SHEET_COUNT_SUFFIX = / of \d*$/i;

/** The part of the page's width and height, from the right and the bottom, that holds title blocks. */
const TITLE_BLOCK_FRACTION = 0.25;
/** An unlabelled number's least font size, as a part of the page's shorter side. */
const MIN_FONT_FRACTION = 0.012;
/** A prominent number's least font size, as a multiple of the page's median. */
const MIN_PROMINENCE = 1.4;
/** The font size by which a number must exceed another candidate, as a multiple. */
const MIN_LEAD = 1.15;

/** Numbers that differ only in case or separators, such as A-101 and a101, have the same key. */
export function getNumberKey(number: string): string {
  return number.toUpperCase().replace(/(?<=[A-Z])[-. ]+|[-. ]+(?=[A-Z])/g, '');
}

export function isDisciplineNumber(number: string): boolean {
  return DISCIPLINE_NUMBER.test(number);
}

function cleanNumber(text: string): string {
  return text
    .replace(INLINE_LABEL, '')
    .replace(SHEET_COUNT_SUFFIX, '')
    .replace(/ ?[-\u00ad\u2010-\u2015\u2212] ?/g, '-');
}

/** Grid bubbles, callouts and the rows of a sheet index come in families of one style. */
function hasSiblings(run: TextRun, page: PageText): boolean {
  return page.runs.some(
    other =>
      hasSameStyle(run, other) &&
      isDisciplineNumber(other.text) &&
      getNumberKey(cleanNumber(other.text)) !== getNumberKey(cleanNumber(run.text)),
  );
}

function findCandidates(page: PageText, labels: FieldLabel[]) {
  const minProminentSize = getMedianFontSize(page) * MIN_PROMINENCE;
  const minUnlabelledSize = Math.min(page.width, page.height) * MIN_FONT_FRACTION;
  return page.runs.flatMap(run => {
    const isAtRight = run.right > page.width * (1 - TITLE_BLOCK_FRACTION);
    const isAtBottom = run.bottom > page.height * (1 - TITLE_BLOCK_FRACTION);
    const text = cleanNumber(run.text);
    if (!(isAtRight || isAtBottom) || !(isDisciplineNumber(text) || LABELLED_NUMBER.test(text)))
      return [];

    const isInCorner = isAtRight && isAtBottom;
    const isProminent = run.fontSize >= minProminentSize;
    const field = INLINE_LABEL.test(run.text) ? 'number' : findField(run, labels);
    const isLabelled =
      field === 'number' &&
      (isProminent || (isInCorner && /[A-Z].*\d/i.test(text) && !hasSiblings(run, page)));
    const standsOut =
      isInCorner &&
      isProminent &&
      run.quarterTurns === 0 &&
      run.fontSize >= minUnlabelledSize &&
      isDisciplineNumber(text) &&
      !hasSiblings(run, page) &&
      !isSmallValueOfOtherField(run, labels, minProminentSize);
    return isLabelled || standsOut ? [{ ...run, text, isLabelled }] : [];
  });
}

/** A label such as "Job no." or "Size" claims a value unless the value is far larger than it. */
function isSmallValueOfOtherField(run: TextRun, labels: FieldLabel[], minProminentSize: number) {
  const nearLabels = labels.filter(label => measureDistance(label, run) < run.fontSize);
  return findField(run, nearLabels) === 'other' && run.fontSize < minProminentSize * 2;
}

/** Returns the run that holds the sheet's number, or undefined when there is any doubt. */
export function findSheetNumber(page: PageText): TextRun | undefined {
  const candidates = findCandidates(page, findLabels(page.runs));
  // A count such as "Sheet 3 of 12" often stands beside the number proper.
  const disciplineNumbers = candidates.filter(({ text }) => isDisciplineNumber(text));
  const labelledNumbers = candidates.filter(
    ({ isLabelled, text }) => isLabelled && /[A-Z]/i.test(text),
  );
  const [best, ...others] = (
    [labelledNumbers, disciplineNumbers, candidates].find(group => group.length > 0) ?? []
  ).sort((first, second) => second.fontSize - first.fontSize);
  const rival = best && others.find(({ text }) => getNumberKey(text) !== getNumberKey(best.text));
  return rival && best.fontSize < rival.fontSize * MIN_LEAD ? undefined : best;
}
