import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { signedOutScreens } from '../features/auth';
import { signedOutInviteScreens } from '../features/members';
import { LinkHandler } from './LinkHandler';
import { StackNavigation } from './StackNavigation';

const screens = [...signedOutScreens, ...signedOutInviteScreens];

/** Calls fail at once without a connection, instead of pausing or retrying. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function SignedOutApp() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <StackNavigation screens={screens}>
        <LinkHandler isSignedIn={false} />
      </StackNavigation>
    </QueryClientProvider>
  );
}
