import { useStore } from 'zustand';
import { useServices, type CoreServices } from '../ports/services';
import { useSync } from '../session/hooks';
import type { SyncClient } from '../sync/syncClient';
import { DocumentCache } from './documentCache';
import { locateMedia, type MediaReference } from './mediaLocations';

const cachesBySession = new WeakMap<SyncClient, DocumentCache>();

function getDocumentCache(services: CoreServices, sync: SyncClient): DocumentCache {
  const cache = cachesBySession.get(sync) ?? new DocumentCache(services, sync);
  cachesBySession.set(sync, cache);
  return cache;
}

export function useDocumentCache(): DocumentCache {
  return getDocumentCache(useServices(), useSync());
}

export function useIsKept(media: MediaReference): boolean {
  return useStore(useDocumentCache().index, index => index.keptFiles[media.id] === media.projectId);
}

/** Returns the download progress of a file's content in percent, or undefined while none runs. */
export function useDownloadPercent(media: MediaReference): number | undefined {
  const { path } = locateMedia(useSync().userId, media, 'content');
  return useStore(useDocumentCache().progress, percentByPath => percentByPath[path]);
}
