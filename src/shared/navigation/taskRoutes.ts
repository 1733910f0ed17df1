import type { Pin, Task, Visibility } from '../api/types';
import type { LocalFile } from '../ports/fileStore';
import type { ThreadParams } from './postRoutes';

export type TaskRoutes = {
  TaskEditor: {
    projectId: string;
    /** With `taskId` the screen edits that task. */
    taskId?: string;
    /** A new task starts as a copy of this one. */
    originalId?: string;
    /** The initial type of a new task. */
    type?: Task['type'];
    /** The post that a new task is made from. */
    sourcePostId?: string;
    /** Opens the camera before the form. */
    isCameraFirst?: boolean;
    /** The pin of a new task that was started on a sheet. */
    pin?: Pin;
    /** A marked-up part of a sheet to attach to a new task, with its plan's audience. */
    markup?: { file: LocalFile; visibility: Visibility };
    /** A photo of the project for a new task to reference, with its room and audience. */
    photo?: { mediaId: string; roomId: string | null; visibility: Visibility };
  };
  MoveTasks: {
    projectId: string;
    /** Without it, the screen offers the unfinished tasks that begin on or after `firstDate`. */
    taskIds?: string[];
    /** Defaults to today. */
    firstDate?: string;
    /** Working days. Defaults to one week. */
    dayCount?: number;
    reason?: string;
  };
  CompleteFix: { projectId: string; taskId: string };
  /** `taskIds` holds at least one punch item, in the order of the pages. */
  CheckFixes: { projectId: string; taskIds: string[] };
  ChangeOrders: { projectId: string };
  /** The thread scrolls to `commentId`. */
  TaskDetail: { projectId: string; taskId: string } & ThreadParams;
};
