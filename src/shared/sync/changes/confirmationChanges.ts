import { unwrapReply } from '../../api/client';
import type { Schemas } from '../../api/types';
import { addPerformedAt, createRowRequest, type ChangeHandler } from './handler';
import { haveSameDates } from './taskRows';

export interface ConfirmationChangeBodies {
  /** `base` holds the dates that the assignee answers. */
  'task.confirm': Pick<Schemas['CreateConfirmation'], 'answer' | 'note'> & {
    base: Schemas['TaskDates'];
  };
}

export const confirmationChangeHandlers: {
  'task.confirm': ChangeHandler<'tasks', ConfirmationChangeBodies['task.confirm']>;
} = {
  'task.confirm': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: [],
    getTitle: ({ answer }) => (answer === 'confirmed' ? 'Confirmed dates' : 'Can’t make it'),
    listTypedTexts: ({ note }) => [note],
    send: (body, context) =>
      unwrapReply(
        context.api.POST('/tasks/{id}/confirmations', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply(row, { answer, note, base }, { userId, createdAt }) {
      if (row?.assigneeId !== userId || !haveSameDates(row, base)) return row;
      const confirmation = {
        answer,
        note: note || null,
        answeredBy: userId,
        answeredAt: createdAt,
      };
      return { ...row, confirmation, movedFrom: null };
    },
  },
};
