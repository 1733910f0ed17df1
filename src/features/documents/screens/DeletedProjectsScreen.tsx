import House from 'lucide-react-native/icons/house';
import {
  Button,
  CardGroup,
  EmptyState,
  Header,
  ListRow,
  Screen,
  ScrollScreen,
  Text,
} from '../../../shared/ui';
import { ServerListState } from '../components/ServerListState';
import { formatTimeLeft } from '../domain/deletedItems';
import { useDeletedProjectsScreen } from '../hooks/useDeletedProjectsScreen';

const RETENTION_TEXT = 'A Pro can restore a deleted project for 30 days.';

export function DeletedProjectsScreen() {
  const { items, error, refreshProps, restoreProject } = useDeletedProjectsScreen();
  const header = <Header title="Deleted projects" />;
  if (!items?.length) {
    return (
      <Screen>
        {header}
        {items ? (
          <EmptyState illustration="deleted" title="Nothing to restore" message={RETENTION_TEXT} />
        ) : (
          <ServerListState
            error={error}
            offlineMessage={RETENTION_TEXT}
            onRetry={refreshProps.onRefresh}
          />
        )}
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <Text color="mutedText" className="pb-4 pt-1">
        {RETENTION_TEXT} After that it is gone for good.
      </Text>
      <CardGroup>
        {items.map(project => (
          <ListRow
            key={project.id}
            icon={House}
            title={project.name}
            subtitle={formatTimeLeft(project)}
            trailing={
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${project.name}`}
                variant="link"
                size="compact"
                onPress={() => restoreProject(project)}
              />
            }
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
