import { findMentionedNames, parseRichText } from '../domain/richText';

test.each([
  ['@Ann Lee, and @Ann.', ['@Ann Lee', '@Ann']],
  ['@Anna and @Annéa', []],
  ['mail@Ann', []],
  ['https://example.com/@Ann', []],
  ['(@J. (Jo) Ito)', ['@J. (Jo) Ito']],
])('the mentions of %j are %j', (text, expectedMentions) => {
  const names = ['Ann', 'Ann Lee', 'J. (Jo) Ito'];
  expect(findMentionedNames(text, names).map(name => `@${name}`)).toEqual(expectedMentions);
});

test('the segments join to the original text', () => {
  const text = '@Ann: https://example.com/a). @@Ann\n🔨 https://';
  expect(
    parseRichText(text, ['Ann'])
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

test('the former name of a renamed member is a mention', () => {
  expect(parseRichText('@Priya Shah stop by?', ['Priya Rao'])).toEqual([
    { kind: 'mention', text: '@Priya Shah' },
    { kind: 'plain', text: ' stop by?' },
  ]);
});

test('a renamed member does not extend the mention of another one', () => {
  const segments = parseRichText('@Jun Please call @Priya Shah', ['Jun', 'Priya Rao']);
  expect(segments[0]).toEqual({ kind: 'mention', text: '@Jun' });
});
