export { NextReminder } from './components/NextReminder';
export { NotificationHandler } from './components/NotificationHandler';
export { NotificationSettings } from './components/NotificationSettings';
export { useInboxUnreadCount } from './hooks/useInbox';
export { useOpenLinkedItem } from './hooks/useOpenItem';
export { InboxScreen } from './screens/InboxScreen';
export { runBackgroundSync } from './sync/backgroundSync';
