import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { getPollIntervalMs } from '../domain/invites';

function getInvitesKey(projectId: string) {
  return queryKeys.projectResource(projectId, 'invites');
}

export function useInviteRefresh(projectId: string): () => Promise<void> {
  const { queryClient } = useSync();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: getInvitesKey(projectId) }),
    [queryClient, projectId],
  );
}

/** A project's open invites. They are not stored on the phone, because every action on one is online. */
export function useInvites(projectId: string, isManager: boolean) {
  const { api, realtime } = useSync();
  const refresh = useInviteRefresh(projectId);
  const { data, error, refetch } = useQuery({
    queryKey: getInvitesKey(projectId),
    queryFn: async () => {
      const params = { path: { id: projectId } };
      return (await unwrapReply(api.GET('/projects/{id}/invites', { params }))).items;
    },
    enabled: isManager,
    refetchInterval: query => getPollIntervalMs(query.state.data ?? []),
  });

  useEffect(() => realtime.subscribe('connect', () => void refresh()), [realtime, refresh]);
  useEffect(
    () =>
      realtime.subscribe<{ projectId: string }>('invite:changed', event => {
        if (event.projectId === projectId) void refresh();
      }),
    [realtime, refresh, projectId],
  );

  return {
    invites: isManager ? data : undefined,
    error: isManager ? error : null,
    refresh,
    /** Resolves the server's current list, or rejects. */
    fetchInvites: async () => (await refetch({ throwOnError: true })).data ?? [],
  };
}
