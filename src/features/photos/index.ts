import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { defineScreen, editorOptions } from '../../shared/navigation/routes';
import { CameraScreen } from './screens/CameraScreen';
import { PhotoEditScreen } from './screens/PhotoEditScreen';

export { PhotoImportProgress } from './components/PhotoImportProgress';
export { usePhotoSource } from './hooks/usePhotoSource';

const options: NativeStackNavigationOptions = { ...editorOptions, orientation: 'all' };

export const photoScreens = [
  defineScreen('Camera', CameraScreen, options),
  defineScreen('PhotoEdit', PhotoEditScreen, options),
];
