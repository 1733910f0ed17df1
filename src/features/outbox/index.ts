import type { ComponentType } from 'react';
import type { ScreenDefinition } from '../../shared/navigation/routes';

export const SyncBanner: ComponentType = () => null;
export const OutboxNotices: ComponentType = () => null;
export const outboxScreens: ScreenDefinition[] = [];
