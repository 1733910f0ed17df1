import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { WorkCalendar } from '../../../../shared/calendar/workingDays';
import { formatCount } from '../../../../shared/format/text';
import { Card, Chip, IconButton, Text } from '../../../../shared/ui';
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
  return (
    <Card className="gap-1 px-3 pb-2 pt-3">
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
      <View
        role="radiogroup"
        aria-label="How far"
        className="flex-row flex-wrap justify-center gap-x-1.5"
      >
        {shortcuts.map(({ label, distance }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={Math.abs(dayCount) === distance}
            onPress={() => onChange(Math.sign(dayCount) * distance)}
          />
        ))}
      </View>
    </Card>
  );
}
