import ListChecks from 'lucide-react-native/icons/list-checks';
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

type CountPillsProps = Pick<ProjectSummary, 'openTaskCount' | 'overdueTaskCount' | 'archived'>;

function CountPills({ openTaskCount, overdueTaskCount, archived }: CountPillsProps) {
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      <Pill label={formatCount(openTaskCount, 'open task')} icon={ListChecks} />
      {overdueTaskCount > 0 && !archived && (
        <Pill label={`${overdueTaskCount} overdue`} tone="danger" />
      )}
    </View>
  );
}

function CachedTaskCounts({ project }: { project: ProjectSummary }) {
  const { rows, isComplete } = useCollection(project.id, 'tasks');
  const today = getDateInZone(new Date(), project.timeZone);
  return <CountPills {...project} {...(isComplete && countTasks(rows, today))} />;
}

/** Shows the server's counts, or counts the phone's tasks while some have unsent changes. */
export function TaskCounts({ project }: { project: ProjectSummary }) {
  const hasUnsentChanges = useStore(useSync().outbox.store, ({ operations }) =>
    operations.some(operation => isShownIn(operation, project.id, 'tasks')),
  );
  return hasUnsentChanges ? <CachedTaskCounts project={project} /> : <CountPills {...project} />;
}
