import type { PhotoServices } from '../../src/shared/ports/photoServices';
import { chooseFiles } from './chooseFiles';

export const photoServices: PhotoServices = {
  photoPicker: {
    pickPhotos: async limit =>
      (await chooseFiles({ accept: 'image/*', multiple: limit > 1 })).slice(0, limit),
  },
};
