import { findLinks } from './links';

export type TextSegment =
  { kind: 'plain' | 'mention'; text: string } | { kind: 'link'; text: string; url: string };

/** "@" and a word, with a second word if that is capitalized. */
const NAME_PATTERN = /@\p{L}[\p{L}-]*(?: \p{Lu}[\p{L}-]+)?/gu;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { index, ...link } of findLinks(text)) {
    segments.push({ kind: 'plain', text: text.slice(position, index) }, { kind: 'link', ...link });
    position = index + link.text.length;
  }
  return [...segments, { kind: 'plain', text: text.slice(position) }];
}

export function isWordCharacter(character: string | undefined): boolean {
  return character !== undefined && WORD_CHARACTER.test(character);
}

/** `names` must be sorted longest first, so that "@Ann Lee" is not read as "@Ann". */
function splitMentions(text: string, names: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (let index = text.indexOf('@'); index >= 0; index = text.indexOf('@', index + 1)) {
    if (index < position || isWordCharacter(text[index - 1])) continue;
    const name = names.find(
      candidate =>
        text.startsWith(candidate, index + 1) &&
        !isWordCharacter(text[index + 1 + candidate.length]),
    );
    if (!name) continue;
    segments.push(
      { kind: 'plain', text: text.slice(position, index) },
      { kind: 'mention', text: `@${name}` },
    );
    position = index + 1 + name.length;
  }
  return [...segments, { kind: 'plain', text: text.slice(position) }];
}

function splitText(text: string, names: string[]): TextSegment[] {
  const sortedNames = [...names].sort((first, second) => second.length - first.length);
  return splitLinks(text)
    .flatMap(segment =>
      segment.kind === 'plain' ? splitMentions(segment.text, sortedNames) : segment,
    )
    .filter(segment => segment.text !== '');
}

/** Returns those of `names` that `text` mentions. */
export function findMentionedNames(text: string, names: string[]): string[] {
  return splitText(text, names)
    .filter(segment => segment.kind === 'mention')
    .map(segment => segment.text.slice(1));
}

/** `text` may mention a member by a former name, which only the "@Name" pattern can match. */
function inferFormerNames(text: string, currentNames: string[]): string[] {
  const presentNames = currentNames.filter(name => text.includes(`@${name}`));
  if (presentNames.length === currentNames.length) return [];
  return [...text.matchAll(NAME_PATTERN)]
    .map(match => match[0].slice(1))
    .filter(candidate => !presentNames.some(name => `${candidate} `.startsWith(`${name} `)));
}

/** Splits `text` into plain runs, links and the mentions of the members in `mentionedNames`. */
export function parseRichText(text: string, mentionedNames: string[]): TextSegment[] {
  return splitText(text, [...mentionedNames, ...inferFormerNames(text, mentionedNames)]);
}
