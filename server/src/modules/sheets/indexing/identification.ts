import type { Context } from '../../../context.js';
import type { SheetRow } from '../../../database/tables/sheets.js';
import { detectChange } from '../revisions/differences.js';
import { matchSheets, type Match } from '../revisions/matching.js';
import { listLatestSheets, listVersionSheets } from '../rows.js';
import { runIndexingJob, type IndexTarget } from './pdfTasks.js';

/** A correction carries over while the title block says what it said before. */
function inheritName(sheet: SheetRow, match: Match<SheetRow> | undefined) {
  const { printedNumber, printedTitle } = sheet;
  const earlierSheet = match?.basis === 'position' ? undefined : match?.earlierSheet;
  return {
    number: earlierSheet?.printedNumber === printedNumber ? earlierSheet.number : printedNumber,
    title: earlierSheet?.printedTitle === printedTitle ? earlierSheet.title : printedTitle,
  };
}

async function compareSheets(
  context: Context,
  target: IndexTarget,
  before: SheetRow,
  after: SheetRow,
) {
  const getPath = (sheet: SheetRow) => context.blobStore.getPath(sheet.imageKey!);
  const dateRegions = [...before.dateRegions, ...after.dateRegions];
  const isChanged = await runIndexingJob(context, target, () =>
    detectChange([getPath(before), getPath(after)], after, dateRegions).catch((error: unknown) => {
      context.logger.warn({ err: error, sheetId: before.id }, 'The sheets cannot be compared');
      return true;
    }),
  );
  return isChanged ? 'changed' : 'same';
}

/** Returns a version's rendered sheets with their ids, names and changes from the earlier versions. */
export async function identifySheets(context: Context, target: IndexTarget): Promise<SheetRow[]> {
  const sheets = listVersionSheets(context, target);
  const earlierSheets = listLatestSheets(context, {
    ...target,
    versionNumber: target.versionNumber - 1,
  });
  const previousVersionNumber = earlierSheets[0]?.versionNumber;
  const matches = await matchSheets(sheets, earlierSheets);
  const identifiedSheets: SheetRow[] = [];
  for (const sheet of sheets) {
    const match = matches.get(sheet);
    const earlierSheet = match?.earlierSheet;
    let change: SheetRow['change'] = previousVersionNumber === undefined ? null : 'new';
    if (earlierSheet && earlierSheet.versionNumber === previousVersionNumber) {
      change = await compareSheets(context, target, earlierSheet, sheet);
    }
    identifiedSheets.push({
      ...sheet,
      ...inheritName(sheet, match),
      id: earlierSheet?.id ?? sheet.id,
      change,
    });
  }
  return identifiedSheets;
}
