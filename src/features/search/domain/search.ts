import type { Schemas, Sheet } from '../../../shared/api/types';
import { foldText } from '../../../shared/format/folding';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import type { Rows, TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { parseTerms } from './terms';

export const searchedCollections = ['posts', 'tasks', 'comments', 'media'] as const;

export type SearchedProject = { project: ProjectView } & {
  [Name in (typeof searchedCollections)[number]]: Rows[Name][];
};

export type SearchMatch = { project: ProjectView } & (
  | { kind: 'tasks' | 'options'; row: Rows['tasks'] }
  | { kind: 'posts'; row: Rows['posts'] }
  | { kind: 'comments'; row: Rows['comments'] }
  | { kind: 'files' | 'photos'; row: Rows['media'] }
  | { kind: 'sheets'; row: Rows['media']; sheet: Sheet }
  | { kind: 'pages'; row: Rows['media']; page: Schemas['DocumentMatch'] }
);

export type SearchKind = SearchMatch['kind'];

const TASK_NUMBER_PATTERN = /^#(\d+)$/;

export function formatOptions(task: TaskRow): string {
  const descriptions = [...task.options, ...task.decisions].flatMap(({ name, detail }) =>
    name && detail ? `${name} (${detail})` : (name ?? []),
  );
  return [...new Set(descriptions)].join(' · ');
}

/** A row's own texts, and the ids of the rooms, categories and people that it names. */
interface Searchable {
  texts: (string | null)[];
  ids?: (string | null)[];
}

/** A term, with the ids of the project's rooms, categories and people whose names it matches. */
interface ProjectTerm {
  pattern: RegExp;
  ids: Set<string | null>;
}

function resolveTerms(project: ProjectView, patterns: RegExp[]): ProjectTerm[] {
  const people = project.assignees.map(({ userId, name }) => ({ id: userId, name }));
  const names = [...project.rooms, ...project.categories, ...people];
  return patterns.map(pattern => ({
    pattern,
    ids: new Set(names.filter(({ name }) => pattern.test(foldText(name))).map(({ id }) => id)),
  }));
}

/** Returns a filter that folds each row's text once, however many queries follow. */
function createRowFilter<Row extends object>(getSearchable: (row: Row) => Searchable) {
  const entries = new WeakMap<Row, { text: string; ids: (string | null)[] }>();
  function createEntry(row: Row) {
    const { texts, ids = [] } = getSearchable(row);
    const entry = { text: foldText(texts.join('\n')), ids };
    entries.set(row, entry);
    return entry;
  }
  return <Item extends Row>(rows: Item[], terms: ProjectTerm[]) =>
    rows.filter(row => {
      const { text, ids } = entries.get(row) ?? createEntry(row);
      return terms.every(term => term.pattern.test(text) || ids.some(id => term.ids.has(id)));
    });
}

const filterTasks = createRowFilter((task: TaskRow) => ({
  texts: [task.title, task.notes, ...task.tags],
  ids: [task.roomId, task.assigneeId],
}));
const filterOptions = createRowFilter((task: TaskRow) => ({ texts: [formatOptions(task)] }));
const filterPosts = createRowFilter((post: Rows['posts']) => ({
  texts: [post.text],
  ids: [post.roomId, post.categoryId, post.authorId],
}));
const filterComments = createRowFilter((comment: Rows['comments']) => ({
  texts: [comment.text],
  ids: [comment.authorId],
}));
const filterMedia = createRowFilter((file: Rows['media']) => ({
  texts: [file.fileName, file.caption],
  ids: [file.roomId, file.categoryId, file.uploaderId],
}));
const filterSheets = createRowFilter((sheet: Sheet) => ({ texts: [formatSheetName(sheet)] }));

/** Finds the rows in which every term of `query` occurs. Those of one kind are newest first. */
export function searchProject(rows: SearchedProject, query: string): SearchMatch[] {
  const { project } = rows;
  const terms = resolveTerms(project, parseTerms(query));
  if (terms.length === 0) return [];
  const number = Number(TASK_NUMBER_PATTERN.exec(query.trim())?.[1]);
  const numberedTasks = rows.tasks.filter(task => task.number === number);
  const tasks = [...new Set([...numberedTasks, ...filterTasks(rows.tasks, terms)])];
  const plans = rows.media.filter(file => file.sheetSet);
  return [
    ...tasks.map(row => ({ project, kind: 'tasks' as const, row })),
    ...filterOptions(rows.tasks, terms).map(row => ({ project, kind: 'options' as const, row })),
    ...filterPosts(rows.posts, terms).map(row => ({ project, kind: 'posts' as const, row })),
    ...filterComments(rows.comments, terms).map(row => ({
      project,
      kind: 'comments' as const,
      row,
    })),
    ...filterMedia(rows.media, terms).map(row => ({
      project,
      kind: row.kind === 'photo' ? ('photos' as const) : ('files' as const),
      row,
    })),
    ...plans.flatMap(row =>
      filterSheets(row.sheetSet?.items ?? [], terms).map(sheet => ({
        project,
        kind: 'sheets' as const,
        row,
        sheet,
      })),
    ),
  ];
}

/** Joins the server's matches inside PDFs to their files. It omits a file that the phone lacks. */
export function createPageMatches(
  projects: SearchedProject[],
  pages: Schemas['DocumentMatch'][],
): SearchMatch[] {
  return pages.flatMap(page => {
    const rows = projects.find(({ project }) => project.id === page.projectId);
    const row = rows?.media.find(({ id }) => id === page.mediaId);
    return rows && row ? { project: rows.project, kind: 'pages' as const, row, page } : [];
  });
}
