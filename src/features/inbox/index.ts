export { NextReminder } from './components/NextReminder';
export { NotificationHandler } from './components/NotificationHandler';
export { NotificationSettings } from './components/NotificationSettings';
export { getDetailRoute } from './domain/detailRoute';
export { useInboxUnreadCount } from './hooks/useInbox';
export { InboxScreen } from './screens/InboxScreen';
export { runBackgroundSync } from './sync/backgroundSync';
