import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import Crop from 'lucide-react-native/icons/crop';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { Pressable, ScrollView, View } from 'react-native';
import type { MediaRow } from '../../../../shared/sync/collections';
import { Icon, Pill, Text } from '../../../../shared/ui';
import { ToolbarButton } from '../../../../shared/ui/ToolbarButton';
import { useIsLandscape } from '../../../photos';
import { SpotCard } from '../../../pins';
import { TeamOnlyBadge } from '../../../projects';
import type { PhotoSource } from '../../domain/photoSources';
import type { FileActions } from '../../hooks/useFileActions';
import { useFileStatus } from '../../hooks/useFileStatus';
import { usePhotoDetails } from '../../hooks/usePhotoDetails';

function Caption({ photo, actions }: { photo: MediaRow; actions: FileActions }) {
  const { caption, uploaderId } = photo;
  const text = (
    <Text
      color={caption ? 'onPrimary' : 'nightMuted'}
      maxFontSizeMultiplier={1.4}
      className="shrink py-2"
    >
      {caption ?? 'Add a caption'}
    </Text>
  );
  if (!actions.project.can('manageItem', { ownerId: uploaderId })) return caption ? text : null;
  return (
    <Pressable
      role="button"
      aria-label={caption ? `Edit the caption: ${caption}` : undefined}
      onPress={() => actions.selectFile(photo, 'caption')}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      {text}
      <Icon icon={Pencil} color="nightMuted" size={15} />
    </Pressable>
  );
}

function SourceLink({ source, onPress }: { source: PhotoSource; onPress: () => void }) {
  const isPost = source.type === 'post';
  const title = isPost ? source.item.text || 'See the post' : source.item.title;
  return (
    <Pressable
      role="button"
      aria-label={`Open the ${source.type}: ${title}`}
      onPress={onPress}
      className="mt-2 min-h-11 flex-row items-center gap-2.5 rounded-input bg-night-raised px-3 active:opacity-70"
    >
      <Icon icon={isPost ? MessageSquareText : SquareCheck} color="nightMuted" size={17} />
      <Text
        variant="secondary"
        weight="medium"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1"
      >
        {title}
      </Text>
      <Icon icon={ChevronRight} color="nightMuted" size={17} />
    </Pressable>
  );
}

/** The caption, labels, items and actions of a photo: below it, or beside it in landscape. */
export function PhotoDetails({ row, actions }: { row: MediaRow; actions: FileActions }) {
  const { project } = actions;
  const { photo, sources, editCopy, makePunchItem, openSource } = usePhotoDetails(row);
  const status = useFileStatus(photo.id);
  const isLandscape = useIsLandscape();
  const labelNames = [photo.roomId, photo.categoryId].map(project.getLabelName).filter(Boolean);
  return (
    <View className={isLandscape ? 'w-60' : 'max-h-[45%]'}>
      <ScrollView className={isLandscape ? '' : 'grow-0'} contentContainerClassName="px-4 pt-1">
        <Caption photo={photo} actions={actions} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            variant="secondary"
            color="nightMuted"
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {[project.getPerson(photo.uploaderId).name, ...labelNames].join(' · ')}
          </Text>
          <TeamOnlyBadge visibility={photo.visibility} />
          {status && <Pill label={status.label} tone={status.isFailed ? 'danger' : 'neutral'} />}
        </View>
        {sources.map(source => (
          <SourceLink key={source.item.id} source={source} onPress={() => openSource(source)} />
        ))}
        <SpotCard item={photo} className="mt-2" />
      </ScrollView>
      <View role="toolbar" aria-label="Photo" className="flex-row px-1 pb-2 pt-3">
        <ToolbarButton
          icon={Share}
          label="Share"
          accessibilityLabel="Share photo"
          color="onPrimary"
          onPress={() => actions.shareFile(photo)}
        />
        {!project.archived && (
          <>
            <ToolbarButton icon={Crop} label="Edit a copy" color="onPrimary" onPress={editCopy} />
            <ToolbarButton
              icon={ClipboardPlus}
              label="Make a punch item"
              color="onPrimary"
              onPress={makePunchItem}
            />
          </>
        )}
      </View>
    </View>
  );
}
