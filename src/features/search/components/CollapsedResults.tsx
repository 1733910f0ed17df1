import { memo, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useIsHidden, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { createListItems } from '../domain/listItems';
import type { SearchKind, SearchResults } from '../domain/search';
import { SearchListRow } from './SearchListRow';

/** A lower bound of the average height of a group's heading and rows, in points. */
const MIN_AVERAGE_ITEM_HEIGHT = 60;
/** The search bar and the smallest keyboard, which is open while the query changes. */
const COVERED_HEIGHT = 56 + 216;

interface CollapsedResultsProps {
  project: ProjectView;
  results: SearchResults;
  onExpand: (kind: SearchKind) => void;
}

interface ItemRangeProps extends CollapsedResultsProps {
  startIndex?: number;
  endIndex?: number;
}

/** A key is the index among the items of one type, so that the next query reuses the views. */
const ItemRange = memo(function ItemRange(props: ItemRangeProps) {
  const { project, results, onExpand, startIndex, endIndex } = props;
  const items = createListItems(results.groups, []).slice(startIndex, endIndex);
  return items.map(item => (
    <SearchListRow
      key={`${item.type}/${items.filter(({ type }) => type === item.type).indexOf(item)}`}
      project={project}
      item={item}
      terms={results.terms}
      onExpand={onExpand}
    />
  ));
});

/** The first matches of each kind. Those behind the keyboard follow a query in a deferred render. */
export const CollapsedResults = memo(function CollapsedResults(props: CollapsedResultsProps) {
  const { height } = useWindowDimensions();
  const visibleCount = Math.ceil((height - COVERED_HEIGHT) / MIN_AVERAGE_ITEM_HEIGHT);
  const deferredResults = useDeferredValue(useIsHidden() ? undefined : props.results);

  const scrollViewRef = useRef<ScrollView>(null);
  const query = props.results.terms.join(' ');
  useLayoutEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [query]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListPadding()}
    >
      <ItemRange {...props} endIndex={visibleCount} />
      {deferredResults && (
        <ItemRange {...props} results={deferredResults} startIndex={visibleCount} />
      )}
    </ScrollView>
  );
});
