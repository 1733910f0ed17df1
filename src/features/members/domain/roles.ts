import type { Role } from '../../../shared/api/types';

interface RoleTexts {
  /** The title of the role's section in People. */
  plural: string;
  /** Completes "Join as …". */
  phrase: string;
  description: string;
}

export const roleTexts: Record<Role, RoleTexts> = {
  pro: {
    plural: 'Pros',
    phrase: 'a Pro',
    description: 'Sees everything, and manages settings and people.',
  },
  team: {
    plural: 'Team',
    phrase: 'a team member',
    description: 'Crew and trades. Sees everything and works on any task.',
  },
  client: {
    plural: 'Clients',
    phrase: 'a client',
    description: "The homeowner. Makes selections. Can't see team-only items.",
  },
};

export const rolesByRank: Role[] = ['pro', 'team', 'client'];

/** States what a change of role gives and takes, for its confirmation. */
export function formatRoleChange(previousRole: Role, role: Role, isSelf: boolean): string {
  const [subject, possessive] = isSelf ? ['You', 'Your'] : ['They', 'Their'];
  return [
    previousRole === 'client' && `${subject} will see everything, including team-only items.`,
    role === 'pro' && `${subject} will be able to change settings, and invite or remove anyone.`,
    role === 'client' &&
      `${subject} will no longer see team-only items, and will be unassigned from team-only tasks.`,
    previousRole === 'pro' &&
      `${subject} will no longer manage settings or people. ${possessive} pending invites will be revoked.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** States what the removal of a member with `role` ends, for its confirmation. */
export function formatRemoval(role: Role): string {
  const effects =
    'They lose access right away. Their posts stay, and their open tasks become unassigned.';
  return role === 'pro'
    ? `${effects} The pending invites that they sent will be revoked.`
    : effects;
}
