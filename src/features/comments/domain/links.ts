import Autolinker, { type Match } from 'autolinker';

export interface Link {
  index: number;
  text: string;
  url: string;
}

/** A bare name such as "done.It" or "plan.zip" is more often a missing space or a file. */
const WEB_ADDRESS_PATTERN = /^(https?:\/\/|www\.)|\/.|\.(com|net|org|gov|edu)\/?$/i;
/** An international number, or a North American one. Other digit groups are sizes and part numbers. */
const PHONE_PATTERN = /^\+|^(1[ .-]?)?\(?[2-9]\d\d\)?[ .-]?[2-9]\d\d[.-]\d{4}$/;

function isIntended(match: Match): boolean {
  const text = match.getMatchedText();
  if (match.type === 'phone') return PHONE_PATTERN.test(text);
  if (match.type !== 'url') return true;
  return /^https?:/i.test(match.getAnchorHref()) && WEB_ADDRESS_PATTERN.test(text);
}

function getUrl(match: Match): string {
  const text = match.getMatchedText();
  if (match.type === 'url' && match.getUrlMatchType() !== 'scheme') return `https://${text}`;
  // Android matches intent filters by a lower-case scheme.
  return match.getAnchorHref().replace(/^\w+/, scheme => scheme.toLowerCase());
}

/** Finds the web addresses, e-mail addresses and phone numbers in `text`. */
export function findLinks(text: string): Link[] {
  // The library reads its input as HTML. The replacements keep every index.
  const plainText = text.replace(/[<>]/g, ' ');
  return Autolinker.parse(plainText, { urls: { ipV4Matches: false } })
    .filter(isIntended)
    .map(match => ({ index: match.getOffset(), text: match.getMatchedText(), url: getUrl(match) }));
}
