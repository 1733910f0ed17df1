import { findPastedListError, parsePastedList } from '../domain/pastedList';

const listTitles = text => parsePastedList(text).map(task => task.title);

test.each([
  '- ',
  '-',
  '* ',
  '+ ',
  '• ',
  '•\t',
  '◦ ',
  '– ',
  '\uF0B7\t',
  'o\t',
  '1. ',
  '1.',
  '12) ',
  '(3) ',
  '1.) ',
  '4\t',
  '5 - ',
  'a) ',
  'b. ',
  'iv. ',
  '[ ] ',
  '[x] ',
  '- [ ] ',
  '☐ ',
  '✔️ ',
  '> - ',
  '    - ',
  '\uFEFF',
  '\u00A0',
])('the marker %j is removed', marker => {
  expect(listTitles(`${marker}Set tile`)).toEqual(['Set tile']);
});

test.each([
  '2 x 4 blocking',
  '1.5 inch drain',
  '3 - 4 sheets of plywood',
  '-5 degree coating',
  '#4 rebar',
  'A. Smith to call',
  '3/4" trim',
  '10:30 inspection',
])('%j keeps its beginning', title => expect(listTitles(title)).toEqual([title]));

test.each(['\n', '\r\n', '\r', '\u2028', '\n\n  \n', '\n---\n', '\n- [ ]\n'])(
  '%j separates two tasks',
  separator => expect(listTitles(`Demo${separator}Frame${separator}`)).toEqual(['Demo', 'Frame']),
);

test('a line that is too long for a title is kept whole in the notes', () => {
  const line = '🔨a'.repeat(100);
  expect(parsePastedList(line)).toEqual([{ title: `${'🔨a'.repeat(59)}🔨…`, notes: line }]);
});

test('a list is refused above 200 lines', () => {
  expect(findPastedListError(parsePastedList('Demo\n'.repeat(200)))).toBeUndefined();
  expect(findPastedListError(parsePastedList('Demo\n'.repeat(201)))).toContain('201 lines');
});
