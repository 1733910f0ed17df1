import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { AccountRoutes } from './accountRoutes';
import type { DocumentRoutes } from './documentRoutes';
import type { OutboxRoutes } from './outboxRoutes';
import type { PhotoRoutes } from './photoRoutes';
import type { PlanRoutes } from './planRoutes';
import type { PostRoutes } from './postRoutes';
import type { ProjectRoutes } from './projectRoutes';
import type { ReportRoutes } from './reportRoutes';
import type { TaskRoutes } from './taskRoutes';
import type { TemplateRoutes } from './templateRoutes';

export type TabRoutes = {
  Projects: undefined;
  MyTasks: undefined;
  Inbox: undefined;
  Account: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ProjectRoutes &
  PostRoutes &
  TaskRoutes &
  TemplateRoutes &
  DocumentRoutes &
  PhotoRoutes &
  PlanRoutes &
  OutboxRoutes &
  ReportRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export interface ScreenDefinition {
  name: keyof RootRoutes;
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

/** Declares a screen of the root stack, checking that the component takes its route's parameters. */
export function defineScreen<Name extends keyof RootRoutes>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  options?: NativeStackNavigationOptions,
): ScreenDefinition {
  return { name, component: component as ComponentType, options };
}

/** Editors slide up as cards. A native modal would cover the toasts and dialogs on iOS. */
export const editorOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** A viewer rotates, and a drag to the right pans its content or shows the previous page. */
export const viewerOptions: NativeStackNavigationOptions = {
  orientation: 'default',
  fullScreenGestureEnabled: false,
};
