import type { Context } from '../../context.js';
import type { SheetRow } from '../../database/tables/sheets.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { loadVersion } from '../media/versions.js';
import { findLatestSheet } from '../sheets/rows.js';

export interface SheetParams {
  id: string;
  sheetId: string;
}

/** Loads a sheet as it is in one version of a plan, by default the current one. */
export function loadSheet(
  context: Context,
  caller: Caller,
  { id, sheetId }: SheetParams,
  versionNumber?: number,
): SheetRow {
  const version = loadVersion(context, caller, id, versionNumber);
  const sheet = findLatestSheet(context, version, sheetId);
  if (sheet?.versionNumber !== version.versionNumber) throw createNotFoundError('sheet', sheetId);
  return sheet;
}
