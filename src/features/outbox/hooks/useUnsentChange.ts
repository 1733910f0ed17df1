import { retryWithConfirmation } from '../../../shared/items/retryWithConfirmation';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { getLocalFile, isRejected, type Operation } from '../../../shared/sync/operations';
import { listDiscardedOperations } from '../../../shared/sync/queueEdits';
import type { UnsentChange } from '../../../shared/sync/unsentChanges';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { useProjectList } from '../../projects';
import { formatDiscardWarning, getRejectionMessage, getTypedText } from '../domain/descriptions';
import { getReview, isFixOutdated, isRetryable } from '../domain/reviews';
import { useChangedItem } from './useChangedItem';
import { useDraftRecovery } from './useDraftRecovery';

export interface CardAction {
  label: string;
  onPress: () => void;
}

/** The details and actions of one card. */
export function useUnsentChange(
  { operation, uploads }: UnsentChange,
  openNameEditor: (operation: Operation) => void,
) {
  const navigation = useAppNavigation();
  const { fileSharer } = useServices();
  const sync = useSync();
  const saveAsDraft = useDraftRecovery();
  const { id, change, state } = operation;
  const { projectId, rowId } = change;
  const projects = useProjectList().value;
  const project = projects?.find(candidate => candidate.id === projectId);
  const isLost = projects !== undefined && !project;
  const isReadOnly = isLost || project?.archived === true;
  const { item, itemTitle } = useChangedItem(operation);
  const review = isReadOnly ? undefined : getReview(operation, item);
  const text = getTypedText(change);

  function getEditAction() {
    if (change.type === 'post.create' || change.type === 'post.update')
      return () => navigation.navigate('Compose', { projectId, postId: rowId });
    if (change.type === 'task.create' || change.type === 'task.update')
      return () => navigation.navigate('TaskEditor', { projectId, taskId: rowId });
    if (item?.collection === 'comments' && change.type !== 'comment.delete') {
      const { parentType, parentId } = item.row;
      const params = { projectId, commentId: rowId, isEditingComment: true };
      return parentType === 'post'
        ? () => navigation.navigate('PostDetail', { ...params, postId: parentId })
        : () => navigation.navigate('TaskDetail', { ...params, taskId: parentId });
    }
    const isRename = change.type === 'media.update' && change.body.fileName !== undefined;
    return isRename ? () => openNameEditor(operation) : undefined;
  }

  function openItem() {
    if (item?.collection === 'posts')
      navigation.navigate('PostDetail', { projectId, postId: rowId });
    else if (item?.collection === 'tasks')
      navigation.navigate('TaskDetail', { projectId, taskId: rowId });
    else navigation.navigate('VersionHistory', { projectId, mediaId: rowId });
  }

  /** The refused approval goes first, because a new one would wait behind it. */
  async function reviewSelection() {
    await sync.discardOperation(id);
    openItem();
  }

  function listActions(): CardAction[] {
    const actions: CardAction[] = [];
    const addAction = (label: string, run: () => Promise<unknown>) =>
      actions.push({ label, onPress: withErrorToast(run) });
    const { confirmation } = review ?? {};
    if (isReadOnly && text) addAction('Copy or share text', () => fileSharer.shareText(text));
    if (confirmation)
      addAction(confirmation.label, () => sync.retryOperation(id, confirmation.fields));
    else if (review && change.type === 'task.decide') addAction('Review', reviewSelection);
    else if (isRetryable(operation) && !isLost)
      addAction('Retry', () => retryWithConfirmation(sync, id));
    if (isReadOnly) return actions;
    if (isFixOutdated(operation)) return [{ label: 'Open', onPress: openItem }];
    if (operation.errorCode === 'content_unseen') {
      actions.push({ label: 'Open', onPress: openItem });
      // A new operation records what the phone shows now as seen.
      addAction('Show to everyone', () => sync.replaceOperation(id, change));
      return actions;
    }
    const editChange = state === 'failed' && getEditAction();
    if (editChange) actions.push({ label: 'Edit', onPress: editChange });
    const hasOwnFile = getLocalFile(change) !== undefined;
    if (hasOwnFile ? state === 'obsolete' : text || uploads.length > 0)
      addAction('Save as draft', () => saveAsDraft(id));
    return actions;
  }

  async function confirmDiscard(target: Operation, dialog: { title: string; message: string }) {
    if (!(await requestConfirmation({ ...dialog, confirmLabel: 'Discard', isDestructive: true })))
      return;
    const current = sync.outbox.operations.find(candidate => candidate.id === target.id);
    if (current && current.state !== 'acknowledged') await sync.discardOperation(target.id);
    else showToast('This was already sent.');
  }

  const hasError = isRejected(operation);
  return {
    projectName: project?.name ?? operation.projectName ?? 'Former project',
    itemTitle,
    text,
    isReadOnly,
    needsReview: review !== undefined,
    message: hasError ? (review?.message ?? getRejectionMessage(operation, isLost)) : undefined,
    actions: hasError ? listActions() : [],
    discardChange: withErrorToast(() =>
      confirmDiscard(operation, {
        title: 'Discard this change?',
        message: formatDiscardWarning(listDiscardedOperations(sync.outbox.operations, operation)),
      }),
    ),
    discardUpload: withErrorToast((upload: Operation) =>
      confirmDiscard(upload, {
        title: 'Send without this file?',
        message: `${getLocalFile(upload.change)?.name} will be discarded, and the rest will be sent.`,
      }),
    ),
  };
}
