import { useQuery } from '@tanstack/react-query';
import { unwrapReply } from '../../../shared/api/client';
import { useCurrentUser, useSync } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { useIsOffline } from '../../../shared/sync/hooks';
import { queryKeys } from '../../../shared/sync/keys';
import type { ProjectView } from '../../projects';
import { formatLastReminder, formatNextReminder } from '../domain/reminderText';

/** Asks the server for the task's next reminder. The phone never computes one. */
export function useNextReminder(project: ProjectView, task: TaskRow) {
  const { api } = useSync();
  const { id: userId } = useCurrentUser();
  const isOffline = useIsOffline();
  const { id, dueDate, dueTime, assigneeId, visibility, reminderSentAt, pending } = task;
  const { data, isError } = useQuery({
    // A change of any input makes the previous answer invalid.
    queryKey: [
      ...queryKeys.projectResource(project.id, 'nextReminder'),
      { id, dueDate, dueTime, assigneeId, visibility, reminderSentAt, timeZone: project.timeZone },
    ],
    queryFn: () => unwrapReply(api.GET('/tasks/{id}/next-reminder', { params: { path: { id } } })),
    enabled: !pending && !isOffline,
  });
  const reminder = pending ? undefined : data?.reminder;
  const isRecipient = reminder?.userId === userId;

  function formatReminderState(now: Date): string {
    if (pending) return 'The reminder is set once this change is sent';
    if (reminder) {
      const recipientName = isRecipient ? 'you' : project.getPerson(reminder.userId).name;
      return formatNextReminder(reminder, recipientName, now);
    }
    if (!data && !isOffline && !isError) return 'Checking the next reminder…';
    if (reminderSentAt) return formatLastReminder(reminderSentAt, now);
    return data ? 'No reminder is planned' : 'Reminders go out automatically';
  }

  return { text: formatReminderState(new Date()), isRecipient };
}
