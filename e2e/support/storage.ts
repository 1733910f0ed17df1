import { expect } from '@playwright/test';
import { collections } from '../../src/shared/sync/collectionDefinitions';

/** Calls `getAll` or `getAllKeys` on one of the preview's IndexedDB stores. */
function readStore(page, databaseName, storeName, method) {
  return page.evaluate(
    async ([database, store, methodName]) => {
      const getResult = request =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const connection = await getResult(globalThis.indexedDB.open(database));
      return getResult(connection.transaction(store).objectStore(store)[methodName]());
    },
    [databaseName, storeName, method],
  );
}

/** Waits until storage contains `text`, after which a restart must not lose it. */
export function waitForStoredDraft(page, text) {
  const readStorage = async () =>
    (await readStore(page, 'kingpost-storage', 'entries', 'getAll')).join();
  return expect.poll(readStorage).toContain(text);
}

function listFilePaths(page) {
  return readStore(page, 'kingpost-files', 'files', 'getAllKeys');
}

/** Waits until the phone has downloaded version `versionNumber` of `file`. */
export function waitForStoredVersion(page, file, versionNumber) {
  const expectedPath = expect.stringContaining(`${file.id}/${versionNumber}-content`);
  return expect.poll(() => listFilePaths(page)).toContainEqual(expectedPath);
}

/** Lists the files on the phone that are not uploaded yet. */
export async function listUploadPaths(page) {
  const paths = await listFilePaths(page);
  return paths.filter(path => path.startsWith('uploads/'));
}

/** Waits until every collection of `project` is stored, so that the phone can go offline. */
export function waitForStoredProject(page, project) {
  const manifestPattern = new RegExp(`${project.id}/\\w+/manifest$`);
  const listManifestKeys = async () =>
    (await readStore(page, 'kingpost-storage', 'entries', 'getAllKeys')).filter(key =>
      manifestPattern.test(key),
    );
  return expect.poll(listManifestKeys).toHaveLength(collections.length);
}
