import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Pin } from '../../../shared/api/types';
import { logRejection } from '../../../shared/logging/logError';
import { readJson, writeJson } from '../../../shared/ports/keyValueStore';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys, storagePaths } from '../../../shared/sync/keys';

export type SheetAddress = Pick<Pin, 'mediaId' | 'sheetId'>;

function useStorageKey(projectId: string): string {
  return `${storagePaths.projectCache(useSync().userId, projectId)}/lastSheets`;
}

/** The last sheet that was opened in each plan, the latest first. Undefined until it is read. */
export function useLastSheets(projectId: string): SheetAddress[] | undefined {
  const { storage } = useServices();
  const storageKey = useStorageKey(projectId);
  return useQuery({
    queryKey: queryKeys.projectResource(projectId, 'lastSheets'),
    queryFn: async () =>
      (await readJson<SheetAddress[]>(storage, storageKey).catch(
        logRejection('lastSheets.read'),
      )) ?? [],
    staleTime: Infinity,
  }).data;
}

export function useRememberSheet(
  projectId: string,
  mediaId: string,
  sheetId: string | undefined,
): void {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = useStorageKey(projectId);
  const lastSheets = useLastSheets(projectId);
  const isRead = lastSheets !== undefined;
  const rememberSheet = useEffectEvent((address: SheetAddress) => {
    const addresses = [address, ...lastSheets!.filter(other => other.mediaId !== address.mediaId)];
    queryClient.setQueryData(queryKeys.projectResource(projectId, 'lastSheets'), addresses);
    writeJson(storage, storageKey, addresses).catch(logRejection('lastSheets.write'));
  });
  useEffect(() => {
    if (isRead && sheetId) rememberSheet({ mediaId, sheetId });
  }, [isRead, mediaId, sheetId]);
}
