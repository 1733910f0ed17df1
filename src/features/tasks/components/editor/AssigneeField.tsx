import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Avatar, Text } from '../../../../shared/ui';
import { isJobTask } from '../../../contacts';
import type { ProjectView } from '../../../projects';
import { isDecisionType } from '../../domain/assignment';
import type { TaskForm } from '../../hooks/useTaskForm';
import { AssigneePicker } from '../AssigneePicker';
import { FieldRow } from './FieldRow';

export function AssigneeField({ project, form }: { project: ProjectView; form: TaskForm }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [assigneeId, isAssignedToClients, visibility, type] = useWatch({
    control: form.control,
    name: ['assigneeId', 'isAssignedToClients', 'visibility', 'type'],
  });
  const assignee = assigneeId ? project.getPerson(assigneeId) : undefined;
  const contact = project.contacts.find(({ id, isInvitee }) => id === assigneeId && !isInvitee);
  return (
    <>
      <FieldRow
        icon={UserRound}
        label="Assignee"
        value={isAssignedToClients && isDecisionType(type) ? 'All clients' : assignee?.name}
        placeholder="Unassigned"
        valueAccessory={assignee && <Avatar person={assignee} size={24} />}
        onPress={() => setIsSheetVisible(true)}
      />
      {contact && (
        <Text variant="secondary" color="mutedText" className="-mt-1 pb-3 pl-12 pr-4">
          {isJobTask({ type })
            ? `${contact.name} will see this task's notes and files on their job link, but not its comments.`
            : `A job link shows only tasks and punch items, so ${contact.name} won't see this.`}
        </Text>
      )}
      <AssigneePicker
        project={project}
        task={{ assigneeId, isAssignedToClients, visibility, type }}
        isVisible={isSheetVisible}
        onChange={assignment => {
          form.setValue('assigneeId', assignment.assigneeId);
          form.setValue('isAssignedToClients', assignment.isAssignedToClients);
        }}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
