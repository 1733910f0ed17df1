import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useIncomingLinks } from '../../../shared/navigation/incomingLinks';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSessionManager } from '../../../shared/session/hooks';

export function useInviteWelcomeScreen(token: string) {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const { publicApi } = useSessionManager();
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invitePreview', token],
    queryFn: () => unwrapReply(publicApi.POST('/invites/preview', { body: { token } })),
  });

  // A used invite stays pending: after sign-in it opens the project of the member who used it.
  const isFinal = preview !== undefined && !['pending', 'accepted'].includes(preview.status);
  useEffect(() => {
    if (isFinal) incomingLinks.clearInvite(token);
  }, [isFinal, incomingLinks, token]);

  const email = (preview?.status === 'pending' && preview.email) || undefined;
  return {
    preview,
    error,
    retry: () => void refetch(),
    openSignUp: () => navigation.push('SignUp', { email }),
    openSignIn: () => navigation.push('SignIn', { email }),
    dismiss: () => {
      incomingLinks.clearInvite(token);
      navigation.goBack();
    },
  };
}
