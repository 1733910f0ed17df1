import type { Contact, Member, Person, Role } from '../../../shared/api/types';
import { roleLabels } from './permissions';

/** A member, contact or invited person, in the one shape that pickers and filters list. */
export interface Assignee extends Person {
  /** Decides which tasks the person can be assigned. A contact counts as the team. */
  role: Role;
  trade: string | null;
  /** The role or trade, for the line under the name. */
  detail: string;
}

function formatContactDetail({ trade, isInvitee, invitedRole }: Contact): string {
  if (!isInvitee) return trade ?? 'Contact';
  return invitedRole ? `${roleLabels[invitedRole]} · invited` : 'Invited';
}

export function createAssignees(members: Member[], contacts: Contact[]): Assignee[] {
  return [
    ...members.map(({ userId, name, avatarUrl, role, trade }) => ({
      userId,
      name,
      avatarUrl,
      role,
      trade,
      detail: trade ? `${roleLabels[role]} · ${trade}` : roleLabels[role],
    })),
    ...contacts.map(contact => ({
      userId: contact.id,
      name: contact.name,
      avatarUrl: null,
      role: contact.invitedRole ?? 'team',
      trade: contact.trade,
      detail: formatContactDetail(contact),
    })),
  ];
}
