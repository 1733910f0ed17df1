import { useCallback } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { isRejected } from '../../../shared/sync/operations';
import { showToast } from '../../../shared/ui';
import { createDraftAttachment } from '../../attachments';
import { usePostDraftWriter } from '../../posts';
import { getRecoverableContent } from '../domain/recovery';

/** Returns a function that moves a rejected operation's text and files to the project's post draft. */
export function useDraftRecovery() {
  const navigation = useAppNavigation();
  const sync = useSync();
  const appendToDraft = usePostDraftWriter();
  return useCallback(
    async (operationId: string): Promise<void> => {
      const { value: projects } = await sync.cache.projects.load();
      const { operations } = sync.outbox;
      const operation = operations.find(({ id }) => id === operationId);
      const content =
        operation && isRejected(operation) && getRecoverableContent(operations, operation);
      if (!content) return;
      const { projectId, body } = operation.change;
      const isClient = projects?.find(({ id }) => id === projectId)?.role === 'client';
      // The audience of a deleted item is unknown, so its draft starts with the narrowest one.
      const visibility = (body && 'visibility' in body && body.visibility) || 'team';
      await appendToDraft(projectId, {
        text: content.text,
        attachments: content.files.map(createDraftAttachment),
        visibility: isClient ? 'everyone' : visibility,
      });
      await sync.discardOperation(operationId, { shouldRetainFiles: true });
      showToast('Saved as a draft post', {
        label: 'Open',
        onPress: () => navigation.navigate('Compose', { projectId }),
      });
    },
    [appendToDraft, navigation, sync],
  );
}
