import { formatRemoval } from '../domain/roles';

test.each([
  ['pro', true],
  ['team', false],
])('whether the removal of role %s mentions invites is %s', (role, isMentioned) => {
  expect(formatRemoval(role).includes('invites')).toBe(isMentioned);
});
