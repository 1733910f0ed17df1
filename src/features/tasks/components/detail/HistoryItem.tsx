import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { useRelativeTime } from '../../../../shared/format/useRelativeTime';
import { Button, Icon, Text, type IconComponent } from '../../../../shared/ui';
import type { ProjectView } from '../../../projects';
import { getEarlierWording, type HistoryEntry } from '../../domain/history';

const fieldIcons: Record<HistoryEntry['field'], IconComponent> = {
  title: PencilLine,
  notes: PencilLine,
  assigneeId: UserRound,
  startDate: CalendarSync,
  dueDate: CalendarSync,
  dueTime: Clock,
  status: CircleDot,
};

function ValueChange({ oldText, newText }: Pick<HistoryEntry, 'oldText' | 'newText'>) {
  const label = [oldText && `From ${oldText}`, newText && `to ${newText}`]
    .filter(Boolean)
    .join(' ');
  return (
    <View accessible aria-label={label} className="flex-row flex-wrap items-center gap-x-1.5">
      {oldText ? (
        <Text variant="secondary" color="mutedText" className={newText ? '' : 'line-through'}>
          {oldText}
        </Text>
      ) : null}
      {oldText && newText ? <Icon icon={ArrowRight} color="mutedText" size={13} /> : null}
      {newText ? (
        <Text variant="secondary" weight="semibold">
          {newText}
        </Text>
      ) : null}
    </View>
  );
}

interface HistoryItemProps {
  project: ProjectView;
  entry: HistoryEntry;
  onOpenWording: (entry: HistoryEntry) => void;
}

/** One change of a task, between the comments of its thread. */
export function HistoryItem({ project, entry, onOpenWording }: HistoryItemProps) {
  const { actorId, field, action, oldText, newText, reason, isOverwrite } = entry;
  const time = useRelativeTime(entry.performedAt);
  return (
    <View className="flex-row gap-2.5 px-4 py-2">
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${isOverwrite ? 'bg-warning-tint' : 'bg-muted'}`}
      >
        <Icon icon={fieldIcons[field]} color={isOverwrite ? 'warning' : 'mutedText'} size={15} />
      </View>
      <View className="flex-1 items-start justify-center gap-0.5">
        <Text variant="secondary" color="mutedText">
          <Text variant="secondary" weight="semibold">
            {actorId ? project.getPerson(actorId).name : 'Kingpost'}
          </Text>
          {` ${action} · ${time}`}
        </Text>
        {oldText || newText ? <ValueChange oldText={oldText} newText={newText} /> : null}
        {reason ? <Text variant="secondary" color="mutedText">{`Reason: ${reason}`}</Text> : null}
        {getEarlierWording(entry) && (
          <Button
            label={`See the earlier ${field}`}
            variant="link"
            size="compact"
            className="-my-2 -ml-2"
            onPress={() => onOpenWording(entry)}
          />
        )}
      </View>
    </View>
  );
}
