import { useWatch } from 'react-hook-form';
import type { Task, Visibility } from '../../../../shared/api/types';
import { useCurrentUser } from '../../../../shared/session/hooks';
import { showToast, withErrorToast } from '../../../../shared/ui';
import { AudienceRow, confirmSharingWithClients, type ProjectView } from '../../../projects';
import type { TaskForm } from '../../hooks/useTaskForm';

interface AudienceFieldProps {
  project: ProjectView;
  form: TaskForm;
  savedTask?: Task;
}

export function AudienceField({ project, form, savedTask }: AudienceFieldProps) {
  const userId = useCurrentUser().id;
  const visibility = useWatch({ control: form.control, name: 'visibility' });
  const isChangeable = project.can('setVisibility', { ownerId: savedTask?.createdBy ?? userId });

  async function changeVisibility(nextVisibility: Visibility) {
    if (nextVisibility === visibility) return;
    const isWidening = savedTask?.visibility === 'team' && nextVisibility === 'everyone';
    if (isWidening && !(await confirmSharingWithClients(project.clients))) return;

    const assignedClient = project.clients.find(
      client => client.userId === form.getValues('assigneeId'),
    );
    if (nextVisibility === 'team' && assignedClient) {
      form.setValue('assigneeId', null);
      showToast(`${assignedClient.name} can't see team-only tasks, so this one is now unassigned.`);
    }
    form.setValue('visibility', nextVisibility);
  }

  return (
    <AudienceRow
      value={visibility}
      clients={project.clients}
      isClient={project.role === 'client'}
      onChange={isChangeable ? withErrorToast(changeVisibility) : undefined}
    />
  );
}
