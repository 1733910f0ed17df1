import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useOpenLinkedItem } from '../features/inbox';
import { useIncomingLinks } from '../shared/navigation/incomingLinks';
import { useAppNavigation } from '../shared/navigation/useAppNavigation';
import { showToast } from '../shared/ui';

const collections = {
  posts: { tab: 'posts', refType: 'post' },
  tasks: { tab: 'tasks', refType: 'task' },
  files: { tab: 'documents', refType: 'media' },
  updates: { tab: 'posts', refType: 'project' },
} as const;

/** Opens an item above its project, so that Back leads to the list that holds it. */
function ProjectLinkHandler() {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const link = useStore(incomingLinks.store, state => state.pendingLink);
  const openLinkedItem = useOpenLinkedItem();

  useEffect(() => {
    if (!link || link.type === 'invite') return;
    incomingLinks.setPendingLink(undefined);
    const { projectId } = link;
    if (link.type === 'project') return navigation.navigate('Project', { projectId });
    const { tab, refType } = collections[link.collection];
    navigation.navigate('Project', { projectId, tab });
    openLinkedItem({ projectId, refType, refId: link.itemId });
  }, [link, incomingLinks, navigation, openLinkedItem]);

  return null;
}

/** Opens incoming links. A link that needs sign-in stays pending for the signed-in handler. */
export function LinkHandler({ isSignedIn }: { isSignedIn: boolean }) {
  const navigation = useAppNavigation();
  const incomingLinks = useIncomingLinks();
  const { pendingLink, resetToken } = useStore(incomingLinks.store);

  useEffect(() => {
    // The screen clears the link once the invite is accepted, unusable or dismissed.
    if (pendingLink?.type === 'invite') navigation.navigate('Invite', { token: pendingLink.token });
    else if (pendingLink && !isSignedIn) showToast('Sign in to open that link.');
  }, [pendingLink, isSignedIn, navigation]);

  useEffect(() => {
    if (!resetToken) return;
    incomingLinks.clearResetToken();
    navigation.navigate('ResetPassword', { token: resetToken });
  }, [resetToken, incomingLinks, navigation]);

  return isSignedIn ? <ProjectLinkHandler /> : null;
}
