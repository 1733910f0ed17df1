import { useState } from 'react';
import type { Sheet } from '../../../shared/api/types';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { matchesSheet } from '../../../shared/sheets/sheetNames';
import { useDocumentMatches } from '../../../shared/sheets/useDocumentMatches';
import type { MediaRow } from '../../../shared/sync/collections';
import { useFileActions } from '../../documents';
import type { ProjectView } from '../../projects';
import { countOpenItems } from '../domain/pinnedItems';
import {
  createHeadingRow,
  createSheetRows,
  selectGridSheets,
  type PlanRow,
} from '../domain/planRows';
import { useColumnCount } from './useColumnCount';
import { useLastSheets } from './useLastSheets';
import { usePinnedItems } from './usePinnedItems';

export function usePlanScreen(project: ProjectView, plan: MediaRow) {
  const navigation = useAppNavigation();
  const target = { projectId: project.id, mediaId: plan.id };
  const { items, earlierItems } = selectGridSheets(plan);
  const columnCount = useColumnCount();
  const itemsBySheetId = usePinnedItems(project.id, plan.id);
  const lastAddress = useLastSheets(project.id)?.find(({ mediaId }) => mediaId === plan.id);
  const [query, setQuery] = useState('');
  const wordSearch = useDocumentMatches(query, { mediaId: plan.id });

  function listRows(): PlanRow[] {
    const isMatch = (sheet: Sheet) => matchesSheet(sheet, query);
    const removedSheets = earlierItems.filter(
      sheet => itemsBySheetId.has(sheet.id) && isMatch(sheet),
    );
    const matchRows = wordSearch.matches.map((match): PlanRow => ({
      key: `match/${match.pageNumber}`,
      type: 'match',
      match,
      sheet: plan.sheetSet?.items[match.pageNumber - 1],
    }));
    return [
      ...createSheetRows(plan, items.filter(isMatch), columnCount),
      ...(removedSheets.length > 0 ? [createHeadingRow('Removed sheets with pins')] : []),
      ...createSheetRows(plan, removedSheets, columnCount),
      ...(matchRows.length > 0 ? [createHeadingRow('Words on the sheets')] : []),
      ...matchRows,
    ];
  }

  return {
    hasSheets: items.length > 0,
    rows: listRows(),
    columnCount,
    query,
    setQuery,
    wordSearch,
    lastSheet:
      items.length > 1 ? items.find(sheet => sheet.id === lastAddress?.sheetId) : undefined,
    actions: useFileActions(project, () => navigation.goBack()),
    countOpenPins: (sheet: Sheet) => countOpenItems(itemsBySheetId.get(sheet.id)),
    openSheet: (sheet: Sheet) => navigation.push('Sheet', { ...target, sheetId: sheet.id }),
    openOriginal: () => navigation.push('DocumentViewer', { ...target, pageNumber: 1 }),
  };
}
