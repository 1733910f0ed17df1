import { formatAudience, listReaders } from '../domain/audience';

const marco = { name: 'Marco', role: 'team' };
const priya = { name: 'Priya', role: 'client' };
const sam = { name: 'Sam', role: 'client' };

test.each([
  ['everyone', [marco, priya]],
  ['team', [marco]],
])('the readers of an item with visibility %s', (visibility, expectedMembers) => {
  expect(listReaders([marco, priya], visibility)).toEqual(expectedMembers);
});

test.each([
  ['everyone', [priya], 'Including your client, Priya'],
  ['everyone', [priya, sam], 'Including your clients, Priya and Sam'],
  ['everyone', [], 'Including any client you invite'],
  ['team', [priya], 'Hidden from Priya'],
  ['team', [], 'Hidden from any client you invite'],
])('visibility %s with clients %j reads "%s"', (visibility, clients, expectedText) => {
  expect(formatAudience(visibility, clients)).toBe(expectedText);
});
