import type { Media, Pin, Sheet } from '../../../shared/api/types';
import { formatSheetName } from '../../../shared/sheets/sheetNames';

/** Where a pin is. `earlier` means that only an earlier version of the plan has its sheet. */
export type Spot =
  | { state: 'current' | 'earlier'; plan: Media; sheet: Sheet }
  | { state: 'sheetMissing'; plan: Media; sheet?: undefined }
  | { state: 'planMissing'; plan?: undefined; sheet?: undefined };

export function locatePin({ sheetId }: Pick<Pin, 'sheetId'>, plan: Media | undefined): Spot {
  if (!plan?.sheetSet) return { state: 'planMissing' };
  const hasId = (sheet: Sheet) => sheet.id === sheetId;
  const sheet = plan.sheetSet.items.find(hasId);
  if (sheet) return { state: 'current', plan, sheet };
  const earlierSheet = plan.sheetSet.earlierItems.find(hasId);
  return earlierSheet
    ? { state: 'earlier', plan, sheet: earlierSheet }
    : { state: 'sheetMissing', plan };
}

export function formatSpotLabel({ sheet }: Spot): string {
  return sheet ? formatSheetName(sheet) : 'Pinned on a plan';
}

/** Names the plan, or says why the sheet is not in it. */
export function formatSpotDetail({ state, plan, sheet }: Spot): string {
  if (state === 'planMissing') return 'The plan is no longer in this project';
  if (state === 'current') return plan.fileName;
  const reason =
    plan.sheetSet?.status === 'pending'
      ? `Version ${plan.versionNumber} is being prepared`
      : 'This sheet is no longer in the plan';
  return sheet ? `${reason}. Opens version ${sheet.versionNumber}` : reason;
}
