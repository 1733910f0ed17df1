import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, FieldError, Pill, Text } from '../../../../shared/ui';
import { isOverdue } from '../../domain/dueDates';
import { groupLabels } from '../../domain/groups';
import type { PlanProps } from './PlanPickers';

/** The padding makes a 44-point target, and the margin keeps the line as high as a pill. */
function TapArea({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  return (
    <Pressable
      role={onPress && 'button'}
      onPress={onPress}
      className={`-my-2.5 max-w-full flex-row items-center gap-1.5 py-2.5 ${onPress ? 'active:opacity-70' : ''}`}
    >
      {children}
    </Pressable>
  );
}

/** The due date and assignee on one line with the pills in `children`, for a task led by an offer. */
export function PlanLine({ task, plan, children }: PlanProps & { children: ReactNode }) {
  const { today, assignee, openDuePicker } = plan;
  const dueText = plan.dueText ?? (openDuePicker && 'Add a due date');
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {isOverdue(task, today) && <Pill label={groupLabels.overdue} tone="danger" />}
          {dueText ? (
            <TapArea onPress={openDuePicker}>
              <Pill label={dueText} icon={Calendar} tone={plan.dueTone} />
            </TapArea>
          ) : null}
          {children}
        </View>
        <TapArea onPress={plan.openAssigneePicker}>
          {assignee && <Avatar person={assignee} size={24} />}
          <Text variant="secondary" color="mutedText" numberOfLines={1} className="shrink">
            {plan.assigneeText}
          </Text>
        </TapArea>
      </View>
      {plan.dateError ? <FieldError message={plan.dateError} /> : null}
    </>
  );
}
