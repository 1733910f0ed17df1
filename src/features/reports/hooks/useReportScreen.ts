import { useState } from 'react';
import type { Task } from '../../../shared/api/types';
import { filterRows, type FilterSelection } from '../../../shared/filters/matching';
import { getHandler } from '../../../shared/sync/changes';
import { indexRows } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import type { ProjectView } from '../../projects';
import { createTaskFilters, statusLabels } from '../../tasks';
import { formatUnsentWork } from '../domain/omissions';
import {
  createFileName,
  createReportRoute,
  reportTitles,
  type ReportOptions,
} from '../domain/reportRequest';
import { useSharedDownload } from './useSharedDownload';
import { useUnsentOperations } from './useUnsentOperations';

const reportedTypes = {
  'task-list': 'task',
  'punch-list': 'punch',
  selections: 'selection',
  'change-orders': 'change_order',
} as const;

function getInitialReport({ type }: FilterSelection): ReportOptions['report'] {
  if (type?.join() === 'change_order') return 'change-orders';
  if (type?.join() === 'selection') return 'selections';
  return type?.join() === 'punch' ? 'punch-list' : 'task-list';
}

function listFilterNames(
  project: ProjectView,
  { room = [], assignee = [], status = [], tag = [] }: FilterSelection,
): string[] {
  return [
    ...room.flatMap(roomId => project.getLabelName(roomId) ?? []),
    ...assignee.map(userId =>
      userId === 'unassigned' ? 'Unassigned' : project.getPerson(userId).name,
    ),
    ...status.map(value => statusLabels[value as Task['status']]),
    ...tag,
  ];
}

export function useReportScreen(project: ProjectView, listFilter: FilterSelection) {
  const download = useSharedDownload(project.id);
  const [options, setOptions] = useState<ReportOptions>({
    report: getInitialReport(listFilter),
    groupBy: 'room',
    includeTeamOnly: false,
  });
  const type = reportedTypes[options.report];
  // The change order report takes no filter, so that its rows add up to the running total.
  const filter = type === 'change_order' ? {} : listFilter;
  const tasks = useCollection(project.id, 'tasks').rows;
  const tasksById = indexRows(tasks);
  const reportedTasks = filterRows(tasks, createTaskFilters(project, tasks), {
    ...filter,
    type: [type],
  });
  // An unsent change can also take a task out of the filter, and a deleted task has no row.
  const unsentOperations = useUnsentOperations(project.id).filter(
    ({ change }) =>
      getHandler(change).collection === 'tasks' &&
      (tasksById.get(change.rowId)?.type ?? type) === type,
  );
  return {
    options,
    teamOnlyCount: reportedTasks.filter(task => task.visibility === 'team').length,
    unsentWorkMessage: formatUnsentWork(
      unsentOperations,
      ({ change }) => tasksById.get(change.rowId)?.title,
    ),
    filterNames: listFilterNames(project, filter),
    download,
    changeOptions: (changes: Partial<ReportOptions>) => setOptions({ ...options, ...changes }),
    shareReport: () =>
      download.start({
        route: createReportRoute(project.id, options, filter),
        name: createFileName(project.name, `${reportTitles[options.report]}.pdf`),
        mime: 'application/pdf',
      }),
  };
}
