import { useMemo } from 'react';
import type { TemplateSource } from '../../../shared/navigation/templateRoutes';
import { useTasksOfProjects } from '../../tasks';

/** Loads the project that `source` copies, if it copies one. */
export function useSourceProject(source: TemplateSource | undefined) {
  const projectId = source && 'projectId' in source ? source.projectId : undefined;
  const projectIds = useMemo(() => (projectId ? [projectId] : []), [projectId]);
  const { sources, error } = useTasksOfProjects(projectIds);
  return { projectId, project: sources[0]?.project, tasks: sources[0]?.tasks, error };
}
