import type { PhotoServices } from '../../src/shared/ports/photoServices';
import { browserCamera } from './camera';
import { chooseFiles } from './chooseFiles';
import { canvasImageRenderer } from './imageRenderer';

export const photoServices: PhotoServices = {
  camera: browserCamera,
  imageRenderer: canvasImageRenderer,
  photoPicker: {
    pickPhotos: async limit =>
      (await chooseFiles({ accept: 'image/*,.heic', multiple: limit > 1 })).slice(0, limit),
  },
};
