import { appendTags, listTags, suggestTags } from '../domain/tags';

test('typed text is split at commas and trimmed', () => {
  expect(appendTags([], ' paint, trim ,,')).toEqual(['paint', 'trim']);
});

test('a tag that differs only in case is not added again', () => {
  expect(appendTags(['Paint'], 'PAINT')).toEqual(['Paint']);
});

test("a project's tags are listed once, most used first", () => {
  expect(listTags([{ tags: ['electrical', 'Paint'] }, { tags: ['paint'] }])).toEqual([
    'paint',
    'electrical',
  ]);
});

test('suggestions contain the typed text and omit chosen tags', () => {
  expect(suggestTags(['Plumbing', 'plaster', 'paint'], ['PLASTER'], 'pl')).toEqual(['Plumbing']);
});
