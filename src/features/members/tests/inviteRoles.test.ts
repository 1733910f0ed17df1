import { getInviteRole } from '../domain/inviteRoles';

const sources = { chosenRoles: {}, openInvites: [], pickedPeople: [], defaultRole: 'team' };
const homeowner = { email: 'priya@example.com', role: 'client' };

test('a new address gets the default role', () => {
  expect(getInviteRole('sam@example.com', { ...sources, openInvites: [homeowner] })).toBe('team');
});

test('an address with an open invite keeps its role', () => {
  expect(getInviteRole(homeowner.email, { ...sources, openInvites: [homeowner] })).toBe('client');
});

test('a person from another project keeps the role that they have there', () => {
  expect(getInviteRole(homeowner.email, { ...sources, pickedPeople: [homeowner] })).toBe('client');
});

test("an open invite's role takes precedence over the role in another project", () => {
  const pickedPeople = [{ ...homeowner, role: 'pro' }];
  const role = getInviteRole(homeowner.email, {
    ...sources,
    openInvites: [homeowner],
    pickedPeople,
  });
  expect(role).toBe('client');
});

test('a role chosen for one address replaces its known role', () => {
  const chosenRoles = { [homeowner.email]: 'pro' };
  const role = getInviteRole(homeowner.email, {
    ...sources,
    openInvites: [homeowner],
    chosenRoles,
  });
  expect(role).toBe('pro');
});
