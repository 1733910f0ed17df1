import { useMemo, useState } from 'react';
import type { TaskRoutes } from '../../../shared/navigation/taskRoutes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCurrentUser } from '../../../shared/session/hooks';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import { withErrorToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import {
  createMoveAction,
  formatMoveDistance,
  getFinishDates,
  listTasksFrom,
  planMoves,
} from '../domain/moves';
import { useBatchAction } from './useBatchAction';
import { endMultiSelect, toggleMember } from './useMultiSelect';
import { useToday } from './useToday';

/** A person without an account is notified only by e-mail. */
function isReachable({ contacts }: ProjectView, personId: string): boolean {
  return !contacts.some(({ id, receivesMail }) => id === personId && !receivesMail);
}

export function useMoveTasksScreen(project: ProjectView, params: TaskRoutes['MoveTasks']) {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const runAction = useBatchAction(project.id);
  const today = useToday(project.timeZone);
  const { rows: currentRows, isLoading, error } = useCollection(project.id, 'tasks');
  const [dayCount, setDayCount] = useState(params.dayCount || project.workingDays.length);
  const [reason, setReason] = useState(params.reason ?? '');
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  /** Keeps the preview from moving a second time while the screen closes. */
  const [submittedRows, setSubmittedRows] = useState<typeof currentRows>();
  const rows = submittedRows ?? currentRows;

  const { taskIds, firstDate = today } = params;
  const tasks = useMemo(() => {
    const ids = new Set(taskIds);
    return taskIds ? rows.filter(task => ids.has(task.id)) : listTasksFrom(rows, firstDate);
  }, [rows, taskIds, firstDate]);
  const moves = useMemo(() => planMoves(project, tasks, dayCount), [project, tasks, dayCount]);
  const includedMoves = moves.filter(({ task }) => !excludedIds.has(task.id));
  const assigneeIds = new Set(includedMoves.flatMap(({ task }) => task.assigneeId ?? []));
  const distance = formatMoveDistance(project, dayCount);

  async function submit() {
    setSubmittedRows(rows);
    try {
      await runAction(createMoveAction(includedMoves, distance, reason));
    } catch (submitError) {
      setSubmittedRows(undefined);
      throw submitError;
    }
    endMultiSelect(project.id);
    navigation.goBack();
  }

  return {
    isLoading,
    error,
    reload: usePullToRefresh().onRefresh,
    today,
    dayCount,
    setDayCount,
    reason,
    setReason,
    moves,
    includedCount: includedMoves.length,
    /** The selected tasks that are done or undated. */
    unmovableCount: tasks.length - moves.length,
    excludedIds,
    toggleTask: (taskId: string) => setExcludedIds(ids => toggleMember(ids, taskId)),
    finishDates: getFinishDates(rows, includedMoves),
    notifiedNames: [...assigneeIds]
      .filter(id => id !== userId && isReachable(project, id))
      .map(id => project.getPerson(id).name),
    isSubmitting: submittedRows !== undefined,
    submit: withErrorToast(submit),
  };
}
