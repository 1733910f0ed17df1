import { useCallback, useMemo, useState } from 'react';
import type { Member } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { useIsManager, type ProjectView } from '../../projects';
import type { Invite } from '../domain/invites';
import { createPeopleList } from '../domain/peopleList';
import { useInvites } from './useInvites';

export function usePeopleScreen(project: ProjectView) {
  const navigation = useAppNavigation();
  const isManager = useIsManager(project);
  const { invites, error, refresh: refreshInvites } = useInvites(project.id, isManager);
  const { refreshing, onRefresh } = usePullToRefresh();
  const items = useMemo(
    () => createPeopleList(project.members, invites ?? []),
    [project.members, invites],
  );
  // The selection outlasts `isSheetVisible`, so that a closing sheet keeps its content.
  const [selection, setSelection] = useState<{ member?: Member; invite?: Invite }>({});
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = useCallback((subject: { member: Member } | { invite: Invite }) => {
    setSelection(subject);
    setIsSheetVisible(true);
  }, []);

  return {
    items,
    isManager,
    isAlone: project.members.length === 1 && invites?.length === 0,
    inviteError: invites ? null : error,
    selection,
    sheetProps: { isVisible: isSheetVisible, onClose: () => setIsSheetVisible(false) },
    openSheet,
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
