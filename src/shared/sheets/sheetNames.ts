import { limits } from '../api/generated/rules';
import type { Sheet, SheetSet } from '../api/types';
import { foldText } from '../format/folding';

type NamedSheet = Pick<Sheet, 'number' | 'title' | 'pageNumber'>;

/** Why a PDF has no sheets, in the user's words. */
export const sheetFailureMessages: Record<NonNullable<SheetSet['failure']>, string> = {
  locked: 'This PDF has a password, so it has no sheets and its words are not searched.',
  damaged: 'This PDF is damaged, so it has no sheets and its words are not searched.',
  too_complex: 'This PDF took too long to draw, so it has no sheets.',
  too_many_pages: `This PDF has more than ${limits.sheetCount} pages, so it has no sheets. Split it into smaller sets.`,
  not_pdf: 'This version is not a PDF, so it has no sheets.',
};

export function formatSheetNumber({ number, pageNumber }: NamedSheet): string {
  return number ?? `Page ${pageNumber}`;
}

/** Formats "A-101 · Floor plan" or "Page 7". */
export function formatSheetName(sheet: NamedSheet): string {
  return [formatSheetNumber(sheet), sheet.title].filter(Boolean).join(' · ');
}

function removeSeparators(text: string): string {
  return foldText(text).replace(/[-–.\s]/g, '');
}

/** Whether each word of `query` is in the sheet's name. "a201" and "A 201" both find A-201. */
export function matchesSheet(sheet: NamedSheet, query: string): boolean {
  const number = removeSeparators(formatSheetNumber(sheet));
  const title = foldText(sheet.title ?? '');
  return foldText(query)
    .split(/\s+/)
    .every(term => number.includes(removeSeparators(term)) || title.includes(term));
}
