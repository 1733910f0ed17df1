import type { Media, Schemas, Sheet, SheetSet } from '../../../shared/api/types';
import { formatDay } from '../../../shared/format/dates';

export interface PlanSheet {
  plan: Media;
  sheet: Sheet;
}

/** A row of a virtualized grid of sheets. */
export type PlanRow = { key: string } & (
  | { type: 'heading'; label: string }
  | { type: 'sheets'; sheets: PlanSheet[] }
  | { type: 'match'; match: Schemas['DocumentMatch']; sheet: Sheet | undefined }
);

export function createHeadingRow(label: string, key = label): PlanRow {
  return { key, type: 'heading', label };
}

export function createSheetRows(plan: Media, sheets: Sheet[], columnCount: number): PlanRow[] {
  return Array.from({ length: Math.ceil(sheets.length / columnCount) }, (_row, index) => {
    const rowSheets = sheets.slice(index * columnCount, (index + 1) * columnCount);
    return {
      key: rowSheets[0]!.id,
      type: 'sheets',
      sheets: rowSheets.map(sheet => ({ plan, sheet })),
    };
  });
}

/** Formats "Version 3 · Jan 7". */
export function formatVersionLine({ versionNumber, revisedAt, createdAt }: Media): string {
  return `Version ${versionNumber} · ${formatDay(new Date(revisedAt ?? createdAt))}`;
}

/** Until a new version's sheets are ready, the grid keeps those of the previous version. */
export function selectGridSheets({ sheetSet }: Media): Pick<SheetSet, 'items' | 'earlierItems'> {
  if (sheetSet?.status !== 'pending') return sheetSet ?? { items: [], earlierItems: [] };
  const previousVersionNumber = sheetSet.earlierItems[0]?.versionNumber;
  return {
    items: sheetSet.earlierItems.filter(sheet => sheet.versionNumber === previousVersionNumber),
    earlierItems: sheetSet.earlierItems.filter(
      sheet => sheet.versionNumber !== previousVersionNumber,
    ),
  };
}
