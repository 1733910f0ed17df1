import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { formatFullDate } from '../../../shared/calendar/dateFormats';
import { formatCount, formatList } from '../../../shared/format/text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TaskRoutes } from '../../../shared/navigation/taskRoutes';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  List,
  LoadingState,
  Screen,
  SectionLabel,
  Text,
} from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { MoveDistanceField } from '../components/batches/MoveDistanceField';
import { MoveReasonField } from '../components/batches/MoveReasonField';
import { MoveRow } from '../components/batches/MoveRow';
import { useMoveTasksScreen } from '../hooks/useMoveTasksScreen';

const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 };
const MAX_NAME_COUNT = 3;

type MoveScreen = ReturnType<typeof useMoveTasksScreen>;

function formatRecipients(names: string[]): string {
  if (names.length === 0) return '';
  if (names.length > MAX_NAME_COUNT) return `\n${names.length} people each get one notice.`;
  const firstNames = formatList(names.map(name => name.split(' ')[0]!));
  return `\n${firstNames} ${names.length === 1 ? 'gets' : 'each get'} one notice.`;
}

function MoveFooter({ screen }: { screen: MoveScreen }) {
  const {
    finishDates: { oldDate, newDate },
    includedCount,
  } = screen;
  return (
    <Footer>
      {newDate ? (
        <Text
          variant="secondary"
          color="mutedText"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {newDate === oldDate ? 'Finish stays ' : 'Finish moves to '}
          <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1.4}>
            {formatFullDate(newDate, screen.today)}
          </Text>
          {`.${formatRecipients(screen.notifiedNames)}`}
        </Text>
      ) : null}
      <Button
        label={
          includedCount > 0 ? `Move ${formatCount(includedCount, 'task')}` : 'Tick a task to move'
        }
        isDisabled={includedCount === 0}
        isBusy={screen.isSubmitting}
        onPress={screen.submit}
      />
    </Footer>
  );
}

function MovePreview({
  project,
  params,
}: {
  project: ProjectView;
  params: TaskRoutes['MoveTasks'];
}) {
  const screen = useMoveTasksScreen(project, params);
  const { moves, unmovableCount } = screen;
  if (screen.isLoading)
    return <LoadingState shape="rows" error={screen.error} onRetry={screen.reload} />;
  if (moves.length === 0) {
    const message = params.taskIds
      ? 'Done tasks and tasks without dates stay where they are.'
      : 'No unfinished task begins on or after that day.';
    return <EmptyState illustration="tasks" title="Nothing to move" message={message} />;
  }
  return (
    <>
      <List
        shape="rows"
        data={moves}
        keyExtractor={({ task }) => task.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderScrollComponent={KeyboardAwareScrollView}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={
          <>
            <MoveDistanceField
              calendar={project}
              dayCount={screen.dayCount}
              onChange={screen.setDayCount}
            />
            <MoveReasonField reason={screen.reason} onChange={screen.setReason} />
            <SectionLabel label={`Tasks to move · ${screen.includedCount} of ${moves.length}`} />
          </>
        }
        ListFooterComponent={
          unmovableCount > 0 ? (
            <Text variant="secondary" color="mutedText" className="mt-3 px-0.5">
              {`${formatCount(unmovableCount, 'selected task')} won’t move: done tasks and tasks without dates stay.`}
            </Text>
          ) : null
        }
        renderItem={({ item, index }) => (
          <MoveRow
            {...item}
            project={project}
            today={screen.today}
            isIncluded={!screen.excludedIds.has(item.task.id)}
            isFirst={index === 0}
            isLast={index === moves.length - 1}
            onToggle={() => screen.toggleTask(item.task.id)}
          />
        )}
      />
      <MoveFooter screen={screen} />
    </>
  );
}

export function MoveTasksScreen({ route: { params } }: ScreenProps<'MoveTasks'>) {
  return (
    <ProjectGate projectId={params.projectId}>
      {project => (
        <Screen>
          <Header title="Move tasks" />
          {project.can('editTask') ? (
            <MovePreview project={project} params={params} />
          ) : (
            <EmptyState
              illustration="locked"
              title="You can't move these tasks"
              message={
                project.archived
                  ? 'This project is archived.'
                  : 'Ask a Pro or a team member to change the schedule.'
              }
            />
          )}
        </Screen>
      )}
    </ProjectGate>
  );
}
