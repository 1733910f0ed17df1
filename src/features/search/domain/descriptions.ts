import { formatRelativeTime } from '../../../shared/format/dates';
import { formatSheetName } from '../../../shared/sheets/sheetNames';
import { formatOptions, type SearchMatch } from './search';

export type Detail = string | null | undefined | false;

interface MatchDescription {
  title: string;
  details: Detail[];
  /** Further details, which are shown from their first match. */
  searchedDetails?: Detail[];
}

export function getMatchDescription(match: SearchMatch): MatchDescription {
  const { getLabelName, getPerson } = match.project;
  const audience = match.kind !== 'comments' && match.row.visibility === 'team' && 'Team only';
  switch (match.kind) {
    case 'tasks': {
      const { number, title, status, roomId, assigneeId, tags, notes } = match.row;
      return {
        title: number ? `#${number} ${title}` : title,
        details: [status === 'done' && 'Done', audience],
        searchedDetails: [
          getLabelName(roomId),
          assigneeId && getPerson(assigneeId).name,
          ...tags,
          notes,
        ],
      };
    }
    case 'options':
      return { title: formatOptions(match.row), details: [match.row.title, audience] };
    case 'posts': {
      const { text, authorId, roomId, categoryId, performedAt } = match.row;
      return {
        title: text || 'Post with attachments',
        details: [formatRelativeTime(performedAt), audience],
        searchedDetails: [getPerson(authorId).name, getLabelName(roomId), getLabelName(categoryId)],
      };
    }
    case 'comments': {
      const { text, authorId, parentType, performedAt } = match.row;
      return {
        title: text || 'Comment with attachments',
        details: [formatRelativeTime(performedAt), `on a ${parentType}`],
        searchedDetails: [getPerson(authorId).name],
      };
    }
    case 'files':
    case 'photos': {
      const { fileName, roomId, categoryId, uploaderId, createdAt } = match.row;
      return {
        title: fileName,
        details: [formatRelativeTime(createdAt), audience],
        searchedDetails: [
          getLabelName(roomId),
          getLabelName(categoryId),
          getPerson(uploaderId).name,
        ],
      };
    }
    case 'sheets':
      return { title: formatSheetName(match.sheet), details: [match.row.fileName, audience] };
    case 'pages':
      return {
        title: match.page.excerpt,
        details: [match.row.fileName, `page ${match.page.pageNumber}`, audience],
      };
  }
}
