import { limits } from '../../../limits.js';
import { rotateToReadingDirection, type PageText } from './pageText.js';
import { findSheetNumber, getNumberKey } from './sheetNumbers.js';
import { chooseTitle, findTitleLines, type TitleLine } from './sheetTitles.js';

/** What one page says about its name. The other pages of the set decide what to believe. */
export interface TitleBlock {
  number: string;
  titleLines: TitleLine[];
}

export interface SheetName {
  number: string | null;
  title: string | null;
}

/** From this many pages, a number that all of them carry is the project's and not a sheet's. */
const MIN_PROJECT_NUMBER_COUNT = 3;

export function readTitleBlock(printedPage: PageText): TitleBlock | null {
  for (const page of new Set([printedPage, rotateToReadingDirection(printedPage)])) {
    const number = findSheetNumber(page);
    if (number && number.text.length <= limits.sheetNumberLength) {
      return { number: number.text, titleLines: findTitleLines(page, number) };
    }
  }
  return null;
}

/** Names each page of a set. A page without a title block has neither a number nor a title. */
export function nameSheets(pageBlocks: (TitleBlock | null)[]): SheetName[] {
  const blocks = pageBlocks.filter(block => block !== null);
  const numberCount = new Set(blocks.map(block => getNumberKey(block.number))).size;
  const isProjectNumber = numberCount === 1 && blocks.length >= MIN_PROJECT_NUMBER_COUNT;

  const sheetCounts = new Map<string, number>();
  for (const { titleLines } of blocks) {
    for (const text of new Set(titleLines.map(line => line.text))) {
      sheetCounts.set(text, (sheetCounts.get(text) ?? 0) + 1);
    }
  }
  const isOnEverySheet =
    blocks.length > 1
      ? ({ text }: TitleLine) => sheetCounts.get(text) === blocks.length
      : undefined;

  return pageBlocks.map(block => ({
    number: block && !isProjectNumber ? block.number : null,
    title: block && chooseTitle(block.titleLines, isOnEverySheet),
  }));
}
