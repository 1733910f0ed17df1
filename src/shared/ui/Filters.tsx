import Check from 'lucide-react-native/icons/check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ListFilter } from '../filters/useListFilter';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { SectionLabel } from './Card';
import { Chip, ChipGroup } from './Chip';

interface FilterBarProps {
  filter: ListFilter<unknown>;
  /** The sheet's title, such as "Filter posts". */
  title: string;
  /** The sheet's button, such as "Show 29 posts". */
  submitLabel: string;
  /** Further chips, shown after the active filters. */
  children?: ReactNode;
  /** How many of the first `children` are selected. Clear follows them. */
  selectedChipCount?: number;
  /** Stays at the end of the row while the chips scroll. */
  trailing?: ReactNode;
}

function FilterSections({ filter }: Pick<FilterBarProps, 'filter'>) {
  return filter.fields
    .filter(field => field.options.length > 0)
    .map(field => {
      const counts = filter.countMatches(field.name);
      return (
        <View key={field.name}>
          <SectionLabel label={field.label} />
          <ChipGroup label={field.label}>
            {field.options.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                count={counts.get(id) ?? 0}
                icon={filter.isSelected(field.name, id) ? Check : undefined}
                isSelected={filter.isSelected(field.name, id)}
                onPress={() => filter.toggleOption(field.name, id)}
              />
            ))}
          </ChipGroup>
        </View>
      );
    });
}

function ClearButton({ onPress }: { onPress: () => void }) {
  return <Button label="Clear" variant="link" size="compact" onPress={onPress} />;
}

interface ChipRowProps extends Pick<
  FilterBarProps,
  'filter' | 'selectedChipCount' | 'children' | 'trailing'
> {
  onOpenSheet: () => void;
}

function ChipRow({ filter, onOpenSheet, selectedChipCount = 0, children, trailing }: ChipRowProps) {
  const { activeOptions, isActive, toggleOption, clear } = filter;
  const scrollView = useRef<ScrollView>(null);
  // A chip moves to the start of the row when it is selected.
  useEffect(() => {
    scrollView.current?.scrollTo({ x: 0 });
  }, [selectedChipCount]);
  const chips = Children.toArray(children);
  return (
    <View className="flex-row items-center py-1.5">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-2 px-4"
      >
        <Chip label="Filter" icon={SlidersHorizontal} onPress={onOpenSheet} />
        {activeOptions.map(({ fieldName, id, name }) => (
          <Chip
            key={`${fieldName}/${id}`}
            label={name}
            accessibilityLabel={`Remove filter ${name}`}
            trailingIcon={X}
            isSelected
            onPress={() => toggleOption(fieldName, id)}
          />
        ))}
        {chips.slice(0, selectedChipCount)}
        {isActive && <ClearButton onPress={clear} />}
        {chips.slice(selectedChipCount)}
      </ScrollView>
      {trailing && <View className="pl-1 pr-2">{trailing}</View>}
    </View>
  );
}

/** The row above a list: the Filter chip with its sheet, the active filters and Clear. */
export function FilterBar({ filter, title, submitLabel, ...rowProps }: FilterBarProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <ChipRow filter={filter} {...rowProps} onOpenSheet={() => setIsSheetVisible(true)} />
      <BottomSheet
        title={title}
        titleAccessory={filter.isActive && <ClearButton onPress={filter.clear} />}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button label={submitLabel} onPress={closeSheet} />}
      >
        <FilterSections filter={filter} />
      </BottomSheet>
    </>
  );
}
