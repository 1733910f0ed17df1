import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { addCalendarDays, DAYS_PER_WEEK } from '../../../../shared/calendar/calendarDates';
import { formatDateRange, formatFullDate } from '../../../../shared/calendar/dateFormats';
import { Card, Chip, EmptyState, List, SectionLabel } from '../../../../shared/ui';
import { getPhoneTimeZone } from '../../../projects';
import type { ProjectTasks } from '../../domain/groups';
import { createRosterItems, listAssignments } from '../../domain/roster';
import { useToday } from '../../hooks/useToday';
import { RosterRow } from './RosterRow';
import { WeekNavigator } from './WeekNavigator';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

interface RosterListProps {
  sources: ProjectTasks[];
  refreshProps: { refreshing: boolean; onRefresh: () => void };
}

/** Who is where on each of seven days, across projects. */
export function RosterList({ sources, refreshProps }: RosterListProps) {
  const today = useToday(getPhoneTimeZone());
  const [weekOffset, setWeekOffset] = useState(0);
  const [chosenKey, setChosenKey] = useState<string>();
  const firstDate = addCalendarDays(today, weekOffset * DAYS_PER_WEEK);
  const assignments = useMemo(() => listAssignments(sources), [sources]);
  const namesByKey = new Map(assignments.map(({ personKey, person }) => [personKey, person.name]));
  const chosenName = chosenKey && namesByKey.get(chosenKey);
  const items = useMemo(() => {
    const shown = assignments.filter(({ personKey }) => !chosenName || personKey === chosenKey);
    return createRosterItems(shown, firstDate);
  }, [assignments, chosenKey, chosenName, firstDate]);
  return (
    <>
      {namesByKey.size > 1 && (
        <View role="radiogroup" aria-label="Person">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
          >
            <Chip
              role="radio"
              label="All"
              isSelected={!chosenName}
              onPress={() => setChosenKey(undefined)}
            />
            {[...namesByKey].map(([key, name]) => (
              <Chip
                key={key}
                role="radio"
                label={name}
                isSelected={key === chosenKey}
                onPress={() => setChosenKey(key)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <Card className="mx-4 mt-1 px-1">
        <WeekNavigator
          label={formatDateRange(firstDate, addCalendarDays(firstDate, DAYS_PER_WEEK - 1), today)}
          weekOffset={weekOffset}
          minWeekOffset={0}
          onChange={setWeekOffset}
        />
      </Card>
      {items.length === 0 ? (
        <EmptyState
          illustration="people"
          title={chosenName ? `${chosenName} is free` : 'No one is booked'}
          message="Tasks with an assignee and these dates show up here, from all of your projects."
          refreshProps={refreshProps}
        />
      ) : (
        <List
          key={`${firstDate}/${chosenKey}`}
          {...refreshProps}
          shape="rows"
          data={items}
          keyExtractor={item =>
            item.kind === 'header'
              ? item.date
              : `${item.date}/${item.project.id}/${item.person.userId}`
          }
          getItemType={item => item.kind}
          contentContainerStyle={LIST_PADDING}
          renderItem={({ item }) =>
            item.kind === 'header' ? (
              <SectionLabel
                label={`${item.date === today ? 'Today · ' : ''}${formatFullDate(item.date, today)}`}
                color={item.date === today ? 'link' : 'mutedText'}
              />
            ) : (
              <RosterRow {...item} />
            )
          }
        />
      )}
    </>
  );
}
