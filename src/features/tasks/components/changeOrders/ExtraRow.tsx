import { Pressable, View } from 'react-native';
import { formatDay } from '../../../../shared/format/dates';
import { formatCount } from '../../../../shared/format/text';
import { formatPrice } from '../../../../shared/money/amounts';
import { useAppNavigation } from '../../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../../shared/sync/collections';
import { IconTile, PendingBadge, Text } from '../../../../shared/ui';
import { TeamOnlyBadge, type ProjectView } from '../../../projects';
import { formatTaskTitle } from '../../domain/labels';
import { getCurrentDecision } from '../../domain/status';
import { stateStyles } from './stateStyles';

/** A change order, or an approved selection that has a price. */
export function ExtraRow({ project, task }: { project: ProjectView; task: TaskRow }) {
  const navigation = useAppNavigation();
  const decision = getCurrentDecision(task);
  const { priceCents, addedDayCount } = decision ?? task;
  const state = task.type === 'selection' ? 'selection' : (decision?.answer ?? 'waiting');
  const details = [
    task.type === 'selection' && decision?.name,
    formatDay(new Date(decision?.decidedAt ?? task.performedAt)),
    addedDayCount > 0 && `+${formatCount(addedDayCount, 'day')}`,
  ];
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TaskDetail', { projectId: project.id, taskId: task.id })}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-3 active:bg-muted"
    >
      <IconTile {...stateStyles[state]} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium" numberOfLines={2}>
          {formatTaskTitle(task)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary" color="mutedText" className="shrink">
            {details.filter(Boolean).join(' · ')}
          </Text>
          <Text
            weight="semibold"
            color={state === 'declined' ? 'mutedText' : 'foreground'}
            className={state === 'declined' ? 'line-through' : 'no-underline'}
          >
            {formatPrice(priceCents ?? 0, project.currency)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <TeamOnlyBadge visibility={task.visibility} />
          <PendingBadge pending={task.pending} />
        </View>
      </View>
    </Pressable>
  );
}
