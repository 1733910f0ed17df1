import { useSync } from '../../../shared/session/hooks';
import { isPermitted } from '../domain/permissions';
import type { ProjectView } from '../domain/projectView';

/** Unlike `project.can('manageProject')`, it stays true in an archived project. */
export function useIsManager({ role }: ProjectView): boolean {
  return isPermitted({ userId: useSync().userId, role }, 'manageProject');
}
