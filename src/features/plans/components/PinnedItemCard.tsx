import ListChecks from 'lucide-react-native/icons/list-checks';
import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { formatDay } from '../../../shared/format/dates';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRowsById } from '../../../shared/sync/hooks';
import { Avatar, IconTile, Text } from '../../../shared/ui';
import { floatingShadow } from '../../../shared/ui/theme';
import type { ProjectView } from '../../projects';
import { formatDueSentence, formatTaskTitle, isOverdue, statusLabels } from '../../tasks';
import type { PinnedItem } from '../domain/pinnedItems';

const THUMBNAIL_CLASS_NAME = 'h-14 w-14 rounded-input';

function summarizeItem(item: PinnedItem, today: string, timeZone: string) {
  if (item.group === 'photos') {
    const { caption, roomId, uploaderId, takenAt } = item.photo;
    return {
      title: caption ?? 'Photo',
      roomId,
      personId: uploaderId,
      state: formatDay(new Date(takenAt)),
    };
  }
  const { task } = item;
  const dueText = isOverdue(task, today) ? 'Overdue' : formatDueSentence(task, today, timeZone);
  const state = (task.status !== 'done' && dueText) || statusLabels[task.status];
  return { title: formatTaskTitle(task), roomId: task.roomId, personId: task.assigneeId, state };
}

interface PinnedItemCardProps {
  project: ProjectView;
  item: PinnedItem;
  today: string;
}

/** The task or photo of the selected pin. */
export function PinnedItemCard({ project, item, today }: PinnedItemCardProps) {
  const navigation = useAppNavigation();
  const projectId = project.id;
  const files = useRowsById(
    projectId,
    'media',
    item.group === 'photos' ? [item.id] : item.task.mediaIds,
  );
  const photo = [...files.values()].find(file => file.kind === 'photo');
  const { title, roomId, personId, state } = summarizeItem(item, today, project.timeZone);
  const person = personId ? project.getPerson(personId) : undefined;
  const detail = [project.getLabelName(roomId), state].filter(Boolean).join(' · ');

  function openItem() {
    if (item.group === 'photos') navigation.push('DocumentViewer', { projectId, mediaId: item.id });
    else navigation.push('TaskDetail', { projectId, taskId: item.id });
  }

  return (
    <View className="w-full max-w-md rounded-card" style={floatingShadow}>
      <Pressable
        role="button"
        aria-label={[title, detail, person?.name].filter(Boolean).join(', ')}
        onPress={openItem}
        className="flex-row items-center gap-3 rounded-card border border-border bg-card p-2.5 active:bg-muted"
      >
        {photo ? (
          <MediaImage media={photo} variant="grid" className={THUMBNAIL_CLASS_NAME} />
        ) : (
          <IconTile icon={ListChecks} tone="info" className={THUMBNAIL_CLASS_NAME} />
        )}
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {detail}
          </Text>
        </View>
        {person && <Avatar person={person} size={30} />}
      </Pressable>
    </View>
  );
}
