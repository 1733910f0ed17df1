import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hand from 'lucide-react-native/icons/hand';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Task } from '../../../shared/api/types';
import { MediaImage } from '../../../shared/files/MediaImage';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useRowsById } from '../../../shared/sync/hooks';
import { ActionSheet, Icon, IconTile, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatDueSentence } from '../../tasks';
import { selectClientRows } from '../domain/overview';

const typeIcons = {
  task: CircleCheck,
  punch: CircleCheck,
  selection: SwatchBook,
  change_order: FilePenLine,
};
const THUMBNAIL_CLASS_NAME = 'h-11 w-11 rounded-input';

interface ClientTasksRowProps {
  project: ProjectView;
  /** Holds at least one task. */
  tasks: Task[];
  today: string;
}

/** What needs the client. It opens a single task, and lists several. */
export function ClientTasksRow({ project, tasks, today }: ClientTasksRowProps) {
  const navigation = useAppNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const firstTask = tasks[0]!;
  const mediaIds = [
    ...firstTask.options.flatMap(option => option.mediaId ?? []),
    ...firstTask.mediaIds,
  ];
  const files = useRowsById(project.id, 'media', mediaIds);
  const photo = selectClientRows([...files.values()]).find(file => file.kind === 'photo');
  const title = tasks.length === 1 ? '1 thing needs you' : `${tasks.length} things need you`;
  const details =
    tasks.length === 1
      ? [firstTask.title, formatDueSentence(firstTask, today, project.timeZone)]
      : tasks.map(task => task.title);
  const openTask = ({ id }: Task) =>
    navigation.navigate('TaskDetail', { projectId: project.id, taskId: id });
  return (
    <>
      <Pressable
        role="button"
        onPress={() => (tasks.length === 1 ? openTask(firstTask) : setIsSheetVisible(true))}
        className="flex-row items-center gap-3 border-t border-border bg-warning-tint px-3.5 py-3 active:opacity-70"
      >
        {photo ? (
          <MediaImage media={photo} variant="grid" className={THUMBNAIL_CLASS_NAME} />
        ) : (
          <IconTile icon={Hand} tone="warning" className={THUMBNAIL_CLASS_NAME} />
        )}
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Pressable>
      <ActionSheet
        title={title}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={tasks.map(task => ({
          label: task.title,
          detail: formatDueSentence(task, today, project.timeZone),
          icon: typeIcons[task.type],
          onPress: () => openTask(task),
        }))}
      />
    </>
  );
}
