import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { formatList } from '../../../shared/format/text';
import { useFailedSendActions } from '../../../shared/items/useFailedSendActions';
import { confirmDeletion } from '../../../shared/items/confirmDeletion';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { PostRow } from '../../../shared/sync/collections';
import { showToast, withErrorToast, type SheetAction } from '../../../shared/ui';
import {
  canChangeAudience,
  confirmSharingWithClients,
  formatAudience,
  type ProjectView,
} from '../../projects';

/** Returns the actions that the user may take on a post. */
export function usePostActions(project: ProjectView, post: PostRow): SheetAction[] {
  const navigation = useAppNavigation();
  const sync = useSync();
  const failedSendActions = useFailedSendActions(post.pending);
  const hasFailed = failedSendActions.length > 0;
  const target = { projectId: project.id, rowId: post.id };
  const ownership = { ownerId: post.authorId };
  const isTeamOnly = post.visibility === 'team';
  const otherVisibility = isTeamOnly ? 'everyone' : 'team';

  async function toggleVisibility() {
    if (isTeamOnly && !(await confirmSharingWithClients(project.clients))) return;
    await sync.enqueue({ ...target, type: 'post.update', body: { visibility: otherVisibility } });
  }

  async function deletePost() {
    const isConfirmed = await confirmDeletion(sync, {
      rowId: post.id,
      title: 'Delete this post?',
      effect: 'Its comments and attachments go with it.',
    });
    if (!isConfirmed) return;
    await sync.enqueue({ ...target, type: 'post.delete', body: null });
    navigation.goBack();
    showToast('Post deleted');
  }

  const canLinkTask = post.kind === 'message' && !post.pending && !project.archived;
  const openTaskEditor = (type: 'task' | 'change_order') =>
    navigation.navigate('TaskEditor', { projectId: project.id, type, sourcePostId: post.id });

  const actions: (SheetAction | false)[] = [
    ...failedSendActions,
    canLinkTask &&
      project.can('editTask') && {
        label: 'Make a task',
        icon: ListPlus,
        onPress: () => openTaskEditor('task'),
      },
    canLinkTask &&
      project.can('writeChangeOrder') && {
        label: 'Make a change order',
        icon: FilePenLine,
        onPress: () => openTaskEditor('change_order'),
      },
    project.can('editText', ownership) && {
      label: 'Edit post',
      icon: Pencil,
      onPress: () => navigation.navigate('Compose', { projectId: project.id, postId: post.id }),
    },
    !hasFailed &&
      !isTeamOnly &&
      !post.notifiesClients &&
      project.role !== 'client' &&
      project.clients.length > 0 &&
      project.can('editText', ownership) && {
        label: `Notify ${formatList(project.clients.map(client => client.name))}`,
        detail: 'Shows you when they have seen it',
        icon: BellRing,
        onPress: withErrorToast(() =>
          sync.enqueue({ ...target, type: 'post.update', body: { notifiesClients: true } }),
        ),
      },
    !hasFailed &&
      canChangeAudience(project, post, post.authorId) && {
        label: isTeamOnly ? 'Show to everyone' : 'Make team only',
        detail: formatAudience(otherVisibility, project.clients),
        icon: isTeamOnly ? Users : Lock,
        onPress: withErrorToast(toggleVisibility),
      },
    !hasFailed &&
      project.can('manageItem', ownership) && {
        label: 'Delete post',
        icon: Trash2,
        isDestructive: true,
        onPress: withErrorToast(deletePost),
      },
  ];
  return actions.filter(action => action !== false);
}
