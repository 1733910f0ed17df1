import { parseAddresses } from '../domain/addresses';

test.each([
  ['commas', 'pat@example.com, sam@example.com,'],
  ['semicolons', 'pat@example.com;sam@example.com'],
  ['spaces', ' pat@example.com   sam@example.com '],
  ['lines', 'pat@example.com\r\n\r\nsam@example.com\n'],
  ['names', 'Pat Lee <pat@example.com>, Sam O’Neil<sam@example.com>'],
  ['quoted names', '"Lee, Pat" <pat@example.com>, "sam@home" <sam@example.com>'],
  ['Outlook names', 'Lee, Pat <pat@example.com>; Ray, Sam J. <sam@example.com>'],
  ['an address before a name', 'pat@example.com, Sam Ray < sam@example.com >'],
  ['spreadsheet rows', 'Pat Lee\tpat@example.com\t555-0100\nSam Ray\tsam@example.com'],
  ['punctuation', 'mailto:pat@example.com, (sam@example.com).'],
  ['duplicates in another case', 'Pat@Example.com, sam@example.com, PAT@example.com'],
])('parses a list with %s', (_description, text) => {
  expect(parseAddresses(text)).toEqual({
    addresses: ['pat@example.com', 'sam@example.com'],
    invalidEntries: [],
  });
});

test('keeps apostrophes and plus signs in an address', () => {
  expect(parseAddresses("o'neil+job@example.com").addresses).toEqual(["o'neil+job@example.com"]);
});

test.each(['pat@example', 'pat lee@example.com', 'pat.example.com', 'Pat <pat>', 'Pat <>'])(
  'reports %s as invalid',
  entry => {
    expect(parseAddresses(`${entry}, Sam <sam@example.com>`)).toEqual({
      addresses: ['sam@example.com'],
      invalidEntries: [entry],
    });
  },
);

test('blank text has no entries', () => {
  expect(parseAddresses(' \n, ;')).toEqual({ addresses: [], invalidEntries: [] });
});
