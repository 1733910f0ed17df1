import type { FilterSelection } from '../../../shared/filters/matching';

export const reportTitles = {
  'task-list': 'Task list',
  'punch-list': 'Punch list',
  selections: 'Selections',
  'change-orders': 'Change orders',
};

export interface ReportOptions {
  report: keyof typeof reportTitles;
  groupBy: 'room' | 'assignee';
  includeTeamOnly: boolean;
}

/** The task list's filter fields, with their query parameters. */
const FILTER_PARAMETERS = { assignee: 'assigneeId', status: 'status', tag: 'tag', room: 'roomId' };

export function createReportRoute(
  projectId: string,
  { report, groupBy, includeTeamOnly }: ReportOptions,
  filter: FilterSelection,
): string {
  const filterParameters = Object.entries(FILTER_PARAMETERS).flatMap(([field, parameter]) =>
    (filter[field] ?? []).map(value => `${parameter}=${encodeURIComponent(value)}`),
  );
  const query = [
    `groupBy=${groupBy}`,
    `includeTeamOnly=${includeTeamOnly}`,
    ...filterParameters,
  ].join('&');
  return `/projects/${projectId}/reports/${report}?${query}`;
}

/** Returns a file name such as "Oak St Remodel - Punch list.pdf". */
export function createFileName(projectName: string, suffix: string): string {
  return `${projectName.replace(/[/\\:*?"<>|\s]+/g, ' ').trim()} - ${suffix}`;
}
