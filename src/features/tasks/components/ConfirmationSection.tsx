import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import type { Schemas, Task } from '../../../shared/api/types';
import { formatDateTime } from '../../../shared/format/dates';
import { useSync } from '../../../shared/session/hooks';
import { getTaskDates } from '../../../shared/sync/changes/taskRows';
import { Button, Card, IconTile, ListRow, Text, withErrorToast } from '../../../shared/ui';
import { formatEarlierDates, isJobTask, MoveTextNotice } from '../../contacts';
import type { ProjectView } from '../../projects';
import { useToday } from '../hooks/useToday';
import { DeclineSheet } from './DeclineSheet';

type Confirmation = Schemas['Confirmation'];

function AnswerRow({ name, confirmation }: { name: string; confirmation: Confirmation }) {
  const isConfirmed = confirmation.answer === 'confirmed';
  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={isConfirmed ? CalendarCheck : CalendarX}
            tone={isConfirmed ? 'success' : 'danger'}
          />
        }
        title={`${name} ${isConfirmed ? 'confirmed' : 'can’t make it'}`}
        subtitle={formatDateTime(confirmation.answeredAt)}
      />
      {confirmation.note ? (
        <Text selectable className="px-4 pb-3.5">
          {`“${confirmation.note}”`}
        </Text>
      ) : null}
    </>
  );
}

/** The assignee's answer to the dates, or the question while there is none. */
export function ConfirmationSection({ project, task }: { project: ProjectView; task: Task }) {
  const sync = useSync();
  const today = useToday(project.timeZone);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { assigneeId, confirmation, movedFrom } = task;
  const hasDates = task.startDate !== null || task.dueDate !== null;
  if (!assigneeId || !hasDates || task.status === 'done' || !isJobTask(task)) return null;

  const isOwn = assigneeId === sync.userId;
  // Nobody needs to confirm dates that they set for themselves.
  const isAnswerable = project.can('answerDates', { assigneeId }) && task.createdBy !== assigneeId;
  const contact = project.contacts.find(({ id }) => id === assigneeId);
  const isAwaited = contact !== undefined && project.role !== 'client';
  if (!confirmation && !isAnswerable && !isAwaited) return null;

  const name = isOwn ? 'You' : project.getPerson(assigneeId).name;
  const earlierDates = movedFrom && `Moved from ${formatEarlierDates(movedFrom, today)}`;
  const answerHint = contact?.isInvitee
    ? 'They can answer once they join'
    : 'They answer on their job link';
  const sendAnswer = (answer: Confirmation['answer'], note?: string) =>
    sync.enqueue({
      type: 'task.confirm',
      projectId: project.id,
      rowId: task.id,
      body: { answer, note, base: getTaskDates(task) },
    });
  return (
    <>
      <Card className="mt-4">
        {confirmation ? (
          <AnswerRow name={name} confirmation={confirmation} />
        ) : (
          <ListRow
            leading={<IconTile icon={CalendarClock} tone={movedFrom ? 'warning' : 'neutral'} />}
            title={isOwn ? 'Do these dates work for you?' : `${name} hasn’t confirmed yet`}
            subtitle={earlierDates ?? (isOwn ? undefined : answerHint)}
          />
        )}
        {isAnswerable && (
          <View className="flex-row flex-wrap gap-2 px-4 pb-3.5 pt-1">
            {confirmation?.answer !== 'confirmed' && (
              <Button
                label="Confirm"
                icon={Check}
                size="compact"
                className="grow"
                onPress={withErrorToast(() => sendAnswer('confirmed'))}
              />
            )}
            {confirmation?.answer !== 'declined' && (
              <Button
                label="Can’t make it"
                variant="secondary"
                size="compact"
                className="grow"
                onPress={() => setIsSheetVisible(true)}
              />
            )}
          </View>
        )}
      </Card>
      {movedFrom && (
        <MoveTextNotice project={project} today={today} taskId={task.id} className="mt-2" />
      )}
      {isAnswerable && (
        <DeclineSheet
          isVisible={isSheetVisible}
          onSubmit={note => sendAnswer('declined', note)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
