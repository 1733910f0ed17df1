import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { ScrollView } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation/routes';
import type { TaskRow } from '../../../shared/sync/collections';
import { Button, EmptyState, Footer, Header, IconButton, Screen, Text } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { FixComparison } from '../components/fixes/FixComparison';
import { ReviewActions } from '../components/fixes/ReviewActions';
import { getSendBack } from '../domain/fixes';
import { useCheckFixesScreen } from '../hooks/useCheckFixesScreen';

function formatOutcome(task: TaskRow): string {
  if (task.status === 'done') return 'This fix is accepted.';
  return getSendBack(task) ? 'This fix was sent back.' : 'This item was reopened.';
}

function FixPager({ project, taskIds }: { project: ProjectView; taskIds: string[] }) {
  const screen = useCheckFixesScreen(project, taskIds);
  const { index, task, setIndex } = screen;
  const hasSeveralFixes = taskIds.length > 1;
  return (
    <Screen>
      <Header
        title={hasSeveralFixes ? `Check fixes · ${index + 1} of ${taskIds.length}` : 'Check fix'}
        trailing={
          hasSeveralFixes && (
            <>
              <IconButton
                icon={ChevronUp}
                label="Previous fix"
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <IconButton
                icon={ChevronDown}
                label="Next fix"
                isDisabled={index === taskIds.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </>
          )
        }
      />
      {task ? (
        <ScrollView key={task.id} className="flex-1" contentContainerClassName="px-4 pb-4">
          <FixComparison project={project} task={task} />
        </ScrollView>
      ) : (
        <EmptyState
          illustration="tasks"
          title="This item was deleted"
          message="There is no fix left to check."
        />
      )}
      <Footer>
        {task && screen.isAwaiting && project.can('reviewFix') ? (
          <ReviewActions
            key={task.id}
            project={project}
            task={task}
            onAccept={screen.acceptFix}
            onSendBack={screen.sendFixBack}
          />
        ) : (
          <>
            {task && !screen.isAwaiting && (
              <Text variant="secondary" color="mutedText" className="text-center">
                {formatOutcome(task)}
              </Text>
            )}
            <Button
              label={screen.hasNextFix ? 'Continue' : 'Close'}
              variant="secondary"
              onPress={screen.showNextFix}
            />
          </>
        )}
      </Footer>
    </Screen>
  );
}

/** Pages through fixes, each with its photos from before and after. */
export function CheckFixesScreen({ route }: ScreenProps<'CheckFixes'>) {
  const { projectId, taskIds } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {project => <FixPager project={project} taskIds={taskIds} />}
    </ProjectGate>
  );
}
