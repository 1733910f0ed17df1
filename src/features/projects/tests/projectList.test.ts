import { listMatchingProjects } from '../domain/projectList';

const projects = [
  { name: 'Oak St Deck', siteLabel: null, archived: true },
  { name: 'Café Remodel', siteLabel: '418 Oak Street', archived: false },
  { name: 'Harbor Lane', siteLabel: '9 Harbor Lane', archived: false },
];

test.each([
  ['', ['Café Remodel', 'Harbor Lane', 'Oak St Deck']],
  ['oak', ['Café Remodel', 'Oak St Deck']],
  [' 418  CAFE ', ['Café Remodel']],
  ['null', []],
])('the query "%s" lists %j', (query, expectedNames) => {
  expect(listMatchingProjects(projects, query).map(({ name }) => name)).toEqual(expectedNames);
});
