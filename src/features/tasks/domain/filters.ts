import {
  filterRows,
  type FilterField,
  type FilterSelection,
} from '../../../shared/filters/matching';
import type { TaskRow } from '../../../shared/sync/collections';
import { foldCase } from '../../../shared/format/typedText';
import { createRoomFilter, type ProjectView } from '../../projects';
import { statusLabels, typeLabels } from './labels';
import { listTags } from './tags';

const UNASSIGNED_ID = 'unassigned';

function createOptions(labels: Record<string, string>) {
  return Object.entries(labels).map(([id, name]) => ({ id, name }));
}

/** Returns the filter fields of a project's task list. `tasks` supplies the tags. */
export function createTaskFilters(project: ProjectView, tasks: TaskRow[]): FilterField<TaskRow>[] {
  return [
    {
      name: 'assignee',
      label: 'Assignee',
      options: [
        ...project.assignees.map(({ userId, name }) => ({ id: userId, name })),
        { id: UNASSIGNED_ID, name: 'Unassigned' },
      ],
      getOptionIds: task =>
        task.isAssignedToClients
          ? project.clients.map(client => client.userId)
          : [task.assigneeId ?? UNASSIGNED_ID],
    },
    {
      name: 'status',
      label: 'Status',
      options: createOptions(statusLabels),
      getOptionIds: task => [task.status],
    },
    {
      name: 'tag',
      label: 'Tag',
      options: listTags(tasks).map(name => ({ id: foldCase(name), name })),
      getOptionIds: task => task.tags.map(foldCase),
    },
    {
      name: 'type',
      label: 'Type',
      options: createOptions(typeLabels),
      getOptionIds: task => [task.type],
    },
    createRoomFilter(project),
  ];
}

/** Returns the filter options that have a permanent chip above the list. */
export function listQuickFilters(userId: string) {
  return [
    { label: 'Mine', fieldName: 'assignee', id: userId },
    { label: 'Selections', fieldName: 'type', id: 'selection' },
    { label: 'Punch', fieldName: 'type', id: 'punch' },
  ];
}

/** Returns the type of a list that shows only selections or only punch items. */
export function getListedType(selection: FilterSelection) {
  return (['selection', 'punch'] as const).find(type => selection.type?.join() === type);
}

/** Returns the tasks that a progress summary counts: the listed ones, whatever their status. */
export function selectSummaryTasks(
  tasks: TaskRow[],
  fields: FilterField<TaskRow>[],
  selection: FilterSelection,
): TaskRow[] {
  return filterRows(tasks, fields, { ...selection, status: [] });
}
