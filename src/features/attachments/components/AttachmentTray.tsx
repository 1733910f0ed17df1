import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { Pressable, ScrollView, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { RefusedFileList } from '../../../shared/files/RefusedFileList';
import { FieldError, Icon, Text, type IconComponent } from '../../../shared/ui';
import { maxCounts } from '../domain/attachmentLimits';
import type { AttachmentEditor } from '../hooks/useAttachmentEditor';
import { RemovableFileRow, UnavailableFileRow } from './FileRow';

interface TileButtonProps {
  icon: IconComponent;
  label: string;
  positionClassName: string;
  onPress: () => void;
}

function TileButton({ icon, label, positionClassName, onPress }: TileButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`absolute h-11 w-11 items-center justify-center active:opacity-70 ${positionClassName}`}
    >
      <View className="h-7 w-7 items-center justify-center rounded-full bg-night/75">
        <Icon icon={icon} color="onPrimary" size={15} />
      </View>
    </Pressable>
  );
}

interface PhotoTilesProps {
  editor: AttachmentEditor;
  cellClassName: string;
}

function PhotoTiles({ editor, cellClassName }: PhotoTilesProps) {
  const countLabel = `${editor.photos.length} of ${maxCounts.photo}`;
  return (
    <>
      {editor.photos.map((photo, index) => (
        <View key={photo.id} className={cellClassName}>
          <View className="aspect-square">
            <MediaImage
              media={photo}
              variant="grid"
              label={`Photo ${index + 1}`}
              className="flex-1 rounded-input"
            />
            <TileButton
              icon={X}
              label={`Remove photo ${index + 1}`}
              positionClassName="right-0 top-0"
              onPress={() => editor.removeAttachment(photo.id)}
            />
            {editor.isEditable(photo.id) && (
              <TileButton
                icon={Crop}
                label={`Crop photo ${index + 1}`}
                positionClassName="bottom-0 left-0"
                onPress={() => editor.cropPhoto(photo.id)}
              />
            )}
          </View>
        </View>
      ))}
      <View className={cellClassName}>
        <Pressable
          role="button"
          aria-label={`Add photos, ${countLabel}`}
          onPress={editor.addLibraryPhotos}
          className="aspect-square items-center justify-center gap-1 rounded-input border border-dashed border-outline active:bg-muted"
        >
          <Icon icon={ImagePlus} color="mutedText" size={22} />
          <Text variant="secondary" color="mutedText" maxFontSizeMultiplier={1.4}>
            {countLabel}
          </Text>
        </Pressable>
      </View>
    </>
  );
}

interface AttachmentTrayProps {
  editor: AttachmentEditor;
  /** Keeps the photos in one line that scrolls, for a tray above the keyboard. */
  isCompact?: boolean;
}

/** The files in an editor. */
export function AttachmentTray({ editor, isCompact = false }: AttachmentTrayProps) {
  if (editor.isTrayEmpty) return null;
  const hasPhotos = editor.photos.length > 0;
  return (
    <View className={`gap-2 ${isCompact ? '' : 'mt-3'}`}>
      <RefusedFileList refusals={editor.refusals} onDismiss={editor.dismissRefusals} />
      {hasPhotos && isCompact && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
        >
          <PhotoTiles editor={editor} cellClassName="w-[88px]" />
        </ScrollView>
      )}
      {hasPhotos && !isCompact && (
        <View className="-m-1 flex-row flex-wrap">
          <PhotoTiles editor={editor} cellClassName="w-[33.3%] p-1" />
        </View>
      )}
      {editor.documents.map(file => (
        <RemovableFileRow
          key={file.id}
          file={file}
          onRemove={() => editor.removeAttachment(file.id)}
        />
      ))}
      {editor.unavailableIds.map(mediaId => (
        <UnavailableFileRow key={mediaId} onRemove={() => editor.removeAttachment(mediaId)} />
      ))}
      <FieldError message={editor.limitError} />
    </View>
  );
}
