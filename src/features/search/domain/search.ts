import { foldText } from '../../../shared/format/folding';
import type { Collection, Rows, TaskRow } from '../../../shared/sync/collections';

type ProjectRows = { [Name in Exclude<Collection, 'activities'>]: Rows[Name][] };

export type SearchMatch =
  | { kind: 'tasks'; row: Rows['tasks'] }
  | { kind: 'options'; row: Rows['tasks'] }
  | { kind: 'posts'; row: Rows['posts'] }
  | { kind: 'comments'; row: Rows['comments'] }
  | { kind: 'files'; row: Rows['media'] };

export type SearchKind = SearchMatch['kind'];

export interface SearchGroup {
  kind: SearchKind;
  rows: SearchMatch['row'][];
}

const TASK_NUMBER_PATTERN = /^#(\d+)$/;

export function formatOptions(task: TaskRow): string {
  const descriptions = [...task.options, ...task.decisions].map(({ name, detail }) =>
    detail ? `${name} (${detail})` : name,
  );
  return [...new Set(descriptions)].join(' · ');
}

/** Returns a filter that folds each row's text once, however many queries follow. */
function createRowFilter<Row extends object>(getText: (row: Row) => string) {
  const textsByRow = new WeakMap<Row, string>();
  const textsByArray = new WeakMap<Row[], string[]>();
  function foldRow(row: Row): string {
    const text = textsByRow.get(row) ?? foldText(getText(row));
    textsByRow.set(row, text);
    return text;
  }
  return (rows: Row[], terms: string[]) => {
    const texts = textsByArray.get(rows) ?? rows.map(foldRow);
    textsByArray.set(rows, texts);
    return rows.filter((_row, index) => terms.every(term => texts[index]!.includes(term)));
  };
}

const filterTasks = createRowFilter((task: TaskRow) =>
  [task.title, task.notes, ...task.tags].join('\n'),
);
const filterOptions = createRowFilter(formatOptions);
const filterMessages = createRowFilter((message: { text: string }) => message.text);
const filterFiles = createRowFilter((file: Rows['media']) => file.fileName);

function searchTasks(tasks: TaskRow[], terms: string[]): TaskRow[] {
  const number = Number(TASK_NUMBER_PATTERN.exec(terms.join(' '))?.[1]);
  const numberedTasks = tasks.filter(task => task.number === number);
  return [...new Set([...numberedTasks, ...filterTasks(tasks, terms)])];
}

/** Finds the rows that contain every term, grouped by kind and newest first. */
export function searchProject(rows: ProjectRows, terms: string[]): SearchGroup[] {
  const groups = [
    { kind: 'tasks', rows: searchTasks(rows.tasks, terms) },
    { kind: 'options', rows: filterOptions(rows.tasks, terms) },
    { kind: 'posts', rows: filterMessages(rows.posts, terms) as Rows['posts'][] },
    { kind: 'comments', rows: filterMessages(rows.comments, terms) as Rows['comments'][] },
    { kind: 'files', rows: filterFiles(rows.media, terms) },
  ] as const;
  return groups.filter(group => group.rows.length > 0);
}
