import { LRUCache } from 'lru-cache';
import sharp, { type OutputInfo } from 'sharp';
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

interface DecodedSheet {
  data: Buffer;
  info: OutputInfo;
}

/** By image key. A report draws many spots of few sheets, and decoding takes most of a spot's time. */
const decodedSheets = new LRUCache<string, DecodedSheet>({
  max: 3,
  ttl: 10_000,
  ttlAutopurge: true,
});

function formatSheetName({ number, title, pageNumber }: SheetRow): string {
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

/** Decodes a sheet at the scale of its spots, which is large enough to fill a spot's image. */
function decodeSheet({ blobStore }: Context, sheet: SheetRow): Promise<DecodedSheet> {
  const { width, height } = SPOT_IMAGE_SIZE;
  const side = width / VISIBLE_FRACTION;
  const scale = side / Math.max(sheet.width, sheet.height);
  return sharp(blobStore.getPath(sheet.imageKey!))
    .resize(
      Math.max(width, Math.round(sheet.width * scale)),
      Math.max(height, Math.round(sheet.height * scale)),
      { fit: 'fill' },
    )
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Draws the part of the sheet around the pin, with a marker, as a JPEG of `SPOT_IMAGE_SIZE`. */
export function drawSpot(
  context: Context,
  { sheet, pin }: Spot,
  request: { userId: string; signal?: AbortSignal },
): Promise<Buffer> {
  const { width, height } = SPOT_IMAGE_SIZE;
  return runDecodingJob(
    { ...request, priority: 'interactive', memoryBytes: MEMORY_BYTES },
    async () => {
      const decodedSheet =
        decodedSheets.get(sheet.imageKey!) ?? (await decodeSheet(context, sheet));
      decodedSheets.set(sheet.imageKey!, decodedSheet);
      const { data, info } = decodedSheet;
      const [x, y] = [pin.x * info.width, pin.y * info.height];
      const left = Math.round(Math.max(0, Math.min(info.width - width, x - width / 2)));
      const top = Math.round(Math.max(0, Math.min(info.height - height, y - height / 2)));
      return sharp(data, {
        raw: { width: info.width, height: info.height, channels: info.channels },
      })
        .extract({ left, top, width, height })
        .composite([{ input: drawMarker(x - left, y - top) }])
        .jpeg({ quality: 70 })
        .toBuffer();
    },
  );
}
