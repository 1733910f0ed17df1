import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { CachedSource } from '../../../shared/sync/cachedSource';
import { getHandler } from '../../../shared/sync/changes';
import { indexRows, type Collection, type Rows } from '../../../shared/sync/collections';
import { useCachedSource, useRow } from '../../../shared/sync/hooks';
import { getLocalFile, type Operation } from '../../../shared/sync/operations';
import { listDiscardedOperations } from '../../../shared/sync/queueEdits';
import type { UnsentChange } from '../../../shared/sync/unsentChanges';
import { requestConfirmation, showToast, withErrorToast } from '../../../shared/ui';
import { useProjectList } from '../../projects';
import { formatDiscardWarning, getChangeSummary, getTypedText } from '../domain/descriptions';
import { listEditableFields } from '../domain/editableFields';
import { useDraftRecovery } from './useDraftRecovery';

/** Returns the row of an operation, also while a queued deletion hides it from other screens. */
function useTargetRow({ change }: Operation): Rows[Collection] | undefined {
  const { collection } = getHandler(change);
  const { collections } = useSync().cache.getProjectSources(change.projectId);
  const source = collections[collection] as CachedSource<Rows[Collection][]>;
  const { value: cachedRows } = useCachedSource(source);
  const shownRow = useRow(change.projectId, collection, change.rowId);
  return shownRow ?? (cachedRows && indexRows(cachedRows).get(change.rowId));
}

/** The details and actions of one card. An action that does not apply is undefined. */
export function useUnsentChange(
  { operation, uploads }: UnsentChange,
  openTextEditor: (operation: Operation) => void,
) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const saveAsDraft = useDraftRecovery();
  const { id, change, state } = operation;
  const { projectId, rowId } = change;
  const project = useProjectList().value?.find(candidate => candidate.id === projectId);
  const isWritable = project !== undefined && !project.archived;
  const hasContent = Boolean(getTypedText(change) || uploads.length > 0 || getLocalFile(change));

  function getEditAction() {
    if (state !== 'failed') return undefined;
    if (isWritable && change.type === 'post.create')
      return () => navigation.navigate('Compose', { projectId, postId: rowId });
    if (isWritable && change.type === 'task.create')
      return () => navigation.navigate('TaskEditor', { projectId, taskId: rowId });
    return listEditableFields(change).length > 0 ? () => openTextEditor(operation) : undefined;
  }

  async function confirmDiscard(target: Operation, dialog: { title: string; message: string }) {
    if (!(await requestConfirmation({ ...dialog, confirmLabel: 'Discard', isDestructive: true })))
      return;
    const current = sync.outbox.operations.find(candidate => candidate.id === target.id);
    if (current && current.state !== 'acknowledged') await sync.discardOperation(target.id);
    else showToast('This was already sent.');
  }

  const isDraftOffered =
    isWritable &&
    hasContent &&
    (state === 'obsolete' || (state === 'failed' && !getLocalFile(change)));
  return {
    projectName: project?.name ?? 'Former project',
    summary: getChangeSummary(change, useTargetRow(operation)),
    retryChange: state === 'failed' ? withErrorToast(() => sync.retryOperation(id)) : undefined,
    editChange: getEditAction(),
    saveAsDraft: isDraftOffered ? withErrorToast(() => saveAsDraft(id)) : undefined,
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
