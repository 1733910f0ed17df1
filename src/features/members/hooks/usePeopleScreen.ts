import { useCallback, useMemo, useState } from 'react';
import type { Contact, Member } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { showToast } from '../../../shared/ui';
import { useIsManager, type ProjectView } from '../../projects';
import type { Invite } from '../domain/invites';
import { createPeopleList } from '../domain/peopleList';
import { useInvites } from './useInvites';

interface Selection {
  member?: Member;
  invite?: Invite;
  contact?: Contact;
}

export function usePeopleScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const isManager = useIsManager(project);
  const { invites, error, refresh: refreshInvites } = useInvites(project.id, isManager);
  const { refreshing, onRefresh } = usePullToRefresh();
  const items = useMemo(
    () =>
      createPeopleList(project.members, invites ?? [], {
        contacts: project.contacts,
        isAddingAllowed: project.can('manageProject'),
      }),
    [project, invites],
  );
  // The selection outlasts `isSheetVisible`, so that a closing sheet keeps its content.
  const [selection, setSelection] = useState<Selection>({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isContactFormVisible, setIsContactFormVisible] = useState(false);
  const openSheet = useCallback((subject: Selection) => {
    setSelection(subject);
    setIsSheetVisible(true);
  }, []);

  return {
    items,
    isManager,
    isAlone: project.members.length === 1 && project.contacts.length === 0 && invites?.length === 0,
    inviteError: invites ? null : error,
    selection,
    sheetProps: { isVisible: isSheetVisible, onClose: () => setIsSheetVisible(false) },
    openSheet,
    openContactForm: () => setIsContactFormVisible(true),
    contactFormProps: {
      projectId: project.id,
      isVisible: isContactFormVisible,
      onSaved: (contact: Contact) =>
        showToast(`Added ${contact.name}`, {
          label: 'Job link',
          onPress: () => openSheet({ contact }),
        }),
      onClose: () => setIsContactFormVisible(false),
    },
    openInviteEditor: () => navigation.navigate('InvitePeople', { projectId: project.id }),
    refreshProps: {
      refreshing,
      onRefresh: () => {
        onRefresh();
        void refreshInvites();
      },
    },
  };
}
