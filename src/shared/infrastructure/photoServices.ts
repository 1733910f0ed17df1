import type { PhotoServices } from '../ports/photoServices';
import { nativeCamera } from './camera';
import { nativeImageRenderer } from './imageRenderer';
import { nativePhotoPicker } from './photoPicker';

export const photoServices: PhotoServices = {
  camera: nativeCamera,
  imageRenderer: nativeImageRenderer,
  photoPicker: nativePhotoPicker,
};
