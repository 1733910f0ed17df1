import { useMemo } from 'react';
import { create } from 'zustand';
import { useCurrentUser } from '../session/hooks';
import {
  countOptionMatches,
  filterRows,
  normalizeSelection,
  toggleOption,
  type FilterField,
  type FilterSelection,
} from './matching';

const useSelections = create<Record<string, FilterSelection>>(() => ({}));

export interface ListFilter<Row> {
  activeOptions: { fieldName: string; id: string; name: string }[];
  isActive: boolean;
  isSelected: (fieldName: string, id: string) => boolean;
  toggleOption: (fieldName: string, id: string) => void;
  clear: () => void;
  rows: Row[];
  fields: FilterField<Row>[];
  selection: FilterSelection;
  /** Equal for equal selections. As a list's `key`, it starts each selection at the top. */
  selectionKey: string;
  countMatches: (fieldName: string) => Map<string | null, number>;
}

/**
 * Filters `allRows`. The selection lasts until the app closes, under a `listKey` such as
 * `<projectId>/posts`. `defaultSelection` applies until the user changes it. Memoize it and `fields`.
 */
export function useListFilter<Row>(
  listKey: string,
  allRows: Row[],
  fields: FilterField<Row>[],
  defaultSelection?: FilterSelection,
): ListFilter<Row> {
  const key = `${useCurrentUser().id}/${listKey}`;
  const storedSelection = useSelections(selections => selections[key]) ?? defaultSelection;
  const selection = useMemo(
    () => normalizeSelection(fields, storedSelection ?? {}),
    [fields, storedSelection],
  );
  const rows = useMemo(() => filterRows(allRows, fields, selection), [allRows, fields, selection]);
  const isSelected = (fieldName: string, id: string) => selection[fieldName]?.includes(id) ?? false;
  const activeOptions = fields.flatMap(field =>
    field.options
      .filter(option => isSelected(field.name, option.id))
      .map(option => ({ ...option, fieldName: field.name })),
  );
  return {
    rows,
    fields,
    selection,
    selectionKey: JSON.stringify(selection),
    activeOptions,
    isActive: activeOptions.length > 0,
    isSelected,
    toggleOption: (fieldName, id) =>
      useSelections.setState({ [key]: toggleOption(selection, fieldName, id) }),
    clear: () => useSelections.setState({ [key]: {} }),
    countMatches: fieldName =>
      countOptionMatches(
        allRows,
        fields,
        selection,
        fields.find(field => field.name === fieldName)!,
      ),
  };
}
