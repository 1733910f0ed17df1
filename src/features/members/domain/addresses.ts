import { emailSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';

const QUOTED_NAME_PATTERN = /["“][^"“”]*["”]\s*(?=<)/g;
const BRACKETED_ADDRESS_PATTERN = /<[^<>]*>/;
const DECORATION_PATTERN = /^[<("'“]*(mailto:)?|[>)"'”.]+$/gi;

export interface ParsedAddresses {
  /** In lower case, without duplicates. */
  addresses: string[];
  /** The entries that are not addresses, as they were typed. */
  invalidEntries: string[];
}

/** Splits a line into entries. Spreadsheet cells and Outlook's `Last, First <…>` lose their names. */
function splitEntries(line: string): string[] {
  const cells = line.split('\t');
  const addressCells = line.includes('@') ? cells.filter(cell => cell.includes('@')) : cells;
  return addressCells
    .flatMap(cell => cell.split(';'))
    .map(group => group.replace(/^[^@.,<]+,(?=[^@,<]+<)/, ''))
    .flatMap(group => group.split(','))
    .map(entry => entry.trim())
    .filter(Boolean);
}

/**
 * Returns the words of an entry that must be addresses. Other words count as a name only before
 * `<…>`, so that `pat lee@example.com` is refused instead of inviting `lee@example.com`.
 */
function listCandidates(entry: string): string[] {
  const words = entry.replaceAll(/<\s*([^<>]*?)\s*>/g, ' <$1> ').split(/\s+/);
  const hasName = BRACKETED_ADDRESS_PATTERN.test(entry);
  return words
    .filter(word => (hasName ? /[@<>]/.test(word) : word !== ''))
    .map(word => word.replace(DECORATION_PATTERN, ''));
}

function parseAddress(candidate: string): string | undefined {
  return candidate.length <= limits.emailLength ? emailSchema.safeParse(candidate).data : undefined;
}

/** Parses addresses separated by commas, semicolons, spaces or lines, also as `Name <a@b.c>`. */
export function parseAddresses(text: string): ParsedAddresses {
  const addresses = new Set<string>();
  const invalidEntries: string[] = [];
  const lines = text.replace(QUOTED_NAME_PATTERN, '').split(/[\r\n]+/);
  for (const entry of lines.flatMap(splitEntries)) {
    const results = listCandidates(entry).map(parseAddress);
    if (results.every(address => address !== undefined))
      results.forEach(address => addresses.add(address));
    else invalidEntries.push(entry);
  }
  return { addresses: [...addresses], invalidEntries };
}
