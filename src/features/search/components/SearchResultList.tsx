import { memo, useState } from 'react';
import { formatCount } from '../../../shared/format/text';
import { Button, CardSegment, List, SectionLabel, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { createListItems, type SearchListItem } from '../domain/listItems';
import type { SearchGroup, SearchKind } from '../domain/search';
import { SearchResult } from './SearchResult';

const kindNames = {
  tasks: 'task',
  options: 'selection',
  posts: 'post',
  comments: 'comment',
  files: 'file',
};

interface SearchResultListProps {
  project: ProjectView;
  groups: SearchGroup[];
  terms: string[];
}

export const SearchResultList = memo(function SearchResultList({
  project,
  groups,
  terms,
}: SearchResultListProps) {
  const padding = useListPadding();
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const items = groups.flatMap(({ kind, rows }) =>
    createListItems(kind, rows, expandedKinds.includes(kind)),
  );

  function renderItem({ item }: { item: SearchListItem }) {
    switch (item.type) {
      case 'heading':
        return <SectionLabel label={`${kindNames[item.kind]}s`} count={item.matchCount} />;
      case 'match':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SearchResult project={project} match={item.match} terms={terms} />
          </CardSegment>
        );
      case 'more':
        return (
          <CardSegment isFirst={false} isLast>
            <Button
              label={`Show all ${formatCount(item.matchCount, kindNames[item.kind])}`}
              variant="link"
              size="compact"
              onPress={() => setExpandedKinds([...expandedKinds, item.kind])}
            />
          </CardSegment>
        );
    }
  }

  return (
    <List
      shape="rows"
      data={items}
      keyExtractor={item => `${item.kind}/${item.type === 'match' ? item.match.row.id : item.type}`}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
    />
  );
});
