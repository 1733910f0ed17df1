import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../shared/sync/collections';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import {
  Button,
  CardSegment,
  EmptyState,
  FloatingButton,
  Header,
  List,
  LoadingState,
  Screen,
  SectionLabel,
  useListPadding,
} from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { ExtraRow } from '../components/changeOrders/ExtraRow';
import { RunningTotalCard } from '../components/changeOrders/RunningTotalCard';
import { groupExtras } from '../domain/changeOrders';

const groupTitles = {
  waiting: 'Waiting for an answer',
  approved: 'Approved',
  declined: 'Declined',
};

function listItems(tasks: TaskRow[]) {
  const groups = groupExtras(tasks);
  return (['waiting', 'approved', 'declined'] as const).flatMap(group =>
    groups[group].map((task, index, { length }) => ({ task, group, index, groupLength: length })),
  );
}

function ChangeOrders({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const { rows: tasks, isLoading, error } = useCollection(project.id, 'tasks');
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const items = listItems(tasks);
  const isWritable = project.can('writeChangeOrder');
  const openEditor = () =>
    navigation.navigate('TaskEditor', { projectId: project.id, type: 'change_order' });

  if (isLoading)
    return <LoadingState shape="rows" error={error} onRetry={refreshProps.onRefresh} />;
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="documents"
        title="No change orders yet"
        message={
          isWritable
            ? 'Put an extra or a credit in writing, and have it signed before the work starts.'
            : 'Extras and credits appear here with their price, and add up once they are approved.'
        }
        refreshProps={refreshProps}
      >
        {isWritable && <Button label="Write a change order" onPress={openEditor} />}
      </EmptyState>
    );
  }
  return (
    <>
      <List
        {...refreshProps}
        shape="rows"
        data={items}
        keyExtractor={({ task }) => task.id}
        contentContainerStyle={padding}
        ListHeaderComponent={<RunningTotalCard project={project} tasks={tasks} />}
        renderItem={({ item: { task, group, index, groupLength } }) => (
          <>
            {index === 0 && <SectionLabel label={groupTitles[group]} count={groupLength} />}
            <CardSegment isFirst={index === 0} isLast={index === groupLength - 1}>
              <ExtraRow project={project} task={task} />
            </CardSegment>
          </>
        )}
      />
      {isWritable && <FloatingButton label="New change order" onPress={openEditor} />}
    </>
  );
}

export function ChangeOrdersScreen({ route }: ScreenProps<'ChangeOrders'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => (
        <Screen>
          <Header title="Change orders" />
          <ChangeOrders project={project} />
        </Screen>
      )}
    </ProjectGate>
  );
}
