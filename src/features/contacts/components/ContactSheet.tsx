import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import type { Contact } from '../../../shared/api/types';
import { ActionSheet, showToast } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { useContactActions } from '../hooks/useContactActions';
import { ContactFormSheet } from './ContactFormSheet';

interface ContactSheetProps {
  project: ProjectView;
  contact: Contact;
  isVisible: boolean;
  onClose: () => void;
}

/** What a Pro can do with a contact. */
export function ContactSheet({ project, contact, ...sheetProps }: ContactSheetProps) {
  const actions = useContactActions(project, contact);
  const [isFormVisible, setIsFormVisible] = useState(false);
  const { email, linkIssuedAt, receivesMail, invitedRole } = contact;
  const isWritable = !project.archived;
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={contact.name}
        actions={[
          isWritable && {
            label: linkIssuedAt ? 'Send a new job link' : 'Send job link',
            detail: 'Only their own tasks and the files you share with trades',
            icon: Link,
            onPress: actions.sendJobLink,
          },
          isWritable && {
            label: 'Edit contact',
            detail: email ? `${email}${receivesMail ? '' : ' · e-mails are off'}` : undefined,
            icon: Pencil,
            onPress: () => setIsFormVisible(true),
          },
          isWritable &&
            email !== null &&
            !invitedRole && {
              label: 'Invite to the app',
              icon: Mail,
              onPress: () => actions.inviteContact(email),
            },
          isWritable &&
            (linkIssuedAt !== null || receivesMail) && {
              label: 'Turn off job link',
              icon: Unlink,
              onPress: actions.revokeJobLink,
            },
          {
            label: 'Remove from project',
            icon: UserMinus,
            isDestructive: true,
            onPress: actions.removeContact,
          },
        ]}
      />
      <ContactFormSheet
        projectId={project.id}
        contact={contact}
        isVisible={isFormVisible}
        onSaved={() => showToast('Contact saved')}
        onClose={() => setIsFormVisible(false)}
      />
    </>
  );
}
