import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser, useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { useStoredMarks } from '../../../shared/sync/useStoredMarks';
import { showToast, withErrorToast } from '../../../shared/ui';
import { roleTexts } from '../domain/roles';

const queryKey = queryKeys.userResource('receivedInvites');

/** A resent invite has a new expiry, so it shows again after a dismissal. */
function getInviteMark({ id, expiresAt }: { id: string; expiresAt: string }): string {
  return `${id} ${expiresAt}`;
}

/** The pending invites to the user's confirmed address. */
export function useReceivedInvites() {
  const navigation = useAppNavigation();
  const { api, puller, realtime, queryClient } = useSync();
  const { marks, setMarks } = useStoredMarks('dismissedInvites');
  const { data: invites = [] } = useQuery({
    queryKey,
    queryFn: async () => (await unwrapReply(api.GET('/me/invites'))).items,
    enabled: useCurrentUser().isEmailConfirmed,
  });

  useEffect(() => {
    const refresh = () => void queryClient.invalidateQueries({ queryKey });
    const unsubscribers = ['connect', 'invite:received'].map(event =>
      realtime.subscribe(event, refresh),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [realtime, queryClient]);

  const joining = useMutation({
    async mutationFn(id: string) {
      const project = await unwrapReply(
        api.POST('/me/invites/{id}/accept', { params: { path: { id } } }),
      );
      await puller.pullProjectList();
      showToast(`You joined as ${roleTexts[project.role].phrase}`);
      navigation.navigate('Project', { projectId: project.id });
    },
    onError: error => showToast(getUserMessage(error)),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });

  const isDismissed = (mark: string) => marks?.includes(mark) ?? true;
  return invites
    .filter(invite => !isDismissed(getInviteMark(invite)))
    .map(invite => ({
      invite,
      isJoining: joining.isPending && joining.variables === invite.id,
      join: () => joining.mutate(invite.id),
      dismiss: withErrorToast(() =>
        setMarks([...invites.map(getInviteMark).filter(isDismissed), getInviteMark(invite)]),
      ),
    }));
}
