import type { Context } from '../../context.js';
import type { Caller } from '../../http/route.js';
import { canPerform } from '../../policy.js';
import { foldCase } from '../../text.js';
import { getProjectRow, listMembershipsOfUser, requireManager } from '../members/access.js';
import { listContacts } from '../members/contacts.js';
import { listMembers } from '../members/directory.js';
import type { ContactSuggestion } from './schemas.js';

/** Lists the contacts of the caller's other projects, each from the newest one that has the name. */
export function listContactSuggestions(
  context: Context,
  caller: Caller,
  projectId: string,
): ContactSuggestion[] {
  requireManager(context, projectId, caller.userId);
  const people = [...listContacts(context, projectId), ...listMembers(context, projectId)];
  const seenNames = new Set(people.map(person => foldCase(person.name)));
  const suggestions: ContactSuggestion[] = [];
  for (const membership of listMembershipsOfUser(context, caller.userId)) {
    if (!canPerform(membership, 'manageProject')) continue;
    const projectName = getProjectRow(context, membership.projectId).name;
    for (const contact of listContacts(context, membership.projectId)) {
      const { id, name, trade, phone, email } = contact;
      if (contact.isInvitee || seenNames.has(foldCase(name))) continue;
      seenNames.add(foldCase(name));
      suggestions.push({ id, name, trade, phone, email, projectName });
    }
  }
  return suggestions.sort((first, second) => first.name.localeCompare(second.name));
}
