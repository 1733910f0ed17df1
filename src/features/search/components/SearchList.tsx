import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { List, useListPadding } from '../../../shared/ui';
import type { SearchListItem } from '../domain/listItems';
import { SearchListRow, type SearchListRowProps } from './SearchListRow';

interface SearchListProps extends Omit<SearchListRowProps, 'item'> {
  items: SearchListItem[];
}

export function SearchList({ items, ...rowProps }: SearchListProps) {
  const listRef = useRef<FlashListRef<SearchListItem>>(null);
  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [rowProps.terms],
  );
  return (
    <List
      ref={listRef}
      shape="rows"
      data={items}
      keyExtractor={item => `${item.kind}/${item.type === 'match' ? item.match.row.id : item.type}`}
      getItemType={item => item.type}
      renderItem={({ item }) => <SearchListRow {...rowProps} item={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useListPadding()}
    />
  );
}
