import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { media } from '../../database/tables/media.js';
import { memberships } from '../../database/tables/members.js';
import { projects } from '../../database/tables/projects.js';
import { pdfPages } from '../../database/tables/sheets.js';
import type { Caller } from '../../http/route.js';
import { matchReadable } from '../../policy.js';
import type { DocumentMatch, DocumentSearchQuery } from './schemas.js';

const MAX_MATCH_COUNT = 50;
const MAX_TERM_COUNT = 8;
const EXCERPT_WORD_COUNT = 12;
/** A shorter prefix matches too many words to be of use, and is slow. */
const MIN_PREFIX_LENGTH = 3;

/** Quotes each term, so that none is an FTS5 operator. "A-201" becomes the phrase "a 201". */
function createMatchExpression(query: string): string {
  return query
    .normalize('NFKC')
    .split(/\s+/)
    .map(term => term.match(/[\p{L}\p{N}\p{M}]+/gu) ?? [])
    .filter(words => words.length > 0)
    .slice(0, MAX_TERM_COUNT)
    .map(words => `"${words.join(' ')}"${words.at(-1)!.length >= MIN_PREFIX_LENGTH ? '*' : ''}`)
    .join(' ');
}

/** Finds the pages with every term of `query` in the PDFs that the caller can read, newest file first. */
export function searchDocuments(
  { database }: Context,
  { userId }: Caller,
  { query, projectId, mediaId }: DocumentSearchQuery,
): DocumentMatch[] {
  const expression = createMatchExpression(query);
  if (!expression) return [];
  const pages = database.all<Omit<DocumentMatch, 'excerpt'> & { id: number }>(sql`
    select ${pdfPages.id} as id, ${media.id} as mediaId, ${media.projectId} as projectId,
      ${pdfPages.pageNumber} as pageNumber
    from ${memberships}
    cross join ${projects} on ${projects.id} = ${memberships.projectId} and ${projects.deletedAt} is null
    cross join ${media} on ${media.projectId} = ${memberships.projectId} and ${media.kind} = 'document'
    cross join ${pdfPages} on ${pdfPages.mediaId} = ${media.id}
      and ${pdfPages.versionNumber} = ${media.versionNumber}
    where ${memberships.userId} = ${userId} and ${media.isListed} and ${matchReadable(memberships.role, media)}
      and (${projectId ?? null} is null or ${media.projectId} = ${projectId ?? null})
      and (${mediaId ?? null} is null or ${media.id} = ${mediaId ?? null})
      and +${pdfPages.id} in (select rowid from pdf_page_words(${expression}))
    order by ${media.sequence} desc, ${pdfPages.pageNumber}
    limit ${MAX_MATCH_COUNT}`);
  return pages.map(({ id, ...page }) => {
    const { excerpt } = database.get<{ excerpt: string }>(sql`
      select snippet(pdf_page_words, 0, '', '', '…', ${EXCERPT_WORD_COUNT}) as excerpt
      from pdf_page_words(${expression}) where rowid = cast(${id} as integer)`);
    return { ...page, excerpt };
  });
}
