import path from 'node:path';
import { expect, test } from 'vitest';
import { listReferencedKeys, listStoredKeys } from '../../src/storage/blobInventory.js';
import { BLOB_DIRECTORY_NAME } from '../../src/storage/blobStore.js';
import { startTestServer } from '../../src/testing/testServer.js';
import { seedDemoData } from '../seed/index.js';

// A blob column with another name would be left out of backups, and its blobs removed as orphans.
test('the columns named *_key refer to exactly the blobs of the demo data', async () => {
  const { context } = await startTestServer({ clock: Date });
  await seedDemoData(context);
  await context.backgroundTasks.stop();

  const storedKeys = await listStoredKeys(
    path.join(context.config.dataDirectory, BLOB_DIRECTORY_NAME),
  );

  expect(storedKeys).not.toEqual([]);
  expect(listReferencedKeys(context.database.$client)).toEqual(new Set(storedKeys));
}, 120_000);
