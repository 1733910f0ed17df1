import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, IconTile, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { formatTimeLeft, getDeletedItemTitle, type DeletedItem } from '../domain/deletedItems';
import { getFormatTile } from './FileThumbnail';

const typeLabels = { post: 'Post', task: 'Task', photo: 'Photo', document: 'File' };

const typeTiles = {
  post: { icon: MessageSquare, tone: 'info' },
  task: { icon: ListChecks, tone: 'selection' },
  photo: { icon: ImageIcon, tone: 'warning' },
} as const;

interface DeletedItemRowProps {
  project: ProjectView;
  item: DeletedItem;
  isRestoring: boolean;
  onRestore: (item: DeletedItem) => void;
}

export const DeletedItemRow = memo(function DeletedItemRow({
  project,
  item,
  isRestoring,
  onRestore,
}: DeletedItemRowProps) {
  const title = getDeletedItemTitle(item);
  const details = [
    typeLabels[item.type],
    item.visibility === 'team' && 'Team only',
    formatTimeLeft(item),
  ];
  return (
    <View className="flex-row items-center gap-3 py-3 pl-3 pr-2">
      <IconTile
        {...(item.type === 'document' ? getFormatTile(title) : typeTiles[item.type])}
        className="h-10 w-10 rounded-lg"
      />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="mutedText">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {project.can('manageItem', item) && (
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          variant="link"
          size="compact"
          isBusy={isRestoring}
          onPress={() => onRestore(item)}
        />
      )}
    </View>
  );
});
