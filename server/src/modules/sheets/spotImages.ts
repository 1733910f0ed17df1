import sharp from 'sharp';
import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { SheetRow } from '../../database/tables/sheets.js';
import { MEGABYTE, runDecodingJob } from '../images/decodingQueue.js';
import { findPinnedSheet } from './pins.js';
import type { Pin } from './schemas.js';

/** Where an item is pinned. */
export interface Spot {
  /** The caller decides whether its reader may see this plan. */
  plan: MediaRow;
  sheet: SheetRow;
  pin: Pin;
  /** Such as "A-101 · Floor plan". It names the version when the plan no longer has the sheet. */
  label: string;
  /** False when the sheet is only in an earlier version, which clients and trades cannot read. */
  isCurrent: boolean;
}

export const SPOT_IMAGE_SIZE = { width: 600, height: 400 };
/** The part of the sheet's longer side that the image spans. */
const VISIBLE_FRACTION = 0.3;
const MEMORY_BYTES = 100 * MEGABYTE;

export function formatSheetName({ number, title, pageNumber }: SheetRow): string {
  return [number ?? `Page ${pageNumber}`, title].filter(Boolean).join(' · ');
}

/** Returns undefined without a pin, and when the plan is deleted, moved or no longer a plan. */
export function findSpot(
  context: Context,
  item: { projectId: string; pin: Pin | null },
): Spot | undefined {
  const { pin } = item;
  const { plan, sheet } = (pin && findPinnedSheet(context, item.projectId, pin)) ?? {};
  if (!pin || !sheet || !plan?.isListed || !plan.sheetSet) return undefined;
  const isCurrent = sheet.versionNumber === plan.versionNumber;
  const label = formatSheetName(sheet) + (isCurrent ? '' : ` (version ${sheet.versionNumber})`);
  return { plan, sheet, pin, label, isCurrent };
}

function drawMarker(x: number, y: number): Buffer {
  const { width, height } = SPOT_IMAGE_SIZE;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <circle cx="${x}" cy="${y}" r="46" fill="#DC2626" fill-opacity="0.16" stroke="#DC2626" stroke-width="4"/>
      <circle cx="${x}" cy="${y}" r="15" fill="#DC2626" stroke="white" stroke-width="5"/>
    </svg>`,
  );
}

/** Draws the part of the sheet around the pin, with a marker, as a JPEG of `SPOT_IMAGE_SIZE`. */
export function drawSpot(
  context: Context,
  { sheet, pin }: Spot,
  request: { userId: string; signal?: AbortSignal },
): Promise<Buffer> {
  const { width, height } = SPOT_IMAGE_SIZE;
  const scale = Math.max(
    width / (Math.max(sheet.width, sheet.height) * VISIBLE_FRACTION),
    width / sheet.width,
    height / sheet.height,
  );
  const [sheetWidth, sheetHeight] = [
    Math.ceil(sheet.width * scale),
    Math.ceil(sheet.height * scale),
  ];
  const [x, y] = [pin.x * sheetWidth, pin.y * sheetHeight];
  const left = Math.round(Math.max(0, Math.min(sheetWidth - width, x - width / 2)));
  const top = Math.round(Math.max(0, Math.min(sheetHeight - height, y - height / 2)));
  return runDecodingJob({ ...request, priority: 'interactive', memoryBytes: MEMORY_BYTES }, () =>
    sharp(context.blobStore.getPath(sheet.imageKey!))
      .resize(sheetWidth, sheetHeight, { fit: 'fill' })
      .extract({ left, top, width, height })
      .composite([{ input: drawMarker(x - left, y - top) }])
      .jpeg({ quality: 70 })
      .toBuffer(),
  );
}
