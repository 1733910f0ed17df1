import type { ReactNode } from 'react';
import type { ListFilter } from '../../../shared/filters/useListFilter';
import { formatCount } from '../../../shared/format/text';
import { useCurrentUser } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { Chip, FilterBar } from '../../../shared/ui';
import { listQuickFilters } from '../domain/filters';

interface TaskFilterBarProps {
  filter: ListFilter<TaskRow>;
  trailing: ReactNode;
  /** The most quick chips to show. Another active option gets a chip that removes it. */
  quickFilterCount?: number;
  /** Follows the quick chips. */
  children?: ReactNode;
}

export function TaskFilterBar({
  filter,
  trailing,
  quickFilterCount,
  children,
}: TaskFilterBarProps) {
  // Selected chips come first, because the end of the row can be out of view.
  const quickFilters = listQuickFilters(useCurrentUser().id)
    .slice(0, quickFilterCount)
    .map(option => ({ ...option, isSelected: filter.isSelected(option.fieldName, option.id) }))
    .sort((first, second) => Number(second.isSelected) - Number(first.isSelected));
  // A quick chip shows its own state, so its option needs no second chip.
  const activeOptions = filter.activeOptions.filter(
    option =>
      !quickFilters.some(({ fieldName, id }) => fieldName === option.fieldName && id === option.id),
  );
  return (
    <FilterBar
      filter={{ ...filter, activeOptions }}
      selectedChipCount={quickFilters.filter(({ isSelected }) => isSelected).length}
      trailing={trailing}
      title="Filter tasks"
      submitLabel={`Show ${formatCount(filter.rows.length, 'task')}`}
    >
      {quickFilters.map(({ label, fieldName, id, isSelected }) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          isSelected={isSelected}
          onPress={() => filter.toggleOption(fieldName, id)}
        />
      ))}
      {children}
    </FilterBar>
  );
}
