import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { signedOutScreens } from '../features/auth';
import { signedOutInviteScreens } from '../features/members';
import { createQueryClient } from '../shared/sync/queryClient';
import { LinkHandler } from './LinkHandler';
import { StackNavigation } from './StackNavigation';

const screens = [...signedOutScreens, ...signedOutInviteScreens];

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
