import type { Task } from '../api/types';

export type TaskRoutes = {
  TaskEditor: {
    projectId: string;
    /** With `taskId` the screen edits that task. */
    taskId?: string;
    /** The initial type of a new task. */
    type?: Task['type'];
    /** Opens the camera before the form. */
    isCameraFirst?: boolean;
  };
  TaskDetail: { projectId: string; taskId: string };
};
