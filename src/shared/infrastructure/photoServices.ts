import type { PhotoServices } from '../ports/photoServices';
import { nativePhotoPicker } from './photoPicker';

export const photoServices: PhotoServices = { photoPicker: nativePhotoPicker };
