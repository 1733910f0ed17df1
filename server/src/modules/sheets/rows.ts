import { and, desc, eq, getTableColumns, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  pdfIndexes,
  sheets,
  type PdfIndexRow,
  type SheetRow,
} from '../../database/tables/sheets.js';

export type VersionKey = Pick<PdfIndexRow, 'mediaId' | 'versionNumber'>;

export function matchVersion(table: typeof pdfIndexes | typeof sheets, key: VersionKey) {
  return and(eq(table.mediaId, key.mediaId), eq(table.versionNumber, key.versionNumber));
}

export function findIndex({ database }: Context, key: VersionKey): PdfIndexRow | undefined {
  return database.select().from(pdfIndexes).where(matchVersion(pdfIndexes, key)).get();
}

/** Lists a version's sheets in page order, whether or not they are ready. */
export function listVersionSheets({ database }: Context, key: VersionKey): SheetRow[] {
  return database
    .select()
    .from(sheets)
    .where(matchVersion(sheets, key))
    .orderBy(sheets.pageNumber)
    .all();
}

export function updateSheetRow({ database }: Context, row: SheetRow, changes: Partial<SheetRow>) {
  const isOfPage = and(matchVersion(sheets, row), eq(sheets.pageNumber, row.pageNumber));
  return database.update(sheets).set(changes).where(isOfPage).returning().all().at(0);
}

/** Selects the ready sheets up to the version of `key`, from the newest version to the oldest. */
function selectReadySheets({ database }: Context, key: VersionKey, condition?: SQL) {
  return database
    .select(getTableColumns(sheets))
    .from(sheets)
    .innerJoin(
      pdfIndexes,
      and(
        eq(pdfIndexes.mediaId, sheets.mediaId),
        eq(pdfIndexes.versionNumber, sheets.versionNumber),
      ),
    )
    .where(
      and(
        eq(sheets.mediaId, key.mediaId),
        lte(sheets.versionNumber, key.versionNumber),
        eq(pdfIndexes.status, 'ready'),
        condition,
      ),
    )
    .orderBy(desc(sheets.versionNumber), sheets.pageNumber);
}

/** Lists the last version of each sheet up to the version of `key`, newest first. */
export function listLatestSheets(context: Context, key: VersionKey): SheetRow[] {
  const isLatest = sql`${sheets.versionNumber} = (
    select max(later.version_number) from sheets later
    join pdf_indexes later_index using (media_id, version_number)
    where later.id = ${sheets.id} and later.version_number <= ${key.versionNumber}
      and later_index.status = 'ready')`;
  return selectReadySheets(context, key, isLatest).all();
}

/** Finds the last version of a sheet up to the version of `key`. */
export function findLatestSheet(context: Context, key: VersionKey, sheetId: string) {
  const hasId = or(eq(sheets.id, sheetId), eq(sheets.formerId, sheetId));
  return selectReadySheets(context, key, hasId).get();
}

/** Deletes the matching sheets, and returns the keys of their blobs. */
export function deleteSheets({ database }: Context, condition: SQL | undefined): string[] {
  return database
    .delete(sheets)
    .where(condition)
    .returning({ imageKey: sheets.imageKey, thumbnailKey: sheets.thumbnailKey })
    .all()
    .flatMap(keys => Object.values(keys).filter(key => key !== null));
}
