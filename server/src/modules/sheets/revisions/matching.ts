import { setImmediate } from 'node:timers/promises';
import type { SheetRow } from '../../../database/tables/sheets.js';
import { getNumberKey } from '../titleBlocks/sheetNumbers.js';
import { measureSimilarity, normalizeFingerprint } from './fingerprints.js';

type Page = Pick<SheetRow, 'pageNumber' | 'printedNumber' | 'printedTitle' | 'fingerprint'>;
type EarlierPage = Page & Pick<SheetRow, 'number' | 'versionNumber'>;

export interface Match<Earlier> {
  earlierSheet: Earlier;
  basis: 'number' | 'appearance' | 'position';
}

const MIN_SIMILARITY = 0.8;
const MAX_CANDIDATE_COUNT = 10;

/** A number without a letter counts pages, so an inserted page passes it to another sheet. */
function getIdentity(number: string | null, title: string | null): string | undefined {
  if (number === null) return undefined;
  if (/[A-Z]/i.test(number)) return getNumberKey(number);
  return title === null ? undefined : `${number} ${title}`;
}

function hasSheetNumber(number: string | null): boolean {
  return getIdentity(number, null) !== undefined;
}

/** Lists the possible pairs, best first: equal numbers before similar drawings. */
async function listCandidates<Earlier extends EarlierPage>(
  pages: Page[],
  earlierSheets: Earlier[],
) {
  const earlierEntries = earlierSheets.map(earlierSheet => ({
    earlierSheet,
    drawing: normalizeFingerprint(earlierSheet.fingerprint!),
    identity: getIdentity(earlierSheet.number, earlierSheet.printedTitle),
    printedIdentity: getIdentity(earlierSheet.printedNumber, earlierSheet.printedTitle),
    hasNumber: hasSheetNumber(earlierSheet.number),
  }));
  const candidates: (Match<Earlier> & { page: Page; score: number })[] = [];
  for (const page of pages) {
    const drawing = normalizeFingerprint(page.fingerprint!);
    const identity = getIdentity(page.printedNumber, page.printedTitle);
    const hasNumber = hasSheetNumber(page.printedNumber);
    const pageCandidates = earlierEntries.flatMap((entry): typeof candidates => {
      const isSameNumber =
        identity !== undefined && [entry.identity, entry.printedIdentity].includes(identity);
      if (!isSameNumber && hasNumber && entry.hasNumber) return [];
      const similarity = measureSimilarity(drawing, entry.drawing);
      const { earlierSheet } = entry;
      if (isSameNumber) return [{ page, earlierSheet, basis: 'number', score: 3 + similarity }];
      return similarity < MIN_SIMILARITY
        ? []
        : [{ page, earlierSheet, basis: 'appearance', score: similarity }];
    });
    candidates.push(
      ...pageCandidates
        .sort((first, second) => second.score - first.score)
        .slice(0, MAX_CANDIDATE_COUNT),
    );
    await setImmediate();
  }
  return candidates.sort((first, second) => second.score - first.score);
}

/**
 * Finds the earlier sheet that each page of a new version continues. `earlierSheets` holds the last
 * version of every sheet so far, newest first.
 */
export async function matchSheets<Earlier extends EarlierPage>(
  pages: Page[],
  earlierSheets: Earlier[],
): Promise<Map<Page, Match<Earlier>>> {
  const matches = new Map<Page, Match<Earlier>>();
  const unmatchedSheets = new Set(earlierSheets);
  for (const { page, earlierSheet, basis } of await listCandidates(pages, earlierSheets)) {
    if (!matches.has(page) && unmatchedSheets.delete(earlierSheet))
      matches.set(page, { earlierSheet, basis });
  }

  // When no page was added, removed or moved, a redrawn page without a number keeps its identity.
  const previousSheets = earlierSheets.filter(
    sheet => sheet.versionNumber === earlierSheets[0]?.versionNumber,
  );
  const hasSameOrder =
    previousSheets.length === pages.length &&
    [...matches].every(
      ([page, { earlierSheet }]) => earlierSheet === previousSheets[page.pageNumber - 1],
    );
  for (const page of hasSameOrder ? pages : []) {
    const earlierSheet = previousSheets[page.pageNumber - 1]!;
    const hasNumber = [page, earlierSheet].some(({ printedNumber }) =>
      hasSheetNumber(printedNumber),
    );
    if (!matches.has(page) && !hasNumber) matches.set(page, { earlierSheet, basis: 'position' });
  }
  return matches;
}
