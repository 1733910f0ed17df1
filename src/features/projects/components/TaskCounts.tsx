import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ProjectSummary } from '../../../shared/api/types';
import { getDateInZone } from '../../../shared/format/dates';
import { formatCount } from '../../../shared/format/text';
import { useSync } from '../../../shared/session/hooks';
import { useCollection } from '../../../shared/sync/hooks';
import { isShownIn } from '../../../shared/sync/operations';
import { Pill } from '../../../shared/ui';
import { countTasks } from '../domain/counts';
import { isAssignedTo } from '../domain/permissions';
import { useQuestions } from '../hooks/useQuestions';

interface CountPillsProps {
  project: ProjectSummary;
  counts: ReturnType<typeof countTasks>;
}

function formatClientCount(openTaskCount: number): string {
  if (openTaskCount === 0) return 'Nothing needs you';
  return formatCount(openTaskCount, 'thing needs you', 'things need you');
}

function CountPills({ project, counts: { openTaskCount, overdueTaskCount } }: CountPillsProps) {
  const isClient = project.role === 'client';
  const questionCount = useQuestions([project]).questions.length;
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      <Pill
        label={
          isClient ? formatClientCount(openTaskCount) : formatCount(openTaskCount, 'open task')
        }
        icon={ListChecks}
        tone={isClient && openTaskCount > 0 ? 'warning' : 'neutral'}
      />
      {overdueTaskCount > 0 && !project.archived && (
        <Pill label={`${overdueTaskCount} overdue`} tone="danger" />
      )}
      {questionCount > 0 && (
        <Pill
          label={`${questionCount} to answer`}
          icon={MessageCircleQuestionMark}
          tone="warning"
        />
      )}
    </View>
  );
}

function CachedTaskCounts({ project, counts }: CountPillsProps) {
  const { rows, isComplete } = useCollection(project.id, 'tasks');
  const { userId } = useSync();
  const { role, timeZone } = project;
  const tasks =
    role === 'client' ? rows.filter(task => isAssignedTo({ userId, role }, task)) : rows;
  return (
    <CountPills
      project={project}
      counts={isComplete ? countTasks(tasks, getDateInZone(new Date(), timeZone)) : counts}
    />
  );
}

/**
 * Shows the server's counts, or counts the phone's tasks while some have unsent changes. A client's
 * counts are of their own tasks.
 */
export function TaskCounts({ project }: { project: ProjectSummary }) {
  const hasUnsentChanges = useStore(useSync().outbox.store, ({ operations }) =>
    operations.some(operation => isShownIn(operation, project.id, 'tasks')),
  );
  const Counts = hasUnsentChanges ? CachedTaskCounts : CountPills;
  return <Counts project={project} counts={project.clientTaskCounts ?? project} />;
}
