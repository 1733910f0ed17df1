import { List, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { createListItems } from '../domain/listItems';
import type { SearchKind, SearchResults } from '../domain/search';
import { SearchListRow } from './SearchListRow';

interface ExpandedResultsProps {
  project: ProjectView;
  results: SearchResults;
  expandedKinds: SearchKind[];
  onExpand: (kind: SearchKind) => void;
}

/** Every match of the expanded kinds. The list opens at the kind that was expanded first. */
export function ExpandedResults({
  project,
  results,
  expandedKinds,
  onExpand,
}: ExpandedResultsProps) {
  const items = createListItems(results.groups, expandedKinds);
  return (
    <List
      shape="rows"
      data={items}
      initialScrollIndex={items.findIndex(item => item.kind === expandedKinds[0])}
      keyExtractor={item => `${item.kind}/${item.type === 'match' ? item.match.row.id : item.type}`}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <SearchListRow project={project} item={item} terms={results.terms} onExpand={onExpand} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListPadding()}
    />
  );
}
