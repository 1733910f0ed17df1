import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../ports/pickers';

const IOS_DISMISSAL_MS = 500;

/** iOS reports the selection while the picker still closes, and can refuse a sheet until then. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(limit) {
    // A selectionLimit of 0 would mean no limit.
    if (limit < 1) return [];
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      quality: 1,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode)
      throw new Error(`launchImageLibrary failed with "${errorCode}": ${errorMessage}`);
    await waitForDismissal();
    // Older Android pickers ignore selectionLimit.
    return assets
      .slice(0, limit)
      .flatMap(({ uri, fileName = 'Photo.jpg', type = 'image/jpeg' }) =>
        uri ? [{ uri, name: fileName, mime: type }] : [],
      );
  },
};
