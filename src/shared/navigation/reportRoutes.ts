import type { FilterSelection } from '../filters/matching';

export type ReportRoutes = {
  /** Without `projectId` it searches all of the user's projects. */
  Search: { projectId?: string };
  /** `filter` is the task list's selection: `assignee`, `status`, `tag` and `room`. */
  Report: { projectId: string; filter: FilterSelection };
  /** The audience `client` gives the close-out packet. */
  Export: { projectId: string; audience?: 'team' | 'client' };
};
