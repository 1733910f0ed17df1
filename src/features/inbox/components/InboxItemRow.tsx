import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { formatTime } from '../../../shared/format/dates';
import { CardSegment, IconTile, Text } from '../../../shared/ui';
import { useForeignZoneLabel } from '../../projects';
import type { InboxItem } from '../domain/types';
import { getItemStyle } from './kindStyles';

const CLOCK_TIME_PATTERN = /\d:\d\d/;

interface InboxItemRowProps {
  item: InboxItem;
  isFirst: boolean;
  isLast: boolean;
  onPress: (item: InboxItem) => void;
}

export const InboxItemRow = memo(function InboxItemRow({
  item,
  isFirst,
  isLast,
  onPress,
}: InboxItemRowProps) {
  const { icon, tone } = getItemStyle(item.kind);
  const time = formatTime(new Date(item.createdAt));
  // The server words a due time in the project's zone.
  const zoneLabel = useForeignZoneLabel(item.projectId);
  const hasDueTime =
    ['due_soon', 'rescheduled', 'assigned'].includes(item.kind) &&
    CLOCK_TIME_PATTERN.test(item.text);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Pressable
        role="button"
        aria-label={`${item.read ? '' : 'Unread. '}${item.text}. ${item.projectName}, ${time}`}
        onPress={() => onPress(item)}
        className="flex-row items-start gap-3 py-3 pl-3.5 pr-3 active:bg-muted"
      >
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text>
            {item.segments.map(({ text, isEmphasized }, index) => (
              <Text key={index} weight={isEmphasized ? 'semibold' : 'normal'}>
                {text}
              </Text>
            ))}
            {hasDueTime && zoneLabel ? ` (${zoneLabel})` : null}
          </Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {`${time} · ${item.projectName}`}
          </Text>
        </View>
        <View className={`mt-1.5 h-2.5 w-2.5 rounded-full ${item.read ? '' : 'bg-link'}`} />
      </Pressable>
    </CardSegment>
  );
});
