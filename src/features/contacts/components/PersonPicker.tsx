import Check from 'lucide-react-native/icons/check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import type { Visibility } from '../../../shared/api/types';
import { foldText } from '../../../shared/format/folding';
import { useCurrentUser } from '../../../shared/session/hooks';
import { ActionSheet, Avatar, Icon, IconTile, type SheetAction } from '../../../shared/ui';
import { listReaders, type Assignee, type ProjectView } from '../../projects';
import { ContactFormSheet } from './ContactFormSheet';

interface PersonPickerProps {
  project: ProjectView;
  title: string;
  /** The id of a member or contact, or null for no one. */
  value: string | null;
  /** A team-only item leaves clients out. */
  visibility?: Visibility;
  /** People of this trade come first, and a contact that is added here starts with it. */
  trade?: string;
  emptyLabel?: string;
  /** A row above the people. */
  firstChoice?: SheetAction | false;
  isVisible: boolean;
  onChange: (personId: string | null) => void;
  onClose: () => void;
}

const TILE_CLASS_NAME = 'h-9 w-9 rounded-full';

/** A sheet that picks a member, a contact or an invited person. A Pro can add a contact in it. */
export function PersonPicker(props: PersonPickerProps) {
  const { project, value, visibility = 'everyone', trade, emptyLabel = 'Unassigned' } = props;
  const currentUserId = useCurrentUser().id;
  const [isFormVisible, setIsFormVisible] = useState(false);
  const isAddingAllowed = project.can('manageProject');
  const hasTrade = (person: Assignee) =>
    trade !== undefined && foldText(person.trade ?? '') === foldText(trade);
  const people = listReaders(project.assignees, visibility).sort(
    (first, second) =>
      Number(hasTrade(second)) - Number(hasTrade(first)) ||
      Number(second.userId === currentUserId) - Number(first.userId === currentUserId) ||
      first.name.localeCompare(second.name),
  );
  const createChoice = (personId: string | null) => ({
    trailing: personId === value && <Icon icon={Check} color="link" />,
    onPress: () => props.onChange(personId),
  });
  return (
    <>
      <ActionSheet
        title={props.title}
        isVisible={props.isVisible}
        onClose={props.onClose}
        actions={[
          props.firstChoice ?? false,
          ...people.map(person => ({
            ...createChoice(person.userId),
            label: person.userId === currentUserId ? `${person.name} (you)` : person.name,
            detail: person.detail,
            leading: <Avatar person={person} />,
          })),
          isAddingAllowed && {
            label: 'Add a trade',
            detail: 'They need no account',
            leading: <IconTile icon={UserRoundPlus} tone="info" className={TILE_CLASS_NAME} />,
            onPress: () => setIsFormVisible(true),
          },
          {
            ...createChoice(null),
            label: emptyLabel,
            leading: <IconTile icon={UserRoundX} tone="neutral" className={TILE_CLASS_NAME} />,
          },
        ]}
      />
      {isAddingAllowed && (
        <ContactFormSheet
          projectId={project.id}
          trade={trade}
          isVisible={isFormVisible}
          onSaved={contact => props.onChange(contact.id)}
          onClose={() => setIsFormVisible(false)}
        />
      )}
    </>
  );
}
