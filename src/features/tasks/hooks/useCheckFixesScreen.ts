import { useState } from 'react';
import type { Schemas } from '../../../shared/api/types';
import { useFailedOperation } from '../../../shared/items/useFailedOperation';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { useRowsById } from '../../../shared/sync/hooks';
import { showToast, withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { findNextIndex, isAwaitingCheck } from '../domain/fixes';

type Verdict = Pick<Schemas['CreateReview'], 'result' | 'note'>;

export function useCheckFixesScreen(project: ProjectView, taskIds: string[]) {
  const navigation = useAppNavigation();
  const sync = useSync();
  const tasksById = useRowsById(project.id, 'tasks', taskIds);
  const [index, setIndex] = useState(0);
  const tasks = taskIds.map(id => tasksById.get(id));
  const areAwaiting = tasks.map(task => task !== undefined && isAwaitingCheck(project, task));
  const task = tasks[index];
  const failedOperation = useFailedOperation(taskIds[index]!);

  function showNextFix() {
    const nextIndex = findNextIndex(areAwaiting, index);
    if (nextIndex === undefined) navigation.goBack();
    else setIndex(nextIndex);
  }

  async function reviewFix(verdict: Verdict) {
    if (!task) return;
    // The new review replaces a refused one.
    if (failedOperation?.change.type === 'task.review')
      await sync.discardOperation(failedOperation.id);
    const body = { ...verdict, base: { fixNumber: task.fixNumber } };
    await sync.enqueue({ type: 'task.review', projectId: project.id, rowId: task.id, body });
    showToast(`${verdict.result === 'accepted' ? 'Accepted' : 'Sent back'} “${task.title}”`);
    showNextFix();
  }

  return {
    index,
    task,
    isAwaiting: areAwaiting[index]!,
    hasNextFix: findNextIndex(areAwaiting, index) !== undefined,
    setIndex,
    showNextFix,
    acceptFix: withErrorToast(() => reviewFix({ result: 'accepted' })),
    sendFixBack: withErrorToast((note: string) => reviewFix({ result: 'sent_back', note })),
  };
}
