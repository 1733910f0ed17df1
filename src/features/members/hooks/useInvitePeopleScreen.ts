import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { getUserMessage } from '../../../shared/api/errors';
import type { Role } from '../../../shared/api/types';
import { formatCount, formatList } from '../../../shared/format/text';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import { showToast } from '../../../shared/ui';
import { useDiscardConfirmation, type ProjectView } from '../../projects';
import { parseAddresses } from '../domain/addresses';
import { getInviteRole } from '../domain/inviteRoles';
import type { Invite } from '../domain/invites';
import { sendInvites, type InviteResults } from '../domain/sendInvites';
import { useInviteActions } from './useInviteActions';
import { useInvites } from './useInvites';

function formatInvalidEntries(entries: string[]): string {
  const verb = entries.length === 1 ? "isn't an e-mail address" : "aren't e-mail addresses";
  return `${formatList(entries.map(entry => `“${entry}”`))} ${verb}.`;
}

export function useInvitePeopleScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const { api } = useSync();
  const { invites = [], refresh: refreshInvites, fetchInvites } = useInvites(project.id, true);
  const { shareInvite } = useInviteActions(project);
  const params = { path: { id: project.id } };
  const [text, setText] = useState('');
  // The least privileged role is the default, so that an unchanged picker grants no extra access.
  const [role, setRole] = useState<Role>('client');
  const [pickedAddresses, setPickedAddresses] = useState<string[]>([]);
  const [chosenRoles, setChosenRoles] = useState<Record<string, Role>>({});
  const [error, setError] = useState<string>();
  const { allowLeaving } = useDiscardConfirmation(text.trim() !== '' || pickedAddresses.length > 0);
  const { data: suggestions = [] } = useQuery({
    queryKey: queryKeys.projectResource(project.id, 'inviteSuggestions'),
    queryFn: async () =>
      (await unwrapReply(api.GET('/projects/{id}/invite-suggestions', { params }))).items,
  });

  const { addresses: typedAddresses, invalidEntries } = parseAddresses(text);
  const addresses = [...new Set([...typedAddresses, ...pickedAddresses])];
  const pickedPeople = suggestions.filter(({ email }) => pickedAddresses.includes(email));
  const getRole = (email: string, openInvites = invites) =>
    getInviteRole(email, { chosenRoles, openInvites, pickedPeople, defaultRole: role });

  function announceInvites([invite, ...otherInvites]: Invite[]) {
    if (!invite) return;
    if (otherInvites.length > 0)
      return showToast(`Invited ${formatCount(otherInvites.length + 1, 'person', 'people')}`);
    showToast(`Invited ${invite.email}`, {
      label: 'Share link',
      onPress: () => shareInvite(invite),
    });
  }

  function handleResults({ sentInvites, unsentAddresses, messages }: InviteResults) {
    void refreshInvites();
    announceInvites(sentInvites);
    if (unsentAddresses.length === 0) {
      allowLeaving();
      return navigation.goBack();
    }
    setError(messages.join('\n'));
    if (sentInvites.length === 0) return;
    // Only the unsent addresses stay, so that a second attempt invites no one twice.
    setText(typedAddresses.filter(email => unsentAddresses.includes(email)).join('\n'));
    setPickedAddresses(pickedAddresses.filter(email => unsentAddresses.includes(email)));
  }

  const sending = useMutation({
    async mutationFn() {
      // Another Pro may have invited one of the addresses since the list was loaded.
      const openInvites = await fetchInvites();
      return sendInvites(addresses, email => {
        const body = { email, role: getRole(email, openInvites) };
        return unwrapReply(api.POST('/projects/{id}/invites', { params, body }));
      });
    },
    onError: failure => setError(getUserMessage(failure)),
  });

  function submit() {
    if (invalidEntries.length > 0) return setError(formatInvalidEntries(invalidEntries));
    if (addresses.length === 0) return setError('Enter at least one e-mail address.');
    setError(undefined);
    sending.mutate(undefined, { onSuccess: handleResults });
  }

  const toggleSuggestion = useCallback((email: string) => {
    setError(undefined);
    setPickedAddresses(current =>
      current.includes(email) ? current.filter(other => other !== email) : [...current, email],
    );
  }, []);

  const chooseRole = useCallback(
    (email: string, chosenRole: Role) =>
      setChosenRoles(current => ({ ...current, [email]: chosenRole })),
    [],
  );

  return {
    text,
    changeText: (value: string) => {
      setText(value);
      setError(undefined);
    },
    role,
    setRole,
    getRole,
    chooseRole,
    repeatedInvites: invites.filter(({ email }) => typedAddresses.includes(email)),
    suggestions,
    pickedAddresses,
    toggleSuggestion,
    addressCount: addresses.length,
    error,
    isSending: sending.isPending,
    submit,
  };
}
