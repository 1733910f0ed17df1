import { v4 as generateUuid } from 'uuid';
import type { Schemas, Task } from '../../../shared/api/types';
import { useFailedOperation } from '../../../shared/items/useFailedOperation';
import { useSync } from '../../../shared/session/hooks';
import { useRowsById } from '../../../shared/sync/hooks';
import { createDecisionBase } from '../domain/decisions';

type Answer = Pick<Schemas['CreateDecision'], 'optionId' | 'answer' | 'signedName' | 'note'>;

/** Returns a function that queues an answer to the offer that is on the screen. */
export function useDecision(task: Task) {
  const sync = useSync();
  const failedOperation = useFailedOperation(task.id);
  const filesById = useRowsById(task.projectId, 'media', task.mediaIds);
  return async function sendDecision(answer: Answer): Promise<void> {
    // The new answer replaces a refused one.
    if (failedOperation?.change.type === 'task.decide')
      await sync.discardOperation(failedOperation.id);
    const body = { ...answer, id: generateUuid(), base: createDecisionBase(task, filesById) };
    await sync.enqueue({ type: 'task.decide', projectId: task.projectId, rowId: task.id, body });
  };
}
