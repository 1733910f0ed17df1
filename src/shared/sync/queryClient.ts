import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { logError } from '../logging/logError';

/** Calls fail at once without a connection, instead of pausing or retrying. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: error => logError('query.run', error) }),
    mutationCache: new MutationCache({ onError: error => logError('mutation.run', error) }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
