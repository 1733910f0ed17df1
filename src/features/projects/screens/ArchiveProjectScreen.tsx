import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { View } from 'react-native';
import { getUserMessage } from '../../../shared/api/errors';
import { formatCount, formatNumber } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import {
  Button,
  Card,
  CardGroup,
  FieldError,
  Header,
  IconTile,
  ListRow,
  ScrollScreen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ManagerGate } from '../components/ManagerGate';
import { groupOpenItems } from '../domain/openItems';
import type { ProjectView } from '../domain/projectView';
import { ARCHIVING_EFFECT, useArchiving } from '../hooks/useArchiving';

const FIRST_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

function formatState(project: ProjectView, task: TaskRow): string {
  if (task.isToCheck) return 'Fixed, but not checked';
  if (task.isAssignedToClients) return 'All clients';
  return task.assigneeId ? project.getPerson(task.assigneeId).name : 'Unassigned';
}

function OpenItemGroup({
  project,
  label,
  tasks,
}: {
  project: ProjectView;
  label: string;
  tasks: TaskRow[];
}) {
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  return (
    <View role="group" aria-label={label}>
      <SectionLabel label={label} count={tasks.length} />
      <CardGroup>
        {tasks.slice(0, rowCount).map(task => (
          <ListRow
            key={task.id}
            title={task.title}
            subtitle={formatState(project, task)}
            onPress={() =>
              navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id })
            }
          />
        ))}
        {tasks.length > rowCount && (
          <Button
            label={`Show ${formatNumber(Math.min(tasks.length - rowCount, ROW_COUNT_STEP))} more`}
            variant="link"
            size="compact"
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </CardGroup>
    </View>
  );
}

function formatHeading(openCount: number, isLoading: boolean): string {
  if (isLoading) return 'Checking what is still open…';
  return openCount === 0
    ? 'Everything is finished'
    : `${formatCount(openCount, 'item is', 'items are')} still open`;
}

function ArchiveProject({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const { rows, isLoading } = useCollection(project.id, 'tasks');
  const archiving = useMutation({ mutationFn: useArchiving(project.id) });
  const groups = groupOpenItems(rows);
  const openCount = groups.reduce((count, group) => count + group.tasks.length, 0);
  return (
    <ScrollScreen
      header={<Header title="Archive project" />}
      footer={
        <>
          <FieldError message={archiving.error ? getUserMessage(archiving.error) : undefined} />
          <Button
            label={openCount > 0 ? 'Archive anyway' : 'Archive'}
            icon={Archive}
            isBusy={archiving.isPending}
            onPress={() => archiving.mutate(true, { onSuccess: () => navigation.goBack() })}
          />
        </>
      }
    >
      <Text role="heading" variant="title">
        {formatHeading(openCount, isLoading)}
      </Text>
      <Text color="mutedText" className="mt-1">
        {ARCHIVING_EFFECT}
      </Text>
      {groups.map(group => (
        <OpenItemGroup key={group.label} project={project} {...group} />
      ))}
      <Card className="mt-5">
        <ListRow
          leading={<IconTile icon={PackageCheck} tone="success" />}
          title="Client packet"
          subtitle="Hand over decisions, documents and photos"
          onPress={() =>
            navigation.navigate('Export', { projectId: project.id, audience: 'client' })
          }
        />
      </Card>
    </ScrollScreen>
  );
}

export function ArchiveProjectScreen({ route }: ScreenProps<'ArchiveProject'>) {
  return (
    <ManagerGate projectId={route.params.projectId}>
      {project => <ArchiveProject project={project} />}
    </ManagerGate>
  );
}
