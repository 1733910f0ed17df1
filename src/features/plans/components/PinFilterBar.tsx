import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionSheet, Chip, Icon } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import {
  filterPinnedItems,
  toggleGroup,
  type PinFilter,
  type PinnedItem,
} from '../domain/pinnedItems';

const groupLabels = [
  ['open', 'Open'],
  ['done', 'Done'],
  ['photos', 'Photos'],
] as const;

interface PinFilterBarProps {
  project: ProjectView;
  /** Every item on the sheet. */
  items: PinnedItem[];
  filter: PinFilter;
  onChange: (filter: PinFilter) => void;
}

export function PinFilterBar({ project, items, filter, onChange }: PinFilterBarProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const assigneeIds = new Set(
    items.flatMap(item => (item.group === 'photos' ? [] : [item.task.assigneeId])),
  );
  function getAssigneeName(assigneeId: PinFilter['assigneeId']): string {
    if (assigneeId === undefined) return 'Anyone';
    return assigneeId === null ? 'Unassigned' : project.getPerson(assigneeId).name;
  }
  return (
    <View className="pb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        {groupLabels.map(([group, label]) => (
          <Chip
            key={group}
            role="checkbox"
            label={label}
            count={filterPinnedItems(items, { ...filter, groups: [group] }).length}
            isSelected={filter.groups.includes(group)}
            onPress={() => onChange(toggleGroup(filter, group))}
          />
        ))}
        <Chip
          label={getAssigneeName(filter.assigneeId)}
          accessibilityLabel={`Assignee, ${getAssigneeName(filter.assigneeId)}`}
          trailingIcon={ChevronDown}
          isSelected={filter.assigneeId !== undefined}
          onPress={() => setIsSheetVisible(true)}
        />
      </ScrollView>
      <ActionSheet
        title="Show pins for"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        actions={[undefined, ...assigneeIds].map(assigneeId => ({
          label: getAssigneeName(assigneeId),
          trailing: assigneeId === filter.assigneeId && <Icon icon={Check} color="link" />,
          onPress: () => onChange({ ...filter, assigneeId }),
        }))}
      />
    </View>
  );
}
