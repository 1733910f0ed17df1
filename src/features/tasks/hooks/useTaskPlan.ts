import { useState } from 'react';
import type { Task } from '../../../shared/api/types';
import { formatFullDate, serializeCalendarDate } from '../../../shared/calendar/dateFormats';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { Tone } from '../../../shared/ui';
import { isAssignedTo, type ProjectView } from '../../projects';
import { canChangeAssignee, getAssigneeName, type Assignment } from '../domain/assignment';
import { formatDueSentence } from '../domain/dueDates';
import { createGroupResolver, type TaskGroup } from '../domain/groups';
import { getTaskPermissions } from '../domain/status';
import { findStartDateError } from '../domain/taskForm';
import { useQuickEdit } from './useQuickEdit';
import { useToday } from './useToday';

export type DateField = 'startDate' | 'dueDate';
type PlanField = DateField | 'assigneeId';

const dueTones: Record<TaskGroup, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  later: 'neutral',
  done: 'neutral',
};

export type TaskPlan = ReturnType<typeof useTaskPlan>;

/** The dates and assignee of the detail screen, each of which a tap changes. */
export function useTaskPlan(project: ProjectView, task: Task) {
  const userId = useCurrentUser().id;
  const today = useToday(project.timeZone);
  const saveChanges = useQuickEdit(task);
  const [openField, setOpenField] = useState<PlanField>();
  const [dateError, setDateError] = useState<string>();
  const isEditable = getTaskPermissions(project, task).canEdit && task.status !== 'done';
  const assignee = task.assigneeId ? project.getPerson(task.assigneeId) : undefined;
  const isOwn = isAssignedTo({ userId, role: project.role }, task);
  const isShared = task.isAssignedToClients && project.clients.length > 1;
  const assigneeName = isOwn && !isShared ? 'you' : getAssigneeName(project, task);
  const isAnswered = task.type === 'change_order' && task.status === 'done';
  const dueSentence = isAnswered ? undefined : formatDueSentence(task, today, project.timeZone);

  function createOpener(field: PlanField, isPermitted: boolean) {
    if (!isPermitted) return undefined;
    return () => {
      setDateError(undefined);
      setOpenField(field);
    };
  }

  function saveDate(field: DateField, pickedDate: Date) {
    const date = serializeCalendarDate(pickedDate);
    const dateText = formatFullDate(date, today);
    const error = findStartDateError({ ...task, [field]: date });
    if (!error) {
      saveChanges(
        { [field]: date },
        `${field === 'dueDate' ? 'Now due' : 'Now starts'} ${dateText}`,
      );
    } else {
      setDateError(field === 'dueDate' ? 'Choose a due date on or after the start date.' : error);
    }
  }

  function saveAssignee(assignment: Assignment) {
    const name = getAssigneeName(project, assignment);
    saveChanges(assignment, name ? `Assigned to ${name}` : 'Assignee removed');
  }

  return {
    today,
    dueText: task.type === 'change_order' ? dueSentence?.replace(/^Due/, 'Answer by') : dueSentence,
    dueTone: dueTones[createGroupResolver(today)(task)],
    assignee,
    assigneeText: assigneeName ? `For ${assigneeName}` : 'Unassigned',
    dateError,
    openField,
    openStartPicker: createOpener('startDate', isEditable),
    openDuePicker: createOpener('dueDate', isEditable),
    openAssigneePicker: createOpener('assigneeId', isEditable && canChangeAssignee(project, task)),
    closePicker: () => setOpenField(undefined),
    saveDate,
    saveAssignee,
  };
}
