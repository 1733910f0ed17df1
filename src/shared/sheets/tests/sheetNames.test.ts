import { formatSheetName, matchesSheet } from '../sheetNames';

const sheet = { number: 'A-201', title: 'Façade elevations', pageNumber: 7 };

test('a sheet without a number is named by its page', () => {
  expect(formatSheetName({ number: null, title: null, pageNumber: 7 })).toBe('Page 7');
});

test.each(['A-201', 'a201', 'A 201', 'a2.01', '201 elev', 'facade', ' '])(
  '"%s" finds A-201',
  query => {
    expect(matchesSheet(sheet, query)).toBe(true);
  },
);

test.each(['A-202', 'S201', '201 roof'])('"%s" does not find A-201', query => {
  expect(matchesSheet(sheet, query)).toBe(false);
});
