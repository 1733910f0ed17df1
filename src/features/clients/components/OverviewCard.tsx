import { useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { formatFullDate } from '../../../shared/calendar/dateFormats';
import { formatCount } from '../../../shared/format/text';
import { formatPrice } from '../../../shared/money/amounts';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useCollection } from '../../../shared/sync/hooks';
import { Card, ProgressBar, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useToday } from '../../tasks';
import { computeOverview, type Overview } from '../domain/overview';
import { ClientTasksRow } from './ClientTasksRow';

const LISTED_STEP_COUNT = 3;

function formatFinish({ finishDate, stepCount, doneStepCount }: Overview, today: string): string {
  if (stepCount > 0 && doneStepCount === stepCount) return 'All steps done';
  return finishDate ? formatFullDate(finishDate, today) : 'Not set yet';
}

function formatSteps({ currentSteps }: Overview): string {
  const titles = currentSteps
    .slice(0, LISTED_STEP_COUNT)
    .map(task => task.title)
    .join(', ');
  const omittedCount = currentSteps.length - LISTED_STEP_COUNT;
  return omittedCount > 0 ? `${titles} and ${omittedCount} more` : titles;
}

interface OverviewCardProps {
  project: ProjectView;
  /** The client whose tasks it lists. A preview of a project without clients has none. */
  clientId: string | undefined;
}

/** Where the job stands, as a client sees it. */
export function OverviewCard({ project, clientId }: OverviewCardProps) {
  const navigation = useAppNavigation();
  const { rows, isComplete } = useCollection(project.id, 'tasks');
  const today = useToday(project.timeZone);
  const overview = useMemo(
    () => computeOverview(rows, clientId ? [clientId] : [], today),
    [rows, clientId, today],
  );
  const { finishDate, stepCount, doneStepCount, currentSteps, extras, clientTasks } = overview;
  // A part of the tasks would give a wrong finish and total.
  if (!isComplete) return null;
  const isLate = finishDate !== undefined && finishDate < today && doneStepCount < stepCount;
  return (
    <Card role="region" aria-label="Overview" className="mb-3">
      <View className="gap-2 p-3.5">
        <View className="flex-row flex-wrap items-end justify-between gap-x-4 gap-y-2">
          <View>
            <Text variant="secondary" color="mutedText">
              {isLate ? 'Was expected to finish' : 'Expected finish'}
            </Text>
            <Text variant="title">{formatFinish(overview, today)}</Text>
          </View>
          {extras.approvalCount > 0 && (
            <Pressable
              role="button"
              onPress={() => navigation.navigate('ChangeOrders', { projectId: project.id })}
              className="min-h-11 items-end justify-end active:opacity-60"
            >
              <Text variant="secondary" color="mutedText">
                Approved extras
              </Text>
              <Text variant="heading" weight="bold">
                {formatPrice(extras.priceCents, project.currency)}
              </Text>
            </Pressable>
          )}
        </View>
        {stepCount > 0 && (
          <>
            <ProgressBar fraction={doneStepCount / stepCount} label="Steps done" isThick />
            <Text variant="secondary" color="mutedText">
              {`${doneStepCount} of ${formatCount(stepCount, 'step')} done`}
            </Text>
          </>
        )}
        {currentSteps.length > 0 && (
          <Text variant="secondary" color="mutedText" numberOfLines={3} className="-mt-1">
            <Text variant="secondary" weight="semibold">
              {'This week: '}
            </Text>
            {formatSteps(overview)}
          </Text>
        )}
      </View>
      {clientTasks.length > 0 && !project.archived && (
        <ClientTasksRow project={project} tasks={clientTasks} today={today} />
      )}
    </Card>
  );
}
