import {
  findMentionQuery,
  inferCaretIndex,
  insertMention,
  matchMembers,
  resolveMentions,
} from '../domain/mentions';
import { createMessageContent, diffMessageContent } from '../domain/message';

const jose = { userId: 'jose', name: 'José Núñez', role: 'team' };
const priya = { userId: 'priya', name: 'Priya Shah', role: 'client' };
const members = [jose, priya];

test.each([
  ['typing at the end', 'Hi ', 'Hi @', 4],
  ['typing in the middle', 'Hi  there', 'Hi @ there', 4],
  ['deleting in the middle', 'Hi @Pr there', 'Hi @P there', 5],
  ['repeating a character', '@An', '@Ann', 4],
])('the caret is inferred after %s', (_name, previousText, text, expectedIndex) => {
  expect(inferCaretIndex(previousText, text)).toBe(expectedIndex);
});

test.each([
  ['@', ''],
  ['Thanks @Priya S', 'Priya S'],
  ['dana@example', undefined],
  ['Meet @ 4', undefined],
  ['@Pri\nnext', undefined],
])('the mention prefix at the end of %j is %j', (text, expectedPrefix) => {
  expect(findMentionQuery(text, text.length)?.prefix).toBe(expectedPrefix);
});

test.each([
  ['nun', [jose]],
  ['JOSE N', [jose]],
  ['', members],
  ['iya', []],
])('the prefix %j matches the start of a word, ignoring case and accents', (prefix, expected) => {
  expect(matchMembers(members, prefix)).toEqual(expected);
});

test('a picked name replaces the query and keeps the text after it', () => {
  const text = 'Ask @pr today';
  expect(insertMention(text, findMentionQuery(text, 7), priya.name)).toBe('Ask @Priya Shah today');
});

test('a name that is typed in full is a mention', () => {
  expect(resolveMentions('Ask @Priya Shah', members, [])).toEqual(['priya']);
});

test('a picked member whose name was deleted is not mentioned', () => {
  expect(resolveMentions('Ask @Priya', members, ['priya'])).toEqual([]);
});

test('of two members with one name, only the picked one is mentioned', () => {
  const namesake = { ...priya, userId: 'namesake' };
  expect(resolveMentions('@Priya Shah', [priya, namesake], ['namesake'])).toEqual(['namesake']);
});

test('a team-only message mentions no client', () => {
  const draft = { text: '@Priya Shah @José Núñez', attachments: [], pickedUserIds: ['priya'] };
  expect(createMessageContent(draft, members, 'team').mentionedUserIds).toEqual(['jose']);
});

test('an edit of the attachments alone leaves the mentions unchanged', () => {
  const saved = { text: '@Old Name', mediaIds: ['plan'], mentionedUserIds: ['jose'] };
  const edited = { text: '@Old Name', mediaIds: [], mentionedUserIds: [] };
  expect(diffMessageContent(saved, edited)).toEqual({ mediaIds: [] });
});
