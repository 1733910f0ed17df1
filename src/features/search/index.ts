import type { ScreenDefinition } from '../../shared/navigation/routes';

export const searchScreens: ScreenDefinition[] = [];
