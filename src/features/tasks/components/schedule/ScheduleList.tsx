import { useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Button, List, SectionLabel, Text } from '../../../../shared/ui';
import type { ProjectTasks } from '../../domain/groups';
import { createAgendaItems } from '../../domain/schedule';
import type { MultiSelect } from '../../hooks/useMultiSelect';
import { AgendaRow } from './AgendaRow';
import { WeekChart } from './WeekChart';

interface ScheduleListProps extends ProjectTasks {
  refreshProps: { refreshing: boolean; onRefresh: () => void };
  padding: ViewStyle;
  /** Undefined for a user who cannot change several tasks. */
  multiSelect?: MultiSelect;
}

/** The week chart above the agenda. */
export function ScheduleList({
  project,
  today,
  tasks,
  refreshProps,
  padding,
  multiSelect,
}: ScheduleListProps) {
  const items = useMemo(
    () => createAgendaItems({ project, today, tasks }),
    [project, today, tasks],
  );
  return (
    <List
      {...refreshProps}
      shape="rows"
      data={items}
      keyExtractor={item => (item.kind === 'header' ? item.label : item.task.id)}
      getItemType={item => item.kind}
      // The viewport must not follow a moved row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListHeaderComponent={<WeekChart project={project} today={today} tasks={tasks} />}
      ListEmptyComponent={
        <Text color="mutedText" className="mt-6 text-center">
          All of these tasks are done.
        </Text>
      }
      renderItem={({ item, index }) =>
        item.kind === 'header' ? (
          <View className="flex-row items-end justify-between">
            <SectionLabel
              label={item.label}
              count={item.count}
              color={item.isOverdue ? 'danger' : 'mutedText'}
            />
            {index === 0 && multiSelect && !multiSelect.selectedIds && (
              <Button
                label="Select"
                variant="link"
                size="compact"
                className="-mb-1 -mr-1.5"
                onPress={multiSelect.begin}
              />
            )}
          </View>
        ) : (
          <AgendaRow
            {...item}
            isSelected={multiSelect?.selectedIds?.has(item.task.id)}
            onToggle={multiSelect?.toggleTask}
          />
        )
      }
    />
  );
}
