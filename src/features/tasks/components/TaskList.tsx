import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SectionLabel } from '../../../shared/ui';
import { groupLabels, type TaskListItem } from '../domain/groups';
import { TaskListRow } from './TaskListRow';

interface TaskListProps {
  items: TaskListItem[];
  refreshProps: { refreshing: boolean; onRefresh: () => void };
  padding: ViewStyle;
  header?: ReactElement;
  isProjectNamed?: boolean;
}

/** The virtualized list of grouped tasks. */
export function TaskList({
  items,
  refreshProps,
  padding,
  header,
  isProjectNamed = false,
}: TaskListProps) {
  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={item => (item.kind === 'header' ? item.group : item.task.id)}
      getItemType={item => item.kind}
      // A completed row moves to Done, and the viewport must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      renderItem={({ item, index }) =>
        item.kind === 'header' ? (
          <View className={index === 0 ? '-mt-3' : 'mt-0'}>
            <SectionLabel
              label={groupLabels[item.group]}
              count={item.count}
              color={item.group === 'overdue' ? 'danger' : 'mutedText'}
            />
          </View>
        ) : (
          <TaskListRow {...item} isProjectNamed={isProjectNamed} />
        )
      }
    />
  );
}
