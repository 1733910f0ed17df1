import { createLabelSchema, formatLabelUsage } from '../domain/labels';
import { searchTimeZones } from '../domain/timeZones';

test.each([
  ['  ', 'Give the room a name.'],
  [' KITCHEN ', 'You already have this room.'],
  ['Kitchen\u200b', 'You already have this room.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
])('the room name %j is refused', (name, expectedMessage) => {
  const { error } = createLabelSchema('room', ['Kitchen']).safeParse({ name });
  expect(error.issues[0].message).toBe(expectedMessage);
});

test('the usage text omits zero counts', () => {
  const usage = { postCount: 2, taskCount: 0, fileCount: 1, unlistedCount: 1 };
  expect(formatLabelUsage(usage)).toBe('2 posts, 1 file and 1 recently deleted item');
});

const zones = [
  { id: 'America/Sao_Paulo', name: 'Brasilia Time', keywords: [] },
  { id: 'America/Vancouver', name: 'Pacific Time', keywords: [] },
  { id: 'America/Los_Angeles', name: 'Pacific Time', keywords: ['PST'] },
  { id: 'Europe/Paris', name: 'Central European Time', keywords: [] },
];

test.each([
  ['', ['Europe/Paris', 'America/Los_Angeles']],
  ['são pa', ['America/Sao_Paulo']],
  ['pacific', ['America/Los_Angeles', 'America/Vancouver']],
  ['pst', ['America/Los_Angeles']],
  ['atlantis', []],
])('the time zone query %j matches %j', (query, expectedIds) => {
  expect(searchTimeZones(zones, query, ['Europe/Paris']).map(zone => zone.id)).toEqual(expectedIds);
});
