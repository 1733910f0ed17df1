import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListIcon from 'lucide-react-native/icons/list';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../shared/ui';
import type { TaskView } from '../hooks/useTasksScreen';

const MIN_WIDTH_FOR_LIST_CHIP = 360;

interface TaskViewSwitchProps {
  view: TaskView;
  /** Leaves more room for the filters. */
  isCompact: boolean;
  onChange: (view: TaskView) => void;
}

export function TaskViewSwitch({ view, isCompact, onChange }: TaskViewSwitchProps) {
  const { width } = useWindowDimensions();
  const isSchedule = view === 'schedule';
  return (
    <View className="flex-row items-center gap-1.5 pr-2">
      {/* The edge at which the filters scroll out of view. */}
      {!isSchedule && !isCompact && <View className="mr-0.5 h-11 w-px bg-border" />}
      {isSchedule && !isCompact && width >= MIN_WIDTH_FOR_LIST_CHIP && (
        <Chip label="List" icon={ListIcon} isLabelHidden onPress={() => onChange('list')} />
      )}
      <Chip
        role="checkbox"
        label="Schedule"
        icon={CalendarRange}
        isLabelHidden={isCompact}
        isSelected={isSchedule}
        onPress={() => onChange(isSchedule ? 'list' : 'schedule')}
      />
    </View>
  );
}
