import type { ScreenDefinition } from '../../shared/navigation/routes';

export const reportScreens: ScreenDefinition[] = [];
