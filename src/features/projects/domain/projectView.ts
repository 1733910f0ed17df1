import type { Contact, Member, Person, Project, Role, Schemas } from '../../../shared/api/types';
import { assignAvatarColors } from '../../../shared/ui/avatarColors';
import { createAssignees, type Assignee } from './assignees';
import { isPermitted, type Action, type Ownership } from './permissions';

/** A project as the signed-in user sees it. It omits the counts, which change with every write. */
export interface ProjectView extends Pick<
  Project,
  | 'id'
  | 'name'
  | 'siteLabel'
  | 'siteNotes'
  | 'timeZone'
  | 'currency'
  | 'workingDays'
  | 'daysOff'
  | 'archived'
  | 'role'
  | 'rooms'
  | 'categories'
> {
  members: Member[];
  clients: Member[];
  /** The people without an account: trades, and those with an open invite. */
  contacts: Contact[];
  /** The members and contacts, whose `userId` is a valid `assigneeId`. */
  assignees: Assignee[];
  /** Returns a current or former member or contact. Only a current member has a `role`. */
  getPerson: (userId: string) => Person & { role?: Role };
  /** Returns the name of a room or category. */
  getLabelName: (labelId: string | null) => string | undefined;
  /** Whether the user may make a change. Always false in an archived project. */
  can: (action: Action, item?: Ownership) => boolean;
}

export type ProjectSettings = Omit<
  ProjectView,
  'members' | 'clients' | 'contacts' | 'assignees' | 'getPerson' | 'getLabelName' | 'can'
>;

export function selectSettings({
  id,
  name,
  siteLabel,
  siteNotes,
  timeZone,
  currency,
  workingDays,
  daysOff,
  archived,
  role,
  rooms,
  categories,
}: Project): ProjectSettings {
  return {
    id,
    name,
    siteLabel,
    siteNotes,
    timeZone,
    currency,
    workingDays,
    daysOff,
    archived,
    role,
    rooms,
    categories,
  };
}

type MemberList = Omit<Schemas['MemberList'], 'syncToken'>;

/** Omits the token, which changes with every write. */
export function selectMemberList({ syncToken, ...memberList }: Schemas['MemberList']): MemberList {
  return memberList;
}

export function createProjectView(
  settings: ProjectSettings,
  memberList: MemberList,
  userId: string,
): ProjectView {
  const { items, formerMembers, contacts } = memberList;
  // Members come first in `assignees`, so both lists give them the same colours.
  const members = assignAvatarColors(items);
  const assignees = assignAvatarColors(createAssignees(items, contacts));
  const contactPeople = assignees.slice(members.length).map(({ role, ...person }) => person);
  const people = new Map(
    [...formerMembers, ...contactPeople, ...members].map(person => [person.userId, person]),
  );
  const labelNames = new Map<string | null, string>(
    [...settings.rooms, ...settings.categories].map(label => [label.id, label.name]),
  );
  return {
    ...settings,
    members,
    contacts,
    assignees,
    clients: members.filter(member => member.role === 'client'),
    getPerson: personId =>
      people.get(personId) ?? { userId: personId, name: 'Former member', avatarUrl: null },
    getLabelName: labelId => labelNames.get(labelId),
    can: (action, item) =>
      !settings.archived && isPermitted({ userId, role: settings.role }, action, item),
  };
}
