import { highlightMatches } from '../domain/highlighting';
import { createListItems } from '../domain/listItems';
import { searchProject } from '../domain/search';
import { parseTerms } from '../domain/terms';

const project = {
  rooms: [{ id: 'kitchen', name: 'Kitchen' }],
  categories: [{ id: 'plumbing', name: 'Plumbing' }],
  assignees: [{ userId: 'marco', name: 'Marco Ortiz' }],
};

function createTask(fields) {
  return { number: 1, title: 'Task', notes: null, tags: [], options: [], decisions: [], ...fields };
}

function search(rows, query) {
  return searchProject({ project, posts: [], tasks: [], comments: [], media: [], ...rows }, query);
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
  ['2x4', 'Sister a 2×4'],
  ['2×4', 'Sister a 2 x 4'],
  ['1/2', 'Use ½ inch board'],
  ['"1 1/2"', 'A 1½ inch trap'],
  ['3/8"', 'A 3/8” gap'],
  ['rough-in', 'The rough in passed'],
  ['roughin', 'The rough–in passed'],
  ['rough in', 'The rough-in passed'],
  ['outlets', 'Move the outlet'],
  ['boxes', 'A junction box'],
  ['vanities', 'The vanity is here'],
  ['vanity', 'Two vanities'],
  ['A101', 'See A-101'],
  ['A-101', 'See A101'],
  ['“grout”', 'The grout is white'],
  ['grout?', 'The grout is white'],
  ['(a+b)*', 'Is (a+b)* a size?'],
])('the query %s finds "%s"', (query, text) => {
  expect(search({ posts: [{ text }] }, query)).toMatchObject([{ kind: 'posts', row: { text } }]);
});

test.each([
  ['gray grout', 'The grout is white'],
  ['"gray grout"', 'The grout is gray'],
  ['A-101', 'A room with 101 tiles'],
  ['24', 'In 2-4 weeks'],
  ['glass', 'Glad to hear it'],
  ['"', 'Any text'],
])('the query %s does not find "%s"', (query, text) => {
  expect(search({ posts: [{ text }] }, query)).toEqual([]);
});

describe('a photo', () => {
  const photo = {
    kind: 'photo',
    fileName: 'Photo.jpg',
    caption: 'Behind the range',
    roomId: 'kitchen',
    categoryId: 'plumbing',
    uploaderId: 'marco',
  };

  test.each(['kitchen plumbing', 'kitchen range', 'marco'])('is found by "%s"', query => {
    expect(search({ media: [photo] }, query)).toMatchObject([{ kind: 'photos', row: photo }]);
  });

  test('is not found by a label that it lacks', () => {
    expect(search({ media: [{ ...photo, roomId: null }] }, 'kitchen plumbing')).toEqual([]);
  });

  test('is listed by its capture date, newest first', () => {
    const media = ['2026-09-01', '2026-11-01'].map(takenAt => ({ ...photo, takenAt }));
    const [, { matches }] = createListItems(search({ media }, 'range'), []);
    expect(matches.map(match => match.row.takenAt)).toEqual(['2026-11-01', '2026-09-01']);
  });
});

test.each(['a201', 'elevation'])('a sheet is found by "%s"', query => {
  const sheet = { number: 'A-201', title: 'Elevations', pageNumber: 3 };
  const media = [{ kind: 'document', fileName: 'Plans.pdf', sheetSet: { items: [sheet] } }];
  expect(search({ media }, query)).toMatchObject([{ kind: 'sheets', sheet }]);
});

test('#number finds exactly that task', () => {
  const tasks = [createTask({ number: 12 }), createTask({ number: 1 })];
  expect(search({ tasks }, '#1')).toMatchObject([{ kind: 'tasks', row: tasks[1] }]);
});

test('an option that was approved and later removed is still found', () => {
  const tasks = [createTask({ decisions: [{ name: 'Soapstone', detail: null }] })];
  expect(search({ tasks }, 'soap')).toMatchObject([{ kind: 'options', row: tasks[0] }]);
});

test('a highlight covers the original characters, including a combining accent', () => {
  expect(getHighlights('🙂 Straße cafe\u0301 open', 'café strasse')).toEqual([
    'Straße',
    'cafe\u0301',
  ]);
});

test('an excerpt starts near a late match', () => {
  const [lead, match] = highlightMatches(`${'word '.repeat(200)}grout`, parseTerms('grout'));
  expect([lead.text, match.text]).toEqual([`…${'word '.repeat(5)}`, 'grout']);
});
