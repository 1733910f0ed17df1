import type { Camera } from './camera';
import type { ImageRenderer } from './imageRenderer';
import type { PhotoPicker } from './pickers';

export interface PhotoServices {
  camera: Camera;
  imageRenderer: ImageRenderer;
  photoPicker: PhotoPicker;
}
