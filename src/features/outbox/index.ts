import type { ComponentType } from 'react';
import type { ScreenDefinition } from '../../shared/navigation/routes';

export { SyncBanner } from './components/SyncBanner';

export const OutboxNotices: ComponentType = () => null;
export const outboxScreens: ScreenDefinition[] = [];
