import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getDetailRoute } from '../features/inbox';
import { useIncomingLinks, type PendingLink } from '../shared/navigation/incomingLinks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { showToast } from '../shared/ui';

type Navigation = ReturnType<typeof useAppNavigation>;

const collections = {
  posts: { tab: 'posts', refType: 'post' },
  tasks: { tab: 'tasks', refType: 'task' },
  files: { tab: 'documents', refType: 'media' },
} as const;

/** Opens an item above its project, so that Back leads to the list that holds it. */
function openProjectLink(navigation: Navigation, link: Exclude<PendingLink, { type: 'invite' }>) {
  const { projectId } = link;
  if (link.type === 'project') return navigation.navigate('Project', { projectId });
  const { tab, refType } = collections[link.collection];
  navigation.navigate('Project', { projectId, tab });
  navigation.navigate(getDetailRoute({ projectId, refType, refId: link.itemId }));
}

/** Opens incoming links. A link that needs sign-in stays pending for the signed-in handler. */
export function LinkHandler({ isSignedIn }: { isSignedIn: boolean }) {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const { pendingLink, resetToken } = useStore(incomingLinks.store);

  useEffect(() => {
    if (!pendingLink) return;
    if (pendingLink.type === 'invite') {
      // The screen clears the link once the invite is accepted, unusable or dismissed.
      navigation.navigate('Invite', { token: pendingLink.token });
    } else if (isSignedIn) {
      incomingLinks.setPendingLink(undefined);
      openProjectLink(navigation, pendingLink);
    } else {
      showToast('Sign in to open that link.');
    }
  }, [pendingLink, isSignedIn, incomingLinks, navigation]);

  useEffect(() => {
    if (!resetToken) return;
    incomingLinks.clearResetToken();
    navigation.navigate('ResetPassword', { token: resetToken });
  }, [resetToken, incomingLinks, navigation]);

  return null;
}
