import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { useIsOffline } from '../sync/hooks';
import { queryKeys } from '../sync/keys';
import { queueKeptFile, queueThumbnailDownload } from './downloadQueue';
import {
  locateMedia,
  type FileLocation,
  type MediaReference,
  type MediaVariant,
} from './mediaLocations';
import { useDocumentCache } from './useDocumentCache';

export { locateMedia, type FileLocation, type MediaReference, type MediaVariant };

const RETRY_STEP_MS = 2000;
const MAX_RETRY_INTERVAL_MS = 30_000;

/** Holds the latest failure of `path`, which the query clears for the duration of each retry. */
function useLastError(path: string, error: Error | null): Error | null {
  const [failure, setFailure] = useState({ path, error });
  if (error && error !== failure.error) setFailure({ path, error });
  return error ?? (failure.path === path ? failure.error : null);
}

interface FileQueryOptions {
  /** Replaces the download of the location's route. */
  fetchContent?: () => Promise<unknown>;
  /** Gives the download its own query, so that opening the file does not wait in its queue. */
  isInBackground?: boolean;
}

/** Returns the local URI of a file. A failed download repeats for as long as the file is shown. */
function useFileQuery(
  location: FileLocation | undefined,
  { fetchContent, isInBackground }: FileQueryOptions = {},
) {
  const { files } = useServices();
  const { transport, queryClient } = useSync();
  const isOffline = useIsOffline();
  const { path = '', route } = location ?? {};
  const { data, error, refetch } = useQuery<string | null>({
    queryKey: [...queryKeys.file(path), ...(isInBackground ? ['background'] : [])],
    enabled: location !== undefined,
    staleTime: Infinity,
    // Content can be evicted once nothing shows it, so its URI must not outlive its last observer.
    ...(fetchContent && { gcTime: 0 }),
    refetchInterval: ({ state }) =>
      state.status === 'error' &&
      Math.min(RETRY_STEP_MS * state.errorUpdateCount, MAX_RETRY_INTERVAL_MS),
    async queryFn({ signal }) {
      if (fetchContent) await fetchContent();
      else if (route && !(await files.getUri(path)))
        await queueThumbnailDownload(path, signal, () => transport.download({ route, path }));
      return files.getUri(path);
    },
  });
  const lastError = useLastError(path, error);

  const retryAfterFailure = useEffectEvent(() => {
    if (error) void refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (!isOffline) retryAfterFailure();
  }, [isOffline]);

  /** Replaces a stored copy that does not open. */
  async function downloadAgain() {
    await files.remove(path);
    await queryClient.resetQueries({ queryKey: queryKeys.file(path) });
  }

  return {
    downloadAgain: route ? downloadAgain : undefined,
    uri: data ?? undefined,
    error: data ? null : lastError,
    retry: refetch,
  };
}

/** Returns the local URI of a file, downloading it once. It then stays readable offline. */
export function useCachedFile(location: FileLocation | undefined, options?: FileQueryOptions) {
  return useFileQuery(location, options);
}

/** Like `useCachedFile`, for a thumbnail or for content, which the bounded cache holds. */
export function useMediaFile(media: MediaReference | undefined, variant: MediaVariant) {
  const { userId } = useSync();
  const documentCache = useDocumentCache();
  return useFileQuery(
    media && locateMedia(userId, media, variant),
    media && variant === 'content' ? { fetchContent: () => documentCache.fetchContent(media) } : {},
  );
}

/** Downloads the content of a file with "Keep on this phone", without delaying an opened file. */
export function useKeptFileDownload(media: MediaReference | undefined): void {
  const { userId } = useSync();
  const documentCache = useDocumentCache();
  useFileQuery(media && locateMedia(userId, media, 'content'), {
    fetchContent: media && (() => queueKeptFile(() => documentCache.fetchContent(media))),
    isInBackground: true,
  });
}
