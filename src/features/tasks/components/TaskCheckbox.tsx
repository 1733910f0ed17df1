import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useEffect } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Task } from '../../../shared/api/types';
import { Icon } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { getTaskPermissions, isApprovalRequired } from '../domain/status';
import { useToggledStatus } from '../hooks/useCompletion';
import { useTaskStatus } from '../hooks/useTaskStatus';

const statusIcons = {
  open: { icon: Circle, color: 'outline' },
  in_progress: { icon: CircleDot, color: 'link' },
  done: { icon: CircleCheck, color: 'success' },
} as const;

const ICON_SIZE = 24;
const GROWTH_DURATION_MS = 250;

/** The check of a task that the user just completed, which grows to its size. */
function GrowingCheck() {
  const scale = useSharedValue(0.6);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(
    () =>
      scale.set(
        withTiming(1, { duration: GROWTH_DURATION_MS, easing: Easing.out(Easing.back(3)) }),
      ),
    [scale],
  );
  return (
    <Animated.View style={style}>
      <Icon {...statusIcons.done} size={ICON_SIZE} />
    </Animated.View>
  );
}

interface TaskCheckboxProps {
  project: ProjectView;
  task: Task;
  onOpenTask: () => void;
}

/** Completes or reopens a task. For a selection with options it opens the task instead. */
export function TaskCheckbox({ project, task, onOpenTask }: TaskCheckboxProps) {
  const { reopenTask, completeTask } = useTaskStatus(task);
  const toggledStatus = useToggledStatus(task.id);
  const status = toggledStatus ?? task.status;
  const isDone = status === 'done';
  const isDisabled =
    !isApprovalRequired(task) && !getTaskPermissions(project, task).canChangeStatus;
  const { icon, color } = statusIcons[status];

  function handlePress() {
    if (isApprovalRequired(task)) onOpenTask();
    else if (isDone) reopenTask();
    else completeTask();
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isDone}
      disabled={isDisabled || toggledStatus !== undefined}
      onPress={handlePress}
      className="absolute inset-y-0 left-0 w-12 items-center pt-3 active:opacity-50"
    >
      {toggledStatus === 'done' ? (
        <GrowingCheck />
      ) : (
        <Icon
          icon={isDisabled && task.status === 'open' ? CircleDashed : icon}
          color={color}
          size={ICON_SIZE}
        />
      )}
    </Pressable>
  );
}
