import Check from 'lucide-react-native/icons/check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Task } from '../../../shared/api/types';
import { useCurrentUser } from '../../../shared/session/hooks';
import { ActionSheet, Avatar, Icon, IconTile, type SheetAction } from '../../../shared/ui';
import { PersonPicker } from '../../contacts';
import type { ProjectView } from '../../projects';
import { isDecisionType, type Assignment } from '../domain/assignment';

const TITLE = 'Assign to';
const TILE_CLASS_NAME = 'h-9 w-9 rounded-full';

interface AssigneePickerProps {
  project: ProjectView;
  task: Assignment & Pick<Task, 'type' | 'visibility'>;
  isVisible: boolean;
  onChange: (assignment: Assignment) => void;
  onClose: () => void;
}

/** Offers the people who can take the task: a client only themselves, a change order only clients. */
export function AssigneePicker({ project, task, onChange, ...sheetProps }: AssigneePickerProps) {
  const user = useCurrentUser();
  const isForClients = task.isAssignedToClients && isDecisionType(task.type);
  const assignPerson = (assigneeId: string | null) =>
    onChange({ assigneeId, isAssignedToClients: false });
  const renderCheck = (isChosen: boolean) => isChosen && <Icon icon={Check} color="link" />;
  const createChoice = (assigneeId: string | null) => ({
    trailing: renderCheck(assigneeId === task.assigneeId),
    onPress: () => assignPerson(assigneeId),
  });
  const allClientsChoice: SheetAction = {
    label: 'All clients',
    detail: 'The first answer decides',
    leading: <IconTile icon={UsersRound} tone="selection" className={TILE_CLASS_NAME} />,
    trailing: renderCheck(isForClients),
    onPress: () => onChange({ assigneeId: null, isAssignedToClients: true }),
  };

  if (!project.can('assignTask')) {
    const noOneTile = <IconTile icon={UserRoundX} tone="neutral" className={TILE_CLASS_NAME} />;
    const choices = [
      { ...createChoice(user.id), label: `${user.name} (you)`, leading: <Avatar person={user} /> },
      { ...createChoice(null), label: 'Unassigned', leading: noOneTile },
    ];
    return <ActionSheet {...sheetProps} title={TITLE} actions={choices} />;
  }
  if (task.type === 'change_order') {
    const clients = task.visibility === 'team' ? [] : project.clients;
    const choices = clients.map(client => ({
      ...createChoice(client.userId),
      label: client.name,
      leading: <Avatar person={client} />,
    }));
    return <ActionSheet {...sheetProps} title={TITLE} actions={[allClientsChoice, ...choices]} />;
  }
  return (
    <PersonPicker
      {...sheetProps}
      project={project}
      title={TITLE}
      // No row of a person has the empty id, so none is checked.
      value={isForClients ? '' : task.assigneeId}
      visibility={task.visibility}
      firstChoice={task.type === 'selection' && task.visibility === 'everyone' && allClientsChoice}
      onChange={assignPerson}
    />
  );
}
