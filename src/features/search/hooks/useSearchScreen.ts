import { useMemo, useState } from 'react';
import { formatList } from '../../../shared/format/text';
import { useDocumentMatches } from '../../../shared/sheets/useDocumentMatches';
import { useIsOffline, usePullToRefresh } from '../../../shared/sync/hooks';
import { useProjectList } from '../../projects';
import { createListItems } from '../domain/listItems';
import { createPageMatches, searchProject, type SearchKind } from '../domain/search';
import { parseTerms } from '../domain/terms';
import { useSearchedProjects } from './useSearchedProjects';

const MAX_NAMED_PROJECT_COUNT = 3;

function formatProjectNames(names: string[]): string {
  const otherCount = names.length - MAX_NAMED_PROJECT_COUNT;
  return formatList(
    otherCount > 1 ? [...names.slice(0, MAX_NAMED_PROJECT_COUNT), `${otherCount} others`] : names,
  );
}

/** Without `projectId` it searches all of the user's projects. */
export function useSearchScreen(projectId: string | undefined) {
  const [query, setQuery] = useState('');
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const isOffline = useIsOffline();
  const summaries = useProjectList().value;
  const projectIds = useMemo(
    () => (projectId ? [projectId] : (summaries ?? []).map(({ id }) => id)),
    [projectId, summaries],
  );
  const { projects, missingIds, error } = useSearchedProjects(projectIds);
  const documents = useDocumentMatches(query, { projectId });

  const terms = useMemo(() => parseTerms(query), [query]);
  const matches = useMemo(
    () => projects.flatMap(rows => searchProject(rows, query)),
    [projects, query],
  );
  const items = useMemo(
    () =>
      createListItems(
        [...matches, ...createPageMatches(projects, documents.matches)],
        expandedKinds,
      ),
    [matches, projects, documents.matches, expandedKinds],
  );

  function getCoverageNotice(): string | undefined {
    const missingNames = (summaries ?? []).flatMap(({ id, name }) =>
      missingIds.includes(id) ? name : [],
    );
    if (missingNames.length > 0 && (isOffline || error))
      return `Not on this phone, so not searched: ${formatProjectNames(missingNames)}.`;
    if (missingNames.length > 0 && !projectId)
      return `Still loading ${formatProjectNames(missingNames)}.`;
    return documents.isUnavailable
      ? 'Words inside PDFs are searched only with a connection.'
      : undefined;
  }

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    setExpandedKinds([]);
  }

  return {
    query,
    changeQuery,
    terms,
    items,
    firstExpandedKind: expandedKinds.find(kind => items.some(item => item.kind === kind)),
    expandKind: (kind: SearchKind) => setExpandedKinds(kinds => [...kinds, kind]),
    /** Says what the results leave out. */
    coverageNotice: getCoverageNotice(),
    isSearching: documents.isSearching || (missingIds.length > 0 && !isOffline && !error),
    refreshProps: usePullToRefresh(),
  };
}
