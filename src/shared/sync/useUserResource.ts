import { useCallback, useEffect } from 'react';
import { logRejection } from '../logging/logError';
import { useSync } from '../session/hooks';
import { useCachedSource, useIsOffline } from './hooks';

/** Reads a cached setting of the user, and pulls it on mount and when the connection returns. */
export function useUserResource<Value>(name: string, fetchValue: () => Promise<Value>) {
  const isOffline = useIsOffline();
  const resource = useSync().cache.getUserResource(name, fetchValue);
  const { value, error } = useCachedSource(resource);
  // The resource holds the error of a failed pull.
  const reload = useCallback(
    () => void resource.pull().catch(logRejection(`${name}.pull`)),
    [name, resource],
  );
  useEffect(reload, [reload, isOffline]);
  return { value, error, reload, pull: () => resource.pull() };
}
