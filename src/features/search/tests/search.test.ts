import { highlightMatches, parseTerms } from '../domain/matching';
import { searchProject } from '../domain/search';

function createTask(fields) {
  return { number: 1, title: 'Task', notes: null, tags: [], options: [], decisions: [], ...fields };
}

function search(rows, query) {
  return searchProject(
    { posts: [], tasks: [], comments: [], media: [], ...rows },
    parseTerms(query),
  );
}

function getHighlights(text, query) {
  return highlightMatches(text, parseTerms(query)).flatMap(segment =>
    segment.isMatch ? [segment.text] : [],
  );
}

test.each([
  ['bano', 'El BAÑO está listo'],
  ['CAFÉ', 'cafe counter'],
  ['lukasz', 'Ask Łukasz'],
  ['priya’s', "Priya's choice"],
  ['gray  grout', 'The grout is Warm Gray'],
])('the query "%s" finds "%s"', (query, text) => {
  expect(search({ posts: [{ text }] }, query)).toEqual([{ kind: 'posts', rows: [{ text }] }]);
});

test('every term must occur', () => {
  expect(search({ posts: [{ text: 'The grout is white' }] }, 'gray grout')).toEqual([]);
});

test('#number finds exactly that task', () => {
  const tasks = [createTask({ number: 12 }), createTask({ number: 1 })];
  expect(search({ tasks }, '#1')).toEqual([{ kind: 'tasks', rows: [tasks[1]] }]);
});

test('an option that was approved and later removed is still found', () => {
  const tasks = [createTask({ decisions: [{ name: 'Soapstone', detail: null }] })];
  expect(search({ tasks }, 'soap')).toEqual([{ kind: 'options', rows: tasks }]);
});

test('a highlight covers the original characters, including a combining accent', () => {
  expect(getHighlights('🙂 Straße cafe\u0301 open', 'café strasse')).toEqual([
    'Straße',
    'cafe\u0301',
  ]);
});

test('an excerpt starts near a late match', () => {
  const [lead, match] = highlightMatches(`${'word '.repeat(200)}grout`, ['grout']);
  expect([lead.text, match.text]).toEqual([`…${'word '.repeat(5)}`, 'grout']);
});
