import Captions from 'lucide-react-native/icons/captions';
import Crop from 'lucide-react-native/icons/crop';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { MediaImage } from '../../../shared/files/MediaImage';
import { ActionSheet, List, Text } from '../../../shared/ui';
import { CaptionSheet } from '../../photos';
import type { BatchPhoto } from '../domain/photoBatch';
import type { BatchReview } from '../hooks/useBatchReview';

const STRIP_PADDING = { paddingLeft: 16, paddingRight: 8 };

interface BatchPhotosProps {
  projectId: string;
  photos: BatchPhoto[];
  review: BatchReview;
}

/** A strip of the batch's photos, each with a menu. */
export function BatchPhotos({ projectId, photos, review }: BatchPhotosProps) {
  const [selection, setSelection] = useState<{ photo: BatchPhoto; title: string }>();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'caption'>();
  const closeSheet = () => setVisibleSheet(undefined);

  function renderPhoto(photo: BatchPhoto, index: number) {
    const { mediaId: id, file: localFile, caption } = photo;
    const title = `Photo ${index + 1}`;
    return (
      <Pressable
        role="button"
        aria-label={caption ? `${title}, ${caption}` : title}
        onPress={() => {
          setSelection({ photo, title });
          setVisibleSheet('menu');
        }}
        className="mr-2 h-28 w-28 overflow-hidden rounded-input active:opacity-70"
      >
        <MediaImage
          media={{ id, projectId, versionNumber: 1, localFile }}
          variant="grid"
          className="flex-1"
        />
        {caption ? (
          <View className="absolute inset-x-0 bottom-0 bg-night/75 px-2 py-1">
            <Text variant="label" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {caption}
            </Text>
          </View>
        ) : null}
      </Pressable>
    );
  }

  return (
    <>
      <View className="-mx-4 h-28">
        <List
          horizontal
          shape="rows"
          data={photos}
          keyExtractor={photo => photo.mediaId}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={STRIP_PADDING}
          renderItem={({ item, index }) => renderPhoto(item, index)}
        />
      </View>
      {selection && (
        <>
          <ActionSheet
            title={selection.title}
            isVisible={visibleSheet === 'menu'}
            onClose={closeSheet}
            actions={[
              {
                label: selection.photo.caption ? 'Edit the caption' : 'Add a caption',
                icon: Captions,
                onPress: () => setVisibleSheet('caption'),
              },
              {
                label: 'Crop or mark up',
                icon: Crop,
                onPress: () => review.editPhoto(selection.photo.mediaId),
              },
              {
                label: 'Discard this photo',
                icon: Trash2,
                isDestructive: true,
                onPress: () => review.discardPhotos([selection.photo]),
              },
            ]}
          />
          <CaptionSheet
            key={selection.photo.mediaId}
            caption={selection.photo.caption ?? ''}
            isVisible={visibleSheet === 'caption'}
            onClose={closeSheet}
            onSave={caption => review.saveCaption(selection.photo.mediaId, caption)}
          />
        </>
      )}
    </>
  );
}
