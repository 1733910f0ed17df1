import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { Sheet } from '../../database/tables/sheetColumns.js';
import type { SheetRow } from '../../database/tables/sheets.js';
import { runWrite, type Write } from '../../database/write.js';
import { createValidationError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { updatePins } from '../sheets/pins.js';
import { findLatestSheet, listLatestSheets, updateSheetRow } from '../sheets/rows.js';
import { publishSheetSet, serializeSheet } from '../sheets/sheetSets.js';
import { getNumberKey } from '../sheets/titleBlocks/sheetNumbers.js';
import { loadWritableRow } from '../sync/access.js';
import { loadSheet, type SheetParams } from './access.js';
import type { CorrectSheetInput } from './schemas.js';

/** A sheet that first appeared without its number continues the earlier sheet that had it. */
function joinEarlierSheet(write: Write, plan: MediaRow, sheet: SheetRow, earlierSheet: SheetRow) {
  const hasOwnHistory = findLatestSheet(
    write,
    { ...sheet, versionNumber: sheet.versionNumber - 1 },
    sheet.id,
  );
  if (hasOwnHistory) return {};
  updatePins(write, plan.projectId, plan.id, pin =>
    pin.sheetId === sheet.id ? { sheetId: earlierSheet.id } : undefined,
  );
  return { id: earlierSheet.id, formerId: sheet.id, change: 'changed' } as const;
}

export function correctSheet(
  context: Context,
  caller: Caller,
  params: SheetParams,
  input: CorrectSheetInput,
): Sheet {
  return runWrite(context, caller, write => {
    const { row: plan, member } = loadWritableRow(write, caller.userId, 'media', params.id);
    authorize(member, 'correctSheet');
    const sheet = loadSheet(write, caller, params);
    const { number = sheet.number, title = sheet.title } = input;
    const sameNumberSheet =
      number && number !== sheet.number
        ? listLatestSheets(write, sheet).find(
            other =>
              other.id !== sheet.id &&
              other.number &&
              getNumberKey(other.number) === getNumberKey(number),
          )
        : undefined;
    if (sameNumberSheet?.versionNumber === sheet.versionNumber) {
      throw createValidationError(
        'number',
        `number "${number}" belongs to page ${sameNumberSheet.pageNumber}`,
        `Page ${sameNumberSheet.pageNumber} already has this number.`,
      );
    }
    const correctedSheet = updateSheetRow(write, sheet, {
      number: number || null,
      title: title || null,
      ...(sameNumberSheet && joinEarlierSheet(write, plan, sheet, sameNumberSheet)),
    })!;
    publishSheetSet(write, plan);
    return serializeSheet(correctedSheet);
  });
}
