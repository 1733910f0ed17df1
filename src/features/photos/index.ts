export { usePhotoSource } from './hooks/usePhotoSource';
