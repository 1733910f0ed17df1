import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { unwrapReply } from '../api/client';
import type { Schemas } from '../api/types';
import { useSync } from '../session/hooks';
import { useIsOffline } from '../sync/hooks';
import { queryKeys } from '../sync/keys';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;
const NO_MATCHES: Schemas['DocumentMatch'][] = [];

/** Searches the words inside PDFs, which only the server has. Without a scope it covers all projects. */
export function useDocumentMatches(
  text: string,
  scope: { projectId?: string; mediaId?: string } = {},
) {
  const { api } = useSync();
  const isOffline = useIsOffline();
  const query = text.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const { data, error } = useQuery({
    queryKey: [...queryKeys.userResource('documentMatches'), query, scope],
    queryFn: () =>
      unwrapReply(api.GET('/search/documents', { params: { query: { query, ...scope } } })),
    enabled: isSearchable && query === debouncedQuery && !isOffline,
    gcTime: 0,
  });
  const isUnavailable = isSearchable && !data && (isOffline || error !== null);
  return {
    matches: data?.items ?? NO_MATCHES,
    isSearching: isSearchable && !data && !isUnavailable,
    /** Whether the server could not be asked. */
    isUnavailable,
  };
}
