import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { ApiError } from '../../../shared/api/errors';
import { useIncomingLinks } from '../../../shared/navigation/incomingLinks';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { SyncClient } from '../../../shared/sync/syncClient';
import { showToast, withErrorToast } from '../../../shared/ui';
import { useSignOut } from '../../account';
import type { UnavailableStatus } from '../domain/invites';
import { roleTexts } from '../domain/roles';

type JoinResult =
  | { status: 'member'; projectId: string }
  | { status: 'wrongAddress'; maskedEmail: string }
  | { status: UnavailableStatus };

async function joinProject({ api, puller }: SyncClient, token: string): Promise<JoinResult> {
  const preview = await unwrapReply(api.POST('/invites/preview', { body: { token } }));
  if (preview.status === 'accepted') {
    // The user opened their own link again, or the reply to their acceptance was lost.
    const { items } = await unwrapReply(api.GET('/projects'));
    const isMember = items.some(({ id }) => id === preview.projectId);
    return isMember ? { status: 'member', projectId: preview.projectId } : preview;
  }
  if (preview.status !== 'pending') return preview;
  try {
    const project = await unwrapReply(api.POST('/invites/accept', { body: { token } }));
    // A former member's phone treats the project as lost until it is in the list again.
    await puller.pullProjectList();
    showToast(`You joined as ${roleTexts[project.role].phrase}`);
    return { status: 'member', projectId: project.id };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invite_wrong_address')) throw error;
    return { status: 'wrongAddress', maskedEmail: preview.maskedEmail };
  }
}

export function useJoinProjectScreen(token: string) {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const signOut = useSignOut();
  const sync = useSync();
  const {
    mutate: join,
    data: result,
    error,
  } = useMutation({
    mutationFn: (inviteToken: string) => joinProject(sync, inviteToken),
  });

  useEffect(() => join(token), [join, token]);

  // Signing out unmounts the navigator without this event, so the link stays for the next account.
  useEffect(
    () => navigation.addListener('beforeRemove', () => incomingLinks.clearInvite(token)),
    [navigation, incomingLinks, token],
  );

  useEffect(() => {
    if (!result || result.status === 'wrongAddress') return;
    incomingLinks.clearInvite(token);
    if (result.status === 'member') navigation.replace('Project', { projectId: result.projectId });
  }, [result, token, incomingLinks, navigation]);

  return {
    result,
    error,
    retry: () => join(token),
    switchAccount: withErrorToast(signOut),
    dismiss: () => navigation.goBack(),
  };
}
