import type { Role } from '../../../shared/api/types';

interface AddressedRole {
  email: string;
  role: Role;
}

export interface RoleSources {
  /** The role that the user set for one address. */
  chosenRoles: Record<string, Role | undefined>;
  openInvites: AddressedRole[];
  /** The people picked from other projects, with their role there. */
  pickedPeople: AddressedRole[];
  defaultRole: Role;
}

/** A role that `email` already has changes only by a choice for that one address. */
export function getInviteRole(email: string, sources: RoleSources): Role {
  const { chosenRoles, openInvites, pickedPeople, defaultRole } = sources;
  const knownRole = [...openInvites, ...pickedPeople].find(entry => entry.email === email)?.role;
  return chosenRoles[email] ?? knownRole ?? defaultRole;
}
