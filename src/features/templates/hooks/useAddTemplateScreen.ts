import { useMemo, useState } from 'react';
import { addWorkingDays } from '../../../shared/calendar/workingDays';
import { getDateInZone } from '../../../shared/format/dates';
import type { TemplateRoutes } from '../../../shared/navigation/templateRoutes';
import { useSync } from '../../../shared/session/hooks';
import type { TaskCreation } from '../../../shared/sync/changes/taskBatches';
import { useIsCollectionComplete } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { jobTemplates } from '../domain/jobs';
import { copyProjectTasks } from '../domain/projectCopy';
import {
  createTemplateTasks,
  findDefaultAssigneeId,
  listTrades,
  type TradeAssignees,
} from '../domain/template';
import { useAddTasks } from './useAddTasks';
import { useSourceProject } from './useSourceProject';

/** An undated task sorts last. */
function getFirstDate({ startDate, dueDate }: TaskCreation): string {
  return startDate ?? dueDate ?? '9999-12-31';
}

export function useAddTemplateScreen(project: ProjectView, params: TemplateRoutes['AddTemplate']) {
  const { userId } = useSync();
  const today = getDateInZone(new Date(), project.timeZone);
  const [source, setSource] = useState(params.source ?? { jobName: 'Kitchen' as const });
  const [startDate, setStartDate] = useState(params.startDate ?? addWorkingDays(project, today, 1));
  const [chosenAssignees, setChosenAssignees] = useState<TradeAssignees>(new Map());
  const original = useSourceProject(source);
  const isOriginalComplete = useIsCollectionComplete(original.projectId ?? project.id, 'tasks');
  const { isAdding, addTasks } = useAddTasks(project.id);

  const templateTasks = useMemo(() => {
    if ('jobName' in source) return jobTemplates[source.jobName];
    if (!original.project || !original.tasks || !isOriginalComplete) return undefined;
    return copyProjectTasks(original.project, original.tasks, userId, project.currency);
  }, [source, original.project, original.tasks, isOriginalComplete, userId, project.currency]);

  const { trades, tasks } = useMemo(() => {
    const assignedTrades = listTrades(templateTasks ?? []).map(({ trade, taskCount }) => ({
      trade,
      taskCount,
      assigneeId: chosenAssignees.has(trade)
        ? chosenAssignees.get(trade)!
        : findDefaultAssigneeId(project, trade, userId),
    }));
    const assignees = new Map(assignedTrades.map(({ trade, assigneeId }) => [trade, assigneeId]));
    return {
      trades: assignedTrades,
      tasks: createTemplateTasks(templateTasks ?? [], project, startDate, assignees).sort(
        (first, second) => getFirstDate(first).localeCompare(getFirstDate(second)),
      ),
    };
  }, [templateTasks, chosenAssignees, project, startDate, userId]);

  return {
    today,
    source,
    setSource,
    startDate,
    setStartDate,
    isLoading: templateTasks === undefined,
    hasFailed: Boolean(original.error),
    trades,
    setAssignee: (trade: string, assigneeId: string | null) =>
      setChosenAssignees(new Map(chosenAssignees).set(trade, assigneeId)),
    tasks,
    finishDate: tasks
      .flatMap(task => task.dueDate ?? [])
      .sort()
      .at(-1),
    isAdding,
    addTasks: () => addTasks(tasks),
  };
}
