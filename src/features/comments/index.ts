import type { ComponentType, ReactNode } from 'react';
import type { Visibility } from '../../shared/api/types';
import type { ProjectView } from '../projects';

interface ThreadLayoutProps {
  project: ProjectView;
  parentType: 'post' | 'task';
  parent: { id: string; visibility: Visibility };
  /** The bar at the top of the screen. */
  header: ReactNode;
  /** A main action, shown in the footer above the comment field. */
  action?: ReactNode;
  /** The item, shown above its comments with 16 points of horizontal padding. */
  children: ReactNode;
}

export const ThreadLayout: ComponentType<ThreadLayoutProps> = ({ header, children, action }) => [
  header,
  children,
  action,
];
