import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { DeletedState, Header, LoadingState, Screen } from '../../../shared/ui';
import { UnsentCommentFooter } from '../../posts';

interface MissingTaskProps {
  projectId: string;
  taskId: string;
  isDeleted: boolean;
  error: unknown;
  retry: () => void;
}

/** The screen of a task that is loading, failed to load or was deleted. */
export function MissingTask({ projectId, taskId, isDeleted, error, retry }: MissingTaskProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title="Task" />
      {isDeleted ? (
        <DeletedState onBack={() => navigation.goBack()} />
      ) : (
        <LoadingState shape="rows" error={error} onRetry={retry} />
      )}
      {isDeleted && <UnsentCommentFooter projectId={projectId} parentId={taskId} />}
    </Screen>
  );
}
