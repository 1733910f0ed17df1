import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { WorkCalendar } from '../../../../shared/calendar/workingDays';
import { formatCount } from '../../../../shared/format/text';
import { Card, IconButton, SegmentedRow, Text } from '../../../../shared/ui';
import { formatMoveDistance, MAX_MOVE_DAY_COUNT } from '../../domain/moves';

interface MoveDistanceFieldProps {
  calendar: WorkCalendar;
  /** Working days; negative means earlier. It is never 0. */
  dayCount: number;
  onChange: (dayCount: number) => void;
}

export function MoveDistanceField({ calendar, dayCount, onChange }: MoveDistanceFieldProps) {
  const weekLength = calendar.workingDays.length;
  const shortcuts = [
    { label: '1 day', distance: 1 },
    { label: '2 days', distance: 2 },
    { label: '1 week', distance: weekLength },
    { label: '2 weeks', distance: 2 * weekLength },
  ];
  const stepBy = (step: 1 | -1) => onChange(dayCount + step || step);
  const chooseShortcut = (label: string) =>
    onChange(Math.sign(dayCount) * shortcuts.find(shortcut => shortcut.label === label)!.distance);
  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Minus}
          label="One day earlier"
          className="bg-muted"
          isDisabled={dayCount <= -MAX_MOVE_DAY_COUNT}
          onPress={() => stepBy(-1)}
        />
        <View aria-live="polite" className="flex-1">
          <Text variant="title" className="text-center">
            {formatMoveDistance(calendar, dayCount)}
          </Text>
          <Text variant="secondary" color="mutedText" className="text-center">
            {formatCount(Math.abs(dayCount), 'working day')}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label="One day later"
          className="bg-muted"
          isDisabled={dayCount >= MAX_MOVE_DAY_COUNT}
          onPress={() => stepBy(1)}
        />
      </View>
      <SegmentedRow
        segments={shortcuts.map(({ label }) => ({ value: label, label }))}
        value={shortcuts.find(({ distance }) => distance === Math.abs(dayCount))?.label ?? ''}
        onChange={chooseShortcut}
      />
    </Card>
  );
}
