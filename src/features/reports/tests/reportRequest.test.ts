import { createFileName, createReportRoute } from '../domain/reportRequest';

const options = { report: 'punch-list', groupBy: 'room', includeTeamOnly: false };

test('each selected tag becomes one encoded parameter', () => {
  const route = createReportRoute('p1', options, { tag: ['#2 & up', 'baño'] });

  expect(route).toMatch(/&tag=%232%20%26%20up&tag=ba%C3%B1o$/);
});

test('a file name has no character that Windows refuses', () => {
  expect(createFileName('12/14 Oak: "Rear"', 'Export.zip')).toBe('12 14 Oak Rear - Export.zip');
});
