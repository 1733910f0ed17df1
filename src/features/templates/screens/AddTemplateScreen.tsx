import { FlashList } from '@shopify/flash-list';
import { formatDateRange, formatFullDate } from '../../../shared/calendar/dateFormats';
import { getDateRange } from '../../../shared/calendar/workingDays';
import { formatCount } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TemplateRoutes } from '../../../shared/navigation/templateRoutes';
import type { TaskCreation } from '../../../shared/sync/changes/taskBatches';
import { useIsOffline } from '../../../shared/sync/hooks';
import {
  Avatar,
  Button,
  CardSegment,
  Footer,
  Header,
  ListRow,
  Screen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ManagerGate, type ProjectView } from '../../projects';
import { SourceFields } from '../components/SourceFields';
import { TradeList } from '../components/TradeList';
import { useAddTemplateScreen } from '../hooks/useAddTemplateScreen';

function formatDates({ startDate = null, dueDate = null }: TaskCreation, today: string): string {
  const range = getDateRange({ startDate, dueDate });
  return range ? formatDateRange(range.firstDate, range.lastDate, today) : 'No date';
}

function NoTasksMessage({ isLoading, hasFailed }: { isLoading: boolean; hasFailed: boolean }) {
  const isUnreachable = useIsOffline() || hasFailed;
  const loadingMessage = isUnreachable
    ? "That project isn't on this phone yet. Connect to copy it, or choose a template."
    : 'Loading its tasks…';
  return (
    <Text color="mutedText" className="mt-5 px-0.5">
      {isLoading
        ? loadingMessage
        : 'That project has no tasks to copy. Choose another, or a template.'}
    </Text>
  );
}

function AddTemplate({
  project,
  params,
}: {
  project: ProjectView;
  params: TemplateRoutes['AddTemplate'];
}) {
  const screen = useAddTemplateScreen(project, params);
  const { today, tasks, finishDate } = screen;
  return (
    <Screen>
      <Header title="Plan the job" />
      <FlashList
        data={tasks}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
        ListHeaderComponent={
          <>
            <SourceFields
              source={screen.source}
              startDate={screen.startDate}
              today={today}
              targetId={project.id}
              onChangeSource={screen.setSource}
              onChangeStartDate={screen.setStartDate}
            />
            <TradeList project={project} trades={screen.trades} onChange={screen.setAssignee} />
            {tasks.length > 0 && <SectionLabel label="Tasks" count={tasks.length} />}
          </>
        }
        ListEmptyComponent={
          <NoTasksMessage isLoading={screen.isLoading} hasFailed={screen.hasFailed} />
        }
        renderItem={({ item: task, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === tasks.length - 1}>
            <ListRow
              title={task.title}
              subtitle={formatDates(task, today)}
              trailing={
                task.assigneeId ? (
                  <Avatar person={project.getPerson(task.assigneeId)} size={28} />
                ) : null
              }
            />
          </CardSegment>
        )}
      />
      <Footer>
        {finishDate ? (
          <Text variant="secondary" color="mutedText" className="text-center">
            {`Finishes ${formatFullDate(finishDate, today)}`}
          </Text>
        ) : null}
        <Button
          label={tasks.length > 0 ? `Add ${formatCount(tasks.length, 'task')}` : 'Add tasks'}
          isDisabled={tasks.length === 0}
          isBusy={screen.isAdding}
          onPress={screen.addTasks}
        />
      </Footer>
    </Screen>
  );
}

export function AddTemplateScreen({ route: { params } }: ScreenProps<'AddTemplate'>) {
  return (
    <ManagerGate projectId={params.projectId}>
      {project => <AddTemplate project={project} params={params} />}
    </ManagerGate>
  );
}
