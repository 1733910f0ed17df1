import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { CameraScreen } from './screens/CameraScreen';
import { PhotoEditScreen } from './screens/PhotoEditScreen';
import { PhotoImportScreen } from './screens/PhotoImportScreen';

export { CameraView } from './components/camera/CameraView';
export { CaptionSheet } from './components/CaptionSheet';
export { DarkScreen } from './components/DarkScreen';
export { PhotoImportProgress } from './components/PhotoImportProgress';
export type { CameraSession } from './domain/cameraSession';
export { confirmDiscardingPhotos } from './domain/confirmations';
export { createShot } from './domain/photoOriginals';
export { useIsLandscape } from './hooks/useIsLandscape';
export { usePhotoSource } from './hooks/usePhotoSource';
export { usePhotoWriter } from './hooks/usePhotoWriter';

export const cameraOptions: NativeStackNavigationOptions = { ...editorOptions, orientation: 'all' };

export const photoScreens = [
  defineScreen('Camera', CameraScreen, cameraOptions),
  defineScreen('PhotoEdit', PhotoEditScreen, cameraOptions),
  defineScreen('PhotoImport', PhotoImportScreen, cameraOptions),
];
