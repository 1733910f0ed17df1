import type { PhotoPicker } from './pickers';

export interface PhotoServices {
  photoPicker: PhotoPicker;
}
