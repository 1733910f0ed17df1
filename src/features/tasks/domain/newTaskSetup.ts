import type { TaskRoutes } from '../../../shared/navigation/taskRoutes';
import { createDraftAttachment } from '../../attachments';
import type { ProjectView } from '../../projects';
import type { TaskValues } from './taskForm';
import { createNextValues, EMPTY_TASK_VALUES, removeStaleReferences } from './taskValues';

/** How a form for a new task begins. */
export interface NewTaskSetup {
  values: TaskValues;
  isCameraFirst?: boolean;
  isRestoredDraft?: boolean;
  /** Whether the editor was opened from a pin, to whose sheet it returns for the next one. */
  isOnPinWalk?: boolean;
}

/** By project id. The editor closes between two items of a walk, so they are kept here. */
const pinWalkValues = new Map<string, TaskValues>();

/** Starts the next pinned punch item with the room, assignee and audience of `values`. */
export function continuePinWalk(projectId: string, values: TaskValues): void {
  pinWalkValues.set(projectId, createNextValues(values));
}

export function endPinWalk(projectId: string): void {
  pinWalkValues.delete(projectId);
}

/** Combines the saved draft, if any, with what the route brings from a sheet, task or post. */
export function createFirstSetup(
  project: ProjectView,
  { type = 'task', pin, markup, photo, isCameraFirst }: TaskRoutes['TaskEditor'],
  draft: TaskValues | undefined,
  copiedValues?: Partial<TaskValues>,
): NewTaskSetup {
  const walkValues = pin && type === 'punch' ? pinWalkValues.get(project.id) : undefined;
  const photoValues = photo && {
    attachments: [{ mediaId: photo.mediaId }],
    roomId: photo.roomId,
    visibility: photo.visibility,
  };
  // A draft of an earlier release lacks the newer fields.
  const values = {
    ...EMPTY_TASK_VALUES,
    type,
    ...(draft ?? walkValues ?? copiedValues ?? photoValues),
  };
  return {
    values: {
      ...removeStaleReferences(values, project),
      pin: pin ?? values.pin,
      attachments: markup
        ? [...values.attachments, createDraftAttachment(markup.file)]
        : values.attachments,
      // The draft keeps its audience, so that the editor can warn if that no longer applies.
      visibility: markup?.visibility === 'team' ? 'team' : values.visibility,
    },
    isCameraFirst: isCameraFirst && !draft,
    isRestoredDraft: draft !== undefined,
    isOnPinWalk: pin !== undefined,
  };
}
