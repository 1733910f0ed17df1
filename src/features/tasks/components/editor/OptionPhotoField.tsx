import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { MediaImage } from '../../../../shared/files/MediaImage';
import type { LocalFile } from '../../../../shared/ports/fileStore';
import { useServices } from '../../../../shared/ports/services';
import { useRow } from '../../../../shared/sync/hooks';
import { ActionSheet, Icon, Text, withErrorToast } from '../../../../shared/ui';
import { createDraftAttachment, type DraftAttachment } from '../../../attachments';
import { usePhotoSource } from '../../../photos';

interface OptionPhotoFieldProps {
  projectId: string;
  /** The option's name in accessible labels, such as "option 2". */
  optionLabel: string;
  photo: DraftAttachment | null;
  onChange: (photo: DraftAttachment | null) => void;
}

export function OptionPhotoField({
  projectId,
  optionLabel,
  photo,
  onChange,
}: OptionPhotoFieldProps) {
  const { files } = useServices();
  const { pickPhotos, takePhotos } = usePhotoSource();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const uploadedPhoto = useRow(projectId, 'media', photo?.mediaId);
  const media = photo?.file
    ? { id: photo.mediaId, projectId, versionNumber: 1, localFile: photo.file }
    : uploadedPhoto;

  async function replacePhoto(file: LocalFile | null) {
    onChange(file && createDraftAttachment(file));
    if (photo?.file) await files.remove(photo.file.path);
  }

  const addPhoto = withErrorToast(async (getPhotos: typeof pickPhotos) => {
    const [file] = await getPhotos(1);
    if (file) await replacePhoto(file);
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${photo ? 'Change' : 'Add'} photo of ${optionLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
        className={`h-[88px] w-[76px] items-center justify-center gap-1 rounded-input border-outline active:opacity-70 ${media ? 'border-0' : 'border border-dashed'}`}
      >
        {media ? (
          <MediaImage media={media} variant="grid" className="h-full w-full rounded-input" />
        ) : (
          <>
            <Icon icon={ImagePlus} color="mutedText" />
            <Text variant="label" weight="medium" color="mutedText" maxFontSizeMultiplier={1.4}>
              Photo
            </Text>
          </>
        )}
      </Pressable>
      <ActionSheet
        title="Option photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: 'Take a photo', icon: Camera, onPress: () => addPhoto(takePhotos) },
          { label: 'Choose from library', icon: ImageIcon, onPress: () => addPhoto(pickPhotos) },
          photo !== null && {
            label: 'Remove photo',
            icon: Trash2,
            isDestructive: true,
            onPress: withErrorToast(() => replacePhoto(null)),
          },
        ]}
      />
    </>
  );
}
