import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { formatList } from '../../../shared/format/text';
import {
  Button,
  EmptyState,
  LoadingState,
  Screen,
  SegmentedRow,
  TabHeader,
} from '../../../shared/ui';
import { Notice } from '../../../shared/ui/Notice';
import { SyncBanner } from '../../outbox';
import { RosterList } from '../components/schedule/RosterList';
import { TaskList } from '../components/TaskList';
import { useMyTasksScreen, type MyTasksView } from '../hooks/useMyTasksScreen';

const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 };

const emptyTexts = {
  assigned: {
    title: 'Nothing assigned to you',
    message: 'Tasks assigned to you in any project show up here, soonest first.',
  },
  waitingOnClient: {
    title: 'Not waiting on anyone',
    message: 'Selections and tasks assigned to a client stay here until they are done.',
  },
};

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}

export function MyTasksScreen() {
  const screen = useMyTasksScreen();
  const { view, items, isLoading, unavailableProjectNames, refreshProps } = screen;
  return (
    <Screen>
      <TabHeader title="My tasks" />
      <SyncBanner />
      {screen.isStaff && (
        <View className="px-4 py-1">
          <SegmentedRow<MyTasksView>
            segments={[
              { value: 'assigned', label: appendCount('Mine', screen.assignedCount) },
              {
                value: 'waitingOnClient',
                label: appendCount('Waiting on client', screen.waitingCount),
              },
              { value: 'everyone', label: 'Everyone' },
            ]}
            isProportional
            value={view}
            onChange={screen.setView}
          />
        </View>
      )}
      {isLoading && (
        <LoadingState shape="rows" error={screen.error} onRetry={refreshProps.onRefresh} />
      )}
      {!isLoading && unavailableProjectNames.length > 0 && (
        <Notice
          icon={CloudOff}
          message={`Not on this phone yet: ${formatList(unavailableProjectNames)}`}
          action={{ label: 'Retry', onPress: refreshProps.onRefresh }}
          className="mx-4 mt-2"
        />
      )}
      {!isLoading && view === 'everyone' && (
        <RosterList sources={screen.sources} refreshProps={refreshProps} />
      )}
      {!isLoading && view !== 'everyone' && items.length === 0 && (
        <EmptyState illustration="tasks" {...emptyTexts[view]}>
          <Button label="Go to projects" variant="secondary" onPress={screen.openProjects} />
        </EmptyState>
      )}
      {items.length > 0 && (
        <TaskList
          key={view}
          items={items}
          refreshProps={refreshProps}
          padding={LIST_PADDING}
          isProjectNamed
        />
      )}
    </Screen>
  );
}
