import type { ComponentType } from 'react';
import type { TaskRow } from '../../shared/sync/collections';
import type { ProjectView } from '../projects';

export const InboxScreen: ComponentType = () => null;
export const NotificationHandler: ComponentType = () => null;
export const NotificationSettings: ComponentType = () => null;
export const NextReminder: ComponentType<{ project: ProjectView; task: TaskRow }> = () => null;
export const useInboxUnreadCount = (): number => 0;
