export { usePhotoSource } from './hooks/usePhotoSource';

export const photoScreens: import('../../shared/navigation/routes').ScreenDefinition[] = [];
