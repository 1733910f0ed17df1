import type { Context } from '../../context.js';
import { listMembers } from '../members/directory.js';
import type { Job } from './access.js';

/** The Pro whom a trade calls. */
export interface Builder {
  name: string;
  firstName: string;
  phone: string | null;
}

export function getFirstName(name: string): string {
  return name.split(/\s+/)[0]!;
}

/** Prefers a Pro who has a phone, and among those the one who added the contact. */
export function getBuilder(context: Context, { contact, project }: Job): Builder {
  const getRank = (pro: { userId: string; phone: string | null }) =>
    (pro.phone ? 0 : 2) + (pro.userId === contact.managedBy ? 0 : 1);
  const { name, phone } = listMembers(context, project.id)
    .filter(member => member.role === 'pro')
    .sort((first, second) => getRank(first) - getRank(second))[0]!;
  return { name, firstName: getFirstName(name), phone };
}
