import type { Member } from '../../../shared/api/types';
import { foldText } from '../../../shared/format/folding';
import { findMentionedNames, isWordCharacter } from './richText';

type Candidate = Pick<Member, 'userId' | 'name'>;

/** An unfinished mention: the range from its "@" to the caret, and the text after the "@". */
export interface MentionQuery {
  start: number;
  end: number;
  prefix: string;
}

/**
 * Returns the caret's index after an edit. Selection events arrive before the text on iOS and
 * after it on Android, so the caret is derived from the two texts instead.
 */
export function inferCaretIndex(previousText: string, text: string): number {
  const sharedLength = Math.min(previousText.length, text.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === text[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  )
    suffixLength += 1;
  return text.length - suffixLength;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | undefined {
  const start = text.slice(0, caretIndex).lastIndexOf('@');
  const prefix = text.slice(start + 1, caretIndex);
  if (start < 0 || isWordCharacter(text[start - 1]) || /^\s|\n/.test(prefix)) return undefined;
  return { start, end: caretIndex, prefix };
}

/** Returns the members with a word that starts with `prefix`, ignoring case and accents. */
export function matchMembers<Person extends Candidate>(members: Person[], prefix: string) {
  return members.filter(({ name }) => ` ${foldText(name)}`.includes(` ${foldText(prefix)}`));
}

export function insertMention(text: string, { start, end }: MentionQuery, name: string): string {
  return `${text.slice(0, start)}@${name} ${text.slice(end).replace(/^ /, '')}`;
}

/**
 * Returns the ids of the members whose "@name" is in `text`. Of members who share a name, only
 * those in `pickedUserIds` count.
 */
export function resolveMentions(
  text: string,
  members: Candidate[],
  pickedUserIds: string[],
): string[] {
  const names = members.map(member => member.name);
  const mentionedNames = findMentionedNames(text, names);
  const isUnique = (name: string) => names.indexOf(name) === names.lastIndexOf(name);
  return members
    .filter(({ name }) => mentionedNames.includes(name))
    .filter(({ name, userId }) => isUnique(name) || pickedUserIds.includes(userId))
    .map(member => member.userId);
}
