import type { Schemas } from '../../../shared/api/types';

export type InboxItem = Schemas['Notification'];
export type InboxPage = Schemas['NotificationPage'];
export type NotificationKind = Schemas['NotificationKind'];
export type Reminder = Schemas['Reminder'];
