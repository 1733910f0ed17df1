import type { MediaRow } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import { updateRow } from '../sync/rows.js';
import { queueIndexing } from './indexing/indexer.js';
import { publishSheetSet } from './sheetSets.js';

/** Records whether a document is used as a plan. Choosing it again repeats a failed indexing. */
export function applyPlanChoice(
  write: Write,
  row: MediaRow,
  isPlan: boolean | undefined,
): MediaRow {
  if (isPlan === undefined || row.kind !== 'document') return row;
  const file = updateRow(write, 'media', row, { planChoice: isPlan });
  return isPlan ? queueIndexing(write, file) : publishSheetSet(write, file);
}
