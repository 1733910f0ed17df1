import type { Task, Visibility } from '../../../../shared/api/types';
import { showToast, withErrorToast } from '../../../../shared/ui';
import {
  AudienceBar,
  confirmSharingWithClients,
  type EditorAudience,
  type ProjectView,
} from '../../../projects';
import type { TaskForm } from '../../hooks/useTaskForm';

interface AudienceFieldProps {
  project: ProjectView;
  form: TaskForm;
  audience: EditorAudience;
  savedTask?: Task;
}

export function AudienceField({ project, form, audience, savedTask }: AudienceFieldProps) {
  async function changeVisibility(nextVisibility: Visibility) {
    if (nextVisibility === audience.visibility) return;
    const isWidening = savedTask?.visibility === 'team' && nextVisibility === 'everyone';
    if (isWidening && !(await confirmSharingWithClients(project.clients))) return;

    const assignedClient = project.assignees.find(
      ({ userId, role }) => role === 'client' && userId === form.getValues('assigneeId'),
    );
    if (nextVisibility === 'team' && assignedClient) {
      form.setValue('assigneeId', null);
      if (form.getValues('type') === 'change_order') form.setValue('isAssignedToClients', true);
      else
        showToast(
          `${assignedClient.name} can't see team-only tasks, so this one is now unassigned.`,
        );
    }
    form.setValue('visibility', nextVisibility);
  }

  return (
    <AudienceBar
      project={project}
      audience={audience}
      onChange={withErrorToast(changeVisibility)}
    />
  );
}
