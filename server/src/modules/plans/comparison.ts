import type { Context } from '../../context.js';
import { createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { MEGABYTE, runDecodingJob } from '../images/decodingQueue.js';
import { WEBP_OPTIONS } from '../sheets/indexing/rendering.js';
import { drawComparison } from '../sheets/revisions/differences.js';
import { findLatestSheet } from '../sheets/rows.js';
import { loadReadableRow } from '../sync/access.js';
import { loadSheet, type SheetParams } from './access.js';

const MEMORY_BYTES = 200 * MEGABYTE;

/** Returns a WebP that overlays a sheet with an earlier version of it. */
export function compareVersions(
  context: Context,
  caller: Caller,
  params: SheetParams,
  { version, earlierVersion }: { version?: number; earlierVersion?: number },
  signal: AbortSignal,
): Promise<Buffer> {
  const { member } = loadReadableRow(context, caller.userId, 'media', params.id);
  authorize(member, 'readVersionHistory');
  const after = loadSheet(context, caller, params, version);
  const before = earlierVersion
    ? loadSheet(context, caller, params, earlierVersion)
    : findLatestSheet(context, { ...after, versionNumber: after.versionNumber - 1 }, after.id);
  if (!before) throw createNotFoundError('earlier version of the sheet', after.id);

  const { blobStore } = context;
  const request = {
    userId: caller.userId,
    priority: 'interactive',
    memoryBytes: MEMORY_BYTES,
    signal,
  } as const;
  return runDecodingJob(request, async () => {
    const image = await drawComparison(
      [blobStore.getPath(before.imageKey!), blobStore.getPath(after.imageKey!)],
      after,
    );
    return image.webp({ ...WEBP_OPTIONS, smartSubsample: true }).toBuffer();
  });
}
