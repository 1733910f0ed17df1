import { QueryClient } from '@tanstack/react-query';

/** Calls fail at once without a connection, instead of pausing or retrying. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
