import { limits } from '../../../shared/api/generated/rules';
import { formatNumber } from '../../../shared/format/text';

const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u2060\uFEFF]/g;

/** What can precede an item. A number counts only with its punctuation, so "2 x 4s" keeps its 2. */
const markerPatterns = [
  // U+F0A7 and U+F0B7 are Word's bullets.
  /[•◦‣⁃·▪▫■□●○◆❖➢►→☐☑☒✓✔✅⬜\uF0A7\uF0B7]\uFE0F?/,
  /[-–—*+>#]+(?=\s)/,
  /[-–—*](?=[\p{L}[])/u,
  /\[[ xX]?\]|\( \)/,
  /\(?\d{1,3}[.)]{1,2}(?!\d)/,
  /\d{1,3}(?:\t|:\s|\s[-–—]\s(?!\d))/,
  /\(?[a-zA-Z]\)|(?:[a-z]|[ivx]{2,4})\.\s|o\t/,
];
const LEADING_MARKERS = new RegExp(
  `^(?:\\s*(?:${markerPatterns.map(pattern => pattern.source).join('|')}))+`,
  'u',
);

export interface PastedTask {
  title: string;
  /** The whole line, when it is too long for a title. */
  notes: string | null;
}

function createPastedTask(line: string): PastedTask {
  const characters = [...line];
  if (characters.length <= limits.taskTitleLength) return { title: line, notes: null };
  return { title: `${characters.slice(0, limits.taskTitleLength - 1).join('')}…`, notes: line };
}

/** Returns a task for each line of `text` that has a letter or digit after its list markers. */
export function parsePastedList(text: string): PastedTask[] {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAK)
    .map(line => line.replace(LEADING_MARKERS, '').replace(/\s+/g, ' ').trim())
    .filter(line => /[\p{L}\p{N}]/u.test(line))
    .map(createPastedTask);
}

export function findPastedListError(tasks: PastedTask[]): string | undefined {
  if (tasks.length > limits.batchTaskCount)
    return `This list has ${formatNumber(tasks.length)} lines. Add up to ${limits.batchTaskCount} at a time.`;
  const index = tasks.findIndex(({ notes }) => [...(notes ?? '')].length > limits.taskNotesLength);
  if (index === -1) return undefined;
  return `Item ${index + 1} is too long. Keep it to ${formatNumber(limits.taskNotesLength)} characters.`;
}
