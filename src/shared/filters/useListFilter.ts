import { useCallback, useDeferredValue, useMemo } from 'react';
import { create } from 'zustand';
import { useCurrentUser } from '../session/hooks';
import { useHeldValue } from '../ui/useHeldValue';
import {
  countOptionMatches,
  createSelectionKey,
  filterRows,
  parseSelectionKey,
  toggleOption,
  type FilterField,
  type FilterSelection,
} from './matching';

const useSelections = create<Record<string, FilterSelection>>(() => ({}));

/** The part of a filter that keeps its identity when the rows change. */
export interface FilterControls {
  activeOptions: { fieldName: string; id: string; name: string }[];
  isActive: boolean;
  isSelected: (fieldName: string, id: string) => boolean;
  toggleOption: (fieldName: string, id: string) => void;
  clear: () => void;
}

export interface ListFilter<Row> extends FilterControls {
  rows: Row[];
  fields: FilterField<Row>[];
  selection: FilterSelection;
  /** Equal for equal selections. */
  selectionKey: string;
  countMatches: (fieldName: string) => Map<string | null, number>;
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
  const selectionKey = createSelectionKey(fields, storedSelection ?? {});
  // The selection keeps its identity while rows or options change around it.
  const selection = useMemo(() => parseSelectionKey(selectionKey), [selectionKey]);
  const clear = useCallback(() => useSelections.setState({ [key]: {} }), [key]);
  const controls = useMemo((): FilterControls => {
    const isSelected = (fieldName: string, id: string) =>
      selection[fieldName]?.includes(id) ?? false;
    const activeOptions = fields.flatMap(field =>
      field.options
        .filter(option => isSelected(field.name, option.id))
        .map(option => ({ ...option, fieldName: field.name })),
    );
    return {
      activeOptions,
      isActive: activeOptions.length > 0,
      isSelected,
      toggleOption: (fieldName, id) =>
        useSelections.setState({ [key]: toggleOption(selection, fieldName, id) }),
      clear,
    };
  }, [key, fields, selection, clear]);
  return useMemo(
    () => ({
      ...controls,
      rows: filterRows(allRows, fields, selection),
      fields,
      selection,
      selectionKey,
      countMatches: fieldName =>
        countOptionMatches(
          allRows,
          fields,
          selection,
          fields.find(field => field.name === fieldName)!,
        ),
    }),
    [controls, allRows, fields, selection, selectionKey],
  );
}

/**
 * Returns a filter that follows a new selection in a later render. Changed rows pass at once.
 */
export function useDeferredSelection<Row>(filter: ListFilter<Row>): ListFilter<Row> {
  return useHeldValue(filter, useDeferredValue(filter.selectionKey) !== filter.selectionKey);
}
