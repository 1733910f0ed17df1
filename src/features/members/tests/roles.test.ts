import { describeRemoval } from '../domain/roles';

test.each([
  ['pro', true],
  ['team', false],
])('whether the removal of role %s mentions invites is %s', (role, isMentioned) => {
  expect(describeRemoval(role).includes('invites')).toBe(isMentioned);
});
