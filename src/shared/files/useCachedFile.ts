import { useQuery } from '@tanstack/react-query';
import type { Media } from '../api/types';
import type { LocalFile } from '../ports/fileStore';
import { useServices } from '../ports/services';
import { useSync } from '../session/hooks';
import { useIsOffline } from '../sync/hooks';
import { queryKeys, storagePaths } from '../sync/keys';

const RETRY_INTERVAL_MS = 3000;

/** A path in the file store, and the server route that supplies the file when it is absent. */
export interface FileLocation {
  path: string;
  route?: string;
}

/** Returns the local URI of a file, downloading it once. It then stays readable offline. */
export function useCachedFile(location: FileLocation | undefined) {
  const { files } = useServices();
  const { transport } = useSync();
  const isOffline = useIsOffline();
  const { path = '', route } = location ?? {};
  const { data, error, refetch } = useQuery<string | null>({
    queryKey: queryKeys.file(path),
    enabled: location !== undefined,
    staleTime: Infinity,
    refetchInterval: query =>
      query.state.status === 'error' &&
      !isOffline &&
      RETRY_INTERVAL_MS * query.state.errorUpdateCount,
    async queryFn() {
      if (route && !(await files.getUri(path))) await transport.download({ route, path });
      return files.getUri(path);
    },
  });
  return { uri: data ?? undefined, error, retry: refetch };
}

export type MediaVariant = 'grid' | 'feed' | 'content';

export type MediaReference = Pick<Media, 'id' | 'projectId' | 'versionNumber'> & {
  localFile?: LocalFile;
};

export function locateMedia(
  userId: string,
  media: MediaReference,
  variant: MediaVariant,
): FileLocation {
  if (media.localFile) return { path: media.localFile.path };
  return {
    path: `${storagePaths.mediaCache(userId, media.projectId, media.id)}/${media.versionNumber}-${variant}`,
    route:
      variant === 'content'
        ? `/media/${media.id}/content`
        : `/media/${media.id}/thumbnail?size=${variant}`,
  };
}

export function useMediaFile(media: MediaReference | undefined, variant: MediaVariant) {
  const { userId } = useSync();
  return useCachedFile(media && locateMedia(userId, media, variant));
}
