import { useQuery } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';

export function useTimeZones(isEnabled: boolean) {
  const { api } = useSync();
  return useQuery({
    queryKey: queryKeys.userResource('timeZones'),
    queryFn: async () => (await unwrapReply(api.GET('/time-zones'))).items,
    enabled: isEnabled,
    staleTime: Infinity,
  });
}

/** The rooms and categories that a new project starts with. */
export function useProjectDefaults() {
  const { api } = useSync();
  return useQuery({
    queryKey: queryKeys.userResource('projectDefaults'),
    queryFn: () => unwrapReply(api.GET('/project-defaults')),
    staleTime: Infinity,
  });
}
