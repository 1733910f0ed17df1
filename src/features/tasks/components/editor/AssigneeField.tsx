import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCurrentUser } from '../../../../shared/session/hooks';
import { ActionSheet, Avatar, Icon, IconTile } from '../../../../shared/ui';
import { listReaders, roleLabels, type ProjectView } from '../../../projects';
import type { TaskForm } from '../../hooks/useTaskForm';
import { FieldRow } from './FieldRow';

export function AssigneeField({ project, form }: { project: ProjectView; form: TaskForm }) {
  const currentUserId = useCurrentUser().id;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [assigneeId, visibility] = useWatch({
    control: form.control,
    name: ['assigneeId', 'visibility'],
  });
  const assignee = assigneeId ? project.getPerson(assigneeId) : undefined;
  const members = listReaders(project.members, visibility).sort(
    (first, second) =>
      Number(second.userId === currentUserId) - Number(first.userId === currentUserId) ||
      first.name.localeCompare(second.name),
  );
  const createChoice = (userId: string | null) => ({
    trailing: userId === assigneeId && <Icon icon={Check} color="link" />,
    onPress: () => form.setValue('assigneeId', userId),
  });
  return (
    <>
      <FieldRow
        icon={UserRound}
        label="Assignee"
        value={assignee?.name}
        placeholder="Unassigned"
        valueAccessory={assignee && <Avatar person={assignee} size={24} />}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        title="Assign to"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          ...members.map(member => ({
            ...createChoice(member.userId),
            label: member.userId === currentUserId ? `${member.name} (you)` : member.name,
            detail: roleLabels[member.role],
            leading: <Avatar person={member} />,
          })),
          {
            ...createChoice(null),
            label: 'Unassigned',
            leading: <IconTile icon={UserRoundX} tone="neutral" className="h-9 w-9 rounded-full" />,
          },
        ]}
      />
    </>
  );
}
