import { defineScreen } from '../../shared/navigation/routes';
import { UnsentChangesScreen } from './screens/UnsentChangesScreen';

export { OutboxNotices } from './components/OutboxNotices';
export { SyncBanner } from './components/SyncBanner';

export const outboxScreens = [defineScreen('UnsentChanges', UnsentChangesScreen)];
