export type TaskRoutes = {
  /** With `taskId` the screen edits that task. */
  TaskEditor: { projectId: string; taskId?: string };
  TaskDetail: { projectId: string; taskId: string };
};
