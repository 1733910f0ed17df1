import { countOptionMatches, filterRows } from '../matching';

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
