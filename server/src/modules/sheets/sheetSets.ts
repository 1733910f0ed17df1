import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { Sheet, SheetSet } from '../../database/tables/sheetColumns.js';
import { pdfIndexes, type SheetRow } from '../../database/tables/sheets.js';
import type { Write } from '../../database/write.js';
import { updateRow } from '../sync/rows.js';
import { findIndex, listLatestSheets, type VersionKey } from './rows.js';

export function serializeSheet(row: SheetRow): Sheet {
  const { id, versionNumber, pageNumber, number, title, change, width, height } = row;
  return { id, versionNumber, pageNumber, number, title, change, width, height };
}

/** A person's choice decides. Without one, a file stays a plan once any of its versions was one. */
export function isPlan({ database }: Context, file: MediaRow): boolean {
  const isDetected = and(eq(pdfIndexes.mediaId, file.id), eq(pdfIndexes.isPlanDetected, true));
  return (
    file.planChoice ?? database.select().from(pdfIndexes).where(isDetected).get() !== undefined
  );
}

export function buildSheetSet(context: Context, key: VersionKey): SheetSet {
  const { status, failure } =
    findIndex(context, key) ?? ({ status: 'failed', failure: 'not_pdf' } as const);
  const latestSheets = listLatestSheets(context, key).map(serializeSheet);
  return {
    status,
    failure,
    items: latestSheets.filter(sheet => sheet.versionNumber === key.versionNumber),
    earlierItems: latestSheets.filter(sheet => sheet.versionNumber < key.versionNumber),
  };
}

/** Copies a plan's sheets to its row, which phones synchronize. Any other file is left as it is. */
export function publishSheetSet(write: Write, file: MediaRow): MediaRow {
  const key = { mediaId: file.id, versionNumber: file.versionNumber };
  const sheetSet = isPlan(write, file) ? buildSheetSet(write, key) : null;
  const isUnchanged = JSON.stringify(sheetSet) === JSON.stringify(file.sheetSet);
  return isUnchanged ? file : updateRow(write, 'media', file, { sheetSet });
}
