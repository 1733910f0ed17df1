import { useMemo } from 'react';
import { create } from 'zustand';
import { useCurrentUser } from '../session/hooks';
import { countOptionMatches, filterRows, type FilterField, type FilterSelection } from './matching';

const useSelections = create<Record<string, FilterSelection>>(() => ({}));

export interface ListFilter<Row> {
  rows: Row[];
  fields: FilterField<Row>[];
  selection: FilterSelection;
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
  return useMemo(() => {
    // An option that no longer exists, such as a deleted room, stops filtering.
    const activeOptions = fields.flatMap(field =>
      field.options
        .filter(option => storedSelection?.[field.name]?.includes(option.id))
        .map(option => ({ ...option, fieldName: field.name })),
    );
    const selection: FilterSelection = Object.fromEntries(
      fields.map(({ name }) => [
        name,
        activeOptions.filter(option => option.fieldName === name).map(option => option.id),
      ]),
    );
    const isSelected = (fieldName: string, id: string) =>
      selection[fieldName]?.includes(id) ?? false;
    return {
      rows: filterRows(allRows, fields, selection),
      fields,
      selection,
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
  }, [key, allRows, fields, storedSelection]);
}
