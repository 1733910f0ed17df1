import { memo } from 'react';
import type { Contact } from '../../../shared/api/types';
import { formatDay } from '../../../shared/format/dates';
import { PersonRow } from './PersonRow';

interface ContactRowProps {
  contact: Contact;
  /** Omit it when the user has no action on this contact. */
  onSelect?: (subject: { contact: Contact }) => void;
}

function formatLinkStatus({ linkIssuedAt, receivesMail }: Contact): string {
  if (linkIssuedAt) return `Job link sent ${formatDay(new Date(linkIssuedAt))}`;
  return receivesMail ? 'Gets updates by e-mail' : 'No job link yet';
}

export const ContactRow = memo(function ContactRow({ contact, onSelect }: ContactRowProps) {
  const { name, trade, phone } = contact;
  return (
    <PersonRow
      person={{ name, avatarUrl: null }}
      details={[
        [trade, phone].filter(Boolean).join(' · '),
        onSelect !== undefined && formatLinkStatus(contact),
      ]}
      phone={phone}
      onPress={onSelect && (() => onSelect({ contact }))}
    />
  );
});
