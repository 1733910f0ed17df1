import type { ComponentType } from 'react';
import type { ScreenDefinition } from '../../shared/navigation/routes';

export const AccountScreen: ComponentType = () => null;
export const accountScreens: ScreenDefinition[] = [];
