import { useState } from 'react';
import type { Task } from '../../../shared/api/types';
import type { FilterSelection } from '../../../shared/filters/matching';
import type { ProjectView } from '../../projects';
import { statusLabels } from '../../tasks';
import {
  createFileName,
  createReportRoute,
  reportTitles,
  type ReportOptions,
} from '../domain/reportRequest';
import { useSharedDownload } from './useSharedDownload';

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

export function useReportScreen(project: ProjectView, filter: FilterSelection) {
  const download = useSharedDownload(project.id);
  const [options, setOptions] = useState<ReportOptions>({
    report: filter.type?.join() === 'selection' ? 'selections' : 'punch-list',
    groupBy: 'room',
    includeTeamOnly: false,
  });
  return {
    options,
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
