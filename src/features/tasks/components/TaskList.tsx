import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { formatMonthDay } from '../../../shared/calendar/dateFormats';
import { Button, List, SectionLabel, Text } from '../../../shared/ui';
import { groupLabels, type TaskListItem } from '../domain/groups';
import { useItemsBeforeCompletion } from '../hooks/useCompletion';
import type { MultiSelect } from '../hooks/useMultiSelect';
import { TaskListRow } from './TaskListRow';

interface GroupHeaderProps extends Extract<TaskListItem, { kind: 'header' }> {
  onOpenReport?: () => void;
  onSelect?: () => void;
}

function GroupHeader({ group, count, isFirst, onOpenReport, onSelect }: GroupHeaderProps) {
  return (
    <View className={`flex-row items-end ${isFirst ? '-mt-3' : 'mt-0'}`}>
      <SectionLabel
        label={groupLabels[group]}
        count={count}
        color={group === 'overdue' ? 'danger' : 'mutedText'}
      />
      <View className="flex-1" />
      {isFirst && onSelect && (
        <Button
          label="Select"
          variant="link"
          size="compact"
          className="-mb-1 -mr-1.5"
          onPress={onSelect}
        />
      )}
      {isFirst && onOpenReport && (
        <Button
          label="Report"
          icon={FileText}
          variant="link"
          size="compact"
          className="-mb-1 -mr-1.5 ml-2 mt-3"
          onPress={onOpenReport}
        />
      )}
    </View>
  );
}

function WeekHeading({
  weekStart,
  today,
  isFirst,
}: Extract<TaskListItem, { kind: 'week' }> & { isFirst: boolean }) {
  return (
    <Text
      role="heading"
      variant="secondary"
      weight="semibold"
      className={`mb-2 px-0.5 ${isFirst ? 'mt-0' : 'mt-4'}`}
    >
      {weekStart ? `Week of ${formatMonthDay(weekStart, today)}` : 'No due date'}
    </Text>
  );
}

function getItemKey(item: TaskListItem): string {
  if (item.kind === 'task') return item.task.id;
  return item.kind === 'header' ? item.group : `week/${item.weekStart}`;
}

interface TaskListProps {
  items: TaskListItem[];
  refreshProps: { refreshing: boolean; onRefresh: () => void };
  padding: ViewStyle;
  header?: ReactElement;
  isProjectNamed?: boolean;
  /** Lets a long press select rows. */
  multiSelect?: MultiSelect;
  /** Adds a Report button to the first group's header. */
  onOpenReport?: () => void;
}

/** The virtualized list of grouped tasks. */
export function TaskList(props: TaskListProps) {
  const {
    refreshProps,
    padding,
    header,
    isProjectNamed = false,
    onOpenReport,
    multiSelect,
  } = props;
  const items = useItemsBeforeCompletion(props.items);
  return (
    <List
      {...refreshProps}
      shape="rows"
      data={items}
      keyExtractor={getItemKey}
      getItemType={item => item.kind}
      // A completed row moves to Done, and the viewport must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => {
        if (item.kind === 'header')
          return (
            <GroupHeader
              {...item}
              onOpenReport={onOpenReport}
              onSelect={multiSelect?.selectedIds ? undefined : multiSelect?.begin}
            />
          );
        if (item.kind === 'week')
          return <WeekHeading {...item} isFirst={items[index - 1]?.kind === 'header'} />;
        return (
          <TaskListRow
            {...item}
            isProjectNamed={isProjectNamed}
            isSelected={multiSelect?.selectedIds?.has(item.task.id)}
            onToggle={multiSelect?.toggleTask}
          />
        );
      }}
    />
  );
}
