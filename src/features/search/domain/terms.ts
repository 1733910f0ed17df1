import { foldText } from '../../../shared/format/folding';

/** A quoted phrase, or a word. A quote after a digit is an inch or foot mark, and opens nothing. */
const TOKEN_PATTERN = /(["'])(\S.*?)\1(?=\s|$)|\S+/g;
const SURROUNDING_PUNCTUATION = /^["'(]+|[,.;:!?)]+$/g;
const SEPARATOR = '[-\\s]*';

function escapeCharacter(character: string): string {
  return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/** Returns what may stand between two characters of a word, as in "A-101", "2 x 4" or "rough-in". */
function getGapPattern(previous: string, next: string): string {
  const digitCount = [previous, next].filter(character => /\d/.test(character)).length;
  if (digitCount === 2 || /[^\p{L}\d]/u.test(previous + next)) return '';
  return digitCount === 1 ? '[-. ]?' : '-?';
}

function createLiteralPattern(word: string): string {
  return [...word]
    .map((character, index, characters) => {
      const gap = index > 0 ? getGapPattern(characters[index - 1]!, character) : '';
      return gap + escapeCharacter(character);
    })
    .join('');
}

/** An English plural also matches its singular, and "-y" its plural. Other singulars are prefixes. */
function createWordPattern(word: string): string {
  const [, yStem] = /^([a-z]{2,}[^aeiou])(?:ies|y)$/.exec(word) ?? [];
  if (yStem) return `${createLiteralPattern(yStem)}(?:ies|y)`;
  const [, stem, suffix] =
    /^([a-z]+(?:ch|sh|ss|x))(es)$/.exec(word) ?? /^([a-z]{2,}[^su\d])(s)$/.exec(word) ?? [];
  return stem ? `${createLiteralPattern(stem)}(?:${suffix})?` : createLiteralPattern(word);
}

/** Returns one pattern per word or quoted phrase of `query`, for text that `foldText` has folded. */
export function parseTerms(query: string): RegExp[] {
  return [...foldText(query).matchAll(TOKEN_PATTERN)].flatMap(([token, , phrase]) => {
    const words = (phrase ?? token.replace(SURROUNDING_PUNCTUATION, ''))
      .split(/[-\s]+/)
      .filter(Boolean);
    return words.length > 0 ? new RegExp(words.map(createWordPattern).join(SEPARATOR)) : [];
  });
}
