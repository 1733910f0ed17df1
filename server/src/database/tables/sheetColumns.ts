import { text } from 'drizzle-orm/sqlite-core';

export const sheetSetStatuses = ['pending', 'ready', 'failed'] as const;
export const sheetFailures = [
  'locked',
  'damaged',
  'too_complex',
  'too_many_pages',
  'not_pdf',
] as const;
export const sheetChanges = ['new', 'changed', 'same'] as const;

export type SheetFailure = (typeof sheetFailures)[number];
export type SheetChange = (typeof sheetChanges)[number];

/** In fractions of the upright sheet's width and height. */
export interface Region {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Sheet {
  id: string;
  versionNumber: number;
  pageNumber: number;
  number: string | null;
  title: string | null;
  change: SheetChange | null;
  width: number;
  height: number;
}

/** A plan's sheets as phones receive them. The `sheets` table is its source. */
export interface SheetSet {
  status: (typeof sheetSetStatuses)[number];
  failure: SheetFailure | null;
  items: Sheet[];
  /** The last version of each sheet that is not among `items`. */
  earlierItems: Sheet[];
}

export interface StoredPin {
  mediaId: string;
  sheetId: string;
  x: number;
  y: number;
  /** Whether the plan is team-only or in another project, so that a client's copy omits the pin. */
  isTeamOnly: boolean;
}

export function createPinColumn() {
  return text({ mode: 'json' }).$type<StoredPin>();
}
