import { findOverwrittenText } from '../overwrittenText';

const change = { type: 'task.update', body: { notes: 'Mine', base: { notes: 'Original' } } };

test.each([
  ['newer notes', { notes: 'Newer' }, 'Newer'],
  ['the notes that its author saw', { notes: 'Original' }, undefined],
  ['the same notes', { notes: 'Mine' }, undefined],
  ['a newer title', { title: 'Newer', notes: 'Original' }, undefined],
])('an edit of the notes against %s', (_name, row, expectedText) => {
  expect(findOverwrittenText(change, row)).toBe(expectedText);
});

test('a deletion overwrites no text', () => {
  expect(
    findOverwrittenText({ type: 'task.delete', body: null }, { notes: 'Newer' }),
  ).toBeUndefined();
});
