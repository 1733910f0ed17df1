import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { DeletedState, Header, LoadingState, Screen } from '../../../shared/ui';

interface MissingTaskProps {
  isDeleted: boolean;
  error: unknown;
  retry: () => void;
}

/** The screen of a task that is loading, failed to load or was deleted. */
export function MissingTask({ isDeleted, error, retry }: MissingTaskProps) {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Header title="Task" />
      {isDeleted ? (
        <DeletedState onBack={() => navigation.goBack()} />
      ) : (
        <LoadingState shape="rows" error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
