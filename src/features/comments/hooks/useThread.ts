import { useRoute } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useMemo, useState } from 'react';
import type { Comment, Visibility } from '../../../shared/api/types';
import { useFailedSendActions } from '../../../shared/items/useFailedSendActions';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSync } from '../../../shared/session/hooks';
import type { CommentRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { requestConfirmation, withErrorToast, type SheetAction } from '../../../shared/ui';
import type { ProjectView } from '../../projects';

/** The post or task whose comments are shown. */
export interface Thread {
  project: ProjectView;
  parentType: Comment['parentType'];
  /** Only a post has `authorId`. */
  parent: { id: string; visibility: Visibility; createdAt: string; authorId?: string };
}

export function useThread({ project, parent }: Thread) {
  const sync = useSync();
  const { rows, isLoading, error } = useCollection(project.id, 'comments');
  const comments = useMemo(
    () => rows.filter(comment => comment.parentId === parent.id).reverse(),
    [rows, parent.id],
  );
  const { commentId, isEditingComment } = useRoute<ScreenProps<'PostDetail'>['route']>().params;
  // A copy of the row, so that typed text survives the comment's deletion by someone else.
  const [editedComment, setEditedComment] = useState(() =>
    isEditingComment ? comments.find(({ id }) => id === commentId) : undefined,
  );
  // The comment outlives `isVisible`, so that the sheet keeps its actions while it closes.
  const [menu, setMenu] = useState<{ isVisible: boolean; comment?: CommentRow }>({
    isVisible: false,
  });
  const failedSendActions = useFailedSendActions(menu.comment?.pending);

  async function deleteComment(rowId: string) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this comment?',
      message: 'It will be removed for everyone, along with its attachments.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sync.enqueue({ type: 'comment.delete', projectId: project.id, rowId, body: null });
    if (editedComment?.id === rowId) setEditedComment(undefined);
  }

  function listActions(comment: CommentRow): (SheetAction | false)[] {
    return [
      ...failedSendActions,
      project.can('editText', { ownerId: comment.authorId }) && {
        label: 'Edit comment',
        icon: Pencil,
        onPress: () => setEditedComment(comment),
      },
      failedSendActions.length === 0 && {
        label: 'Delete comment',
        icon: Trash2,
        isDestructive: true,
        onPress: withErrorToast(() => deleteComment(comment.id)),
      },
    ];
  }

  return {
    comments,
    isLoading,
    error,
    editedComment,
    finishEdit: () => setEditedComment(undefined),
    openMenu: useCallback((comment: CommentRow) => setMenu({ isVisible: true, comment }), []),
    menuProps: {
      isVisible: menu.isVisible,
      onClose: () => setMenu({ ...menu, isVisible: false }),
      actions: menu.comment ? listActions(menu.comment) : [],
    },
  };
}
