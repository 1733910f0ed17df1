import { Platform } from 'react-native';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { formatPhotoName, splitFileName } from '../files/fileNames';
import type { PhotoPicker, PickedFile } from '../ports/pickers';

const IOS_DISMISSAL_MS = 500;

/** iOS reports the selection while the picker still closes, and can refuse a sheet until then. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_MS));
}

/** For a photo that it cannot load from iCloud, iOS returns the URI of no file, without a size. */
function hasFile(asset: Asset): asset is Asset & { uri: string } {
  return asset.uri !== undefined && asset.fileSize !== undefined;
}

/** iOS names each photo with a UUID. */
function toPickedFile(asset: Asset & { uri: string }, index: number): PickedFile {
  const { uri, fileName, type = 'image/jpeg' } = asset;
  if (fileName && Platform.OS === 'android') return { uri, name: fileName, mime: type };
  const counter = index === 0 ? '' : ` (${index + 1})`;
  const { suffix } = splitFileName(fileName ?? '.jpg');
  return { uri, name: formatPhotoName(new Date()) + counter + suffix, mime: type };
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(limit) {
    // A selectionLimit of 0 would mean no limit.
    if (limit < 1) return { photos: [], unavailableCount: 0 };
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
    const selectedAssets = assets.slice(0, limit);
    const photos = selectedAssets.filter(hasFile).map(toPickedFile);
    return { photos, unavailableCount: selectedAssets.length - photos.length };
  },
};
