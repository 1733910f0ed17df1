import { useDeferredValue, useMemo } from 'react';
import { create } from 'zustand';
import { useCurrentUser } from '../session/hooks';
import { useHeldValue } from '../ui/useHeldValue';
import { countOptionMatches, filterRows, type FilterField, type FilterSelection } from './matching';

const useSelections = create<Record<string, FilterSelection>>(() => ({}));

export interface ListFilter<Row> {
  rows: Row[];
  fields: FilterField<Row>[];
  selection: FilterSelection;
  /** Equal for equal selections. */
  selectionKey: string;
  activeOptions: { fieldName: string; id: string; name: string }[];
  isActive: boolean;
  isSelected: (fieldName: string, id: string) => boolean;
  toggleOption: (fieldName: string, id: string) => void;
  countMatches: (fieldName: string) => Map<string | null, number>;
  clear: () => void;
}

/**
 * Filters `allRows`. The selection lasts until the app closes, under a `listKey` such as
 * `<projectId>/posts`. `fields` must be memoized.
 */
export function useListFilter<Row>(
  listKey: string,
  allRows: Row[],
  fields: FilterField<Row>[],
): ListFilter<Row> {
  const key = `${useCurrentUser().id}/${listKey}`;
  const storedSelection = useSelections(selections => selections[key]);
  // An option that no longer exists, such as a deleted room, stops filtering.
  const selectionKey = JSON.stringify(
    Object.fromEntries(
      fields.map(({ name, options }) => [
        name,
        options.map(option => option.id).filter(id => storedSelection?.[name]?.includes(id)),
      ]),
    ),
  );
  // The selection keeps its identity while rows or options change around it.
  const selection = useMemo(() => JSON.parse(selectionKey) as FilterSelection, [selectionKey]);
  return useMemo(() => {
    const isSelected = (fieldName: string, id: string) =>
      selection[fieldName]?.includes(id) ?? false;
    const activeOptions = fields.flatMap(field =>
      field.options
        .filter(option => isSelected(field.name, option.id))
        .map(option => ({ ...option, fieldName: field.name })),
    );
    return {
      rows: filterRows(allRows, fields, selection),
      fields,
      selection,
      selectionKey,
      activeOptions,
      isActive: activeOptions.length > 0,
      isSelected,
      toggleOption(fieldName, id) {
        const otherIds = selection[fieldName]?.filter(selectedId => selectedId !== id) ?? [];
        useSelections.setState({
          [key]: {
            ...selection,
            [fieldName]: isSelected(fieldName, id) ? otherIds : [...otherIds, id],
          },
        });
      },
      countMatches: fieldName =>
        countOptionMatches(
          allRows,
          fields,
          selection,
          fields.find(field => field.name === fieldName)!,
        ),
      clear: () => useSelections.setState({ [key]: {} }),
    };
  }, [key, allRows, fields, selection, selectionKey]);
}

/**
 * Returns the filter that the list shows. It follows a new selection in a later render, so that the
 * chips and counts do not wait for the rows. Changed rows pass at once.
 */
export function useDeferredSelection<Row>(filter: ListFilter<Row>): ListFilter<Row> {
  return useHeldValue(filter, useDeferredValue(filter.selectionKey) !== filter.selectionKey);
}
