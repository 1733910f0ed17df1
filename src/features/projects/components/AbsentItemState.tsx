import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { Button, EmptyState } from '../../../shared/ui';
import { getAbsenceText } from '../domain/absence';
import { useProject } from '../hooks/useProject';

/** Replaces a post, task or file that was deleted, moved or hidden from the user. */
export function AbsentItemState({ projectId }: { projectId: string }) {
  const navigation = useAppNavigation();
  const { project } = useProject(projectId);
  return (
    <EmptyState illustration="deleted" {...getAbsenceText(project?.role)}>
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
