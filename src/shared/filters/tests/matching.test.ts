import { countOptionMatches, filterRows, normalizeSelection, toggleOption } from '../matching';

const roomField = { name: 'room', getOptionIds: row => [row.room] };
const tagField = { name: 'tag', getOptionIds: row => row.tags };
const fields = [roomField, tagField];

const sink = { room: 'kitchen', tags: ['plumbing'] };
const backsplash = { room: 'kitchen', tags: ['tile'] };
const shower = { room: 'bath', tags: ['tile', 'plumbing'] };
const permit = { room: null, tags: [] };
const rows = [sink, backsplash, shower, permit];

test('options of one field combine with OR', () => {
  expect(filterRows(rows, fields, { room: ['kitchen', 'bath'] })).toEqual([
    sink,
    backsplash,
    shower,
  ]);
});

test('fields combine with AND', () => {
  expect(filterRows(rows, fields, { room: ['kitchen'], tag: ['tile'] })).toEqual([backsplash]);
});

test("an option's count ignores the selection in its own field", () => {
  const counts = countOptionMatches(rows, fields, { room: ['kitchen'], tag: ['tile'] }, roomField);
  expect(Object.fromEntries(counts)).toEqual({ kitchen: 1, bath: 1 });
});

test('toggling an option twice restores the selection', () => {
  const selection = toggleOption({ room: ['kitchen'] }, 'room', 'bath');
  expect(toggleOption(selection, 'room', 'bath')).toEqual({ room: ['kitchen'] });
});

const roomFields = [{ ...roomField, options: [{ id: 'kitchen' }, { id: 'bath' }] }];

test('a normalized selection does not depend on the order of selecting', () => {
  expect(normalizeSelection(roomFields, { room: ['bath', 'kitchen'] })).toEqual({
    room: ['kitchen', 'bath'],
  });
});

test('a normalized selection lacks an option that no longer exists', () => {
  expect(normalizeSelection(roomFields, { room: ['attic', 'bath'] })).toEqual({ room: ['bath'] });
});
