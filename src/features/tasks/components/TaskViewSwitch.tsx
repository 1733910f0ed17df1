import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListIcon from 'lucide-react-native/icons/list';
import { View } from 'react-native';
import { Chip } from '../../../shared/ui';
import type { TaskView } from '../hooks/useTasksScreen';

interface TaskViewSwitchProps {
  view: TaskView;
  /** Leaves more room for the filters. */
  isCompact: boolean;
  onChange: (view: TaskView) => void;
}

export function TaskViewSwitch({ view, isCompact, onChange }: TaskViewSwitchProps) {
  const isSchedule = view === 'schedule';
  return (
    <View className="flex-row gap-1.5 pl-1.5 pr-2">
      {isSchedule && !isCompact && (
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
