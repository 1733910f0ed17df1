import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo } from 'react';
import { View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { Button, IconTile, Text } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import {
  formatAttachmentNames,
  formatTimeLeft,
  getDeletedItemTitle,
  type DeletedItem,
} from '../domain/deletedItems';
import { getFormatTile } from './FileThumbnail';

const typeLabels = { post: 'Post', task: 'Task', photo: 'Photo', document: 'File' };

const typeTiles = {
  post: { icon: MessageSquare, tone: 'info' },
  task: { icon: ListChecks, tone: 'selection' },
  photo: { icon: ImageIcon, tone: 'warning' },
} as const;

const TILE_CLASS_NAME = 'h-12 w-12 rounded-lg';

function ItemTile({ projectId, item }: { projectId: string; item: DeletedItem }) {
  const file = item.files.find(({ hasThumbnail }) => hasThumbnail);
  if (file) {
    const media = { ...file, projectId, isDeleted: true };
    return (
      <MediaImage
        media={media}
        variant="grid"
        className={`border border-border ${TILE_CLASS_NAME}`}
      />
    );
  }
  const tile = item.type === 'document' ? getFormatTile(item.title) : typeTiles[item.type];
  return <IconTile {...tile} className={TILE_CLASS_NAME} />;
}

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
  const attachmentNames = formatAttachmentNames(item);
  const details = [
    typeLabels[item.type],
    item.visibility === 'team' && 'Team only',
    formatTimeLeft(item),
  ];
  return (
    <View className="flex-row items-center gap-3 py-3 pl-3 pr-2">
      <ItemTile projectId={project.id} item={item} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {attachmentNames && (
          <Text variant="secondary" numberOfLines={2}>
            {attachmentNames}
          </Text>
        )}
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
