import { isAssignedTo } from '../../projects';
import type { ProjectTasks } from './groups';

export function selectAssignedTasks(sources: ProjectTasks[], userId: string): ProjectTasks[] {
  return sources.map(source => ({
    ...source,
    tasks: source.tasks.filter(task => isAssignedTo({ userId, role: source.project.role }, task)),
  }));
}

/** Keeps the unfinished tasks of clients, in the projects where the user is not a client. */
export function selectTasksWaitingOnClient(sources: ProjectTasks[]): ProjectTasks[] {
  return sources
    .filter(({ project }) => project.role !== 'client')
    .map(source => ({
      ...source,
      tasks: source.tasks.filter(
        task =>
          task.status !== 'done' &&
          task.visibility === 'everyone' &&
          source.project.clients.some(client => isAssignedTo(client, task)),
      ),
    }));
}

export function countUnfinishedTasks(sources: ProjectTasks[]): number {
  return sources.flatMap(source => source.tasks).filter(task => task.status !== 'done').length;
}
