import { List, useListPadding } from '../../../shared/ui';
import type { SearchListItem } from '../domain/listItems';
import type { SearchKind } from '../domain/search';
import { SearchListRow, type SearchListRowProps } from './SearchListRow';

interface SearchListProps extends Omit<SearchListRowProps, 'item'> {
  items: SearchListItem[];
  /** The kind at whose heading the list opens. */
  initialKind?: SearchKind;
}

export function SearchList({ items, initialKind, ...rowProps }: SearchListProps) {
  return (
    <List
      shape="rows"
      data={items}
      initialScrollIndex={initialKind && items.findIndex(item => item.kind === initialKind)}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => <SearchListRow {...rowProps} item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListPadding()}
    />
  );
}
