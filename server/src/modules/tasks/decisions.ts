import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { MediaRow } from '../../database/tables/media.js';
import type { Answer, Decision, Reopening, TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { getReadableMediaIds } from '../attachments/parents.js';
import { getUser } from '../auth/users.js';
import { listLabels } from '../labels/rows.js';
import { updateMediaRow } from '../media/rows.js';
import type { Member } from '../members/access.js';
import { listAssigneeIds } from '../members/assignees.js';
import { listMembers } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';
import { findRow } from '../sync/rows.js';
import { assertAudienceNotWidened } from '../writes/audience.js';
import { resolvePerformedAt } from '../writes/performedAt.js';
import { assertOptionsUnchanged } from './base.js';
import { updateTaskRow } from './rows.js';
import type { DecisionInput, TaskBase } from './schemas.js';

/** The fields of a task that a decision answers. They lock until the task is reopened. */
const OFFER_FIELDS = [
  'title',
  'notes',
  'roomId',
  'mediaIds',
  'priceCents',
  'addedDayCount',
] as const;

type Offer = Pick<TaskRow, (typeof OFFER_FIELDS)[number]>;

/** Returns the first field that `offer` defines with another value than `task`. */
export function findChangedOfferField(task: Offer, offer: Partial<Offer>) {
  const normalize = (value: unknown) => (Array.isArray(value) ? value.toSorted() : value);
  return OFFER_FIELDS.find(
    field =>
      offer[field] !== undefined &&
      !isDeepStrictEqual(normalize(offer[field]), normalize(task[field])),
  );
}

function assertOfferUnchanged(offer: Offer, files: MediaRow[], base: TaskBase): void {
  const { versionNumbers = {} } = base;
  const hasNewVersion = files.some(
    ({ id, versionNumber }) => (versionNumbers[id] ?? versionNumber) !== versionNumber,
  );
  const field = hasNewVersion ? 'versionNumbers' : findChangedOfferField(offer, base);
  if (field) {
    throw createConflictError(
      'selection_changed',
      `base.${field} differs from the task's current value`,
      'This changed after you saw it. Check it and answer again.',
    );
  }
}

function assertNewDecisionId(task: TaskRow, decisionId: string): void {
  if (task.decisions.some(({ id }) => id === decisionId)) {
    throw createConflictError(
      'duplicate_id',
      `id "${decisionId}" is already a decision of task "${task.id}"`,
      'This was already saved.',
    );
  }
}

/** Loads the files of `mediaIds` that are neither deleted nor moved. */
function loadAvailableFiles(write: Write, { projectId }: TaskRow, mediaIds: string[]): MediaRow[] {
  return mediaIds
    .flatMap(mediaId => findRow(write, 'media', mediaId) ?? [])
    .filter(file => file.isListed && file.projectId === projectId);
}

function listOverseerIds(write: Write, task: TaskRow): string[] {
  const pros = listMembers(write, task.projectId).filter(({ role }) => role === 'pro');
  return [...pros.map(pro => pro.userId), task.createdBy];
}

/**
 * Completes `row` with a permanent record of `answer` and of the offer as `member` can read it, and
 * locks their files. Throws 409 when the offer differs from `input.base`. The caller authorizes.
 */
export function recordDecision(
  write: Write,
  member: Member,
  row: TaskRow,
  answer: Answer,
  input: DecisionInput,
): TaskRow {
  const { id = randomUUID(), base = {} } = input;
  const offer = { ...row, mediaIds: getReadableMediaIds(row, member.role) };
  const files = loadAvailableFiles(write, row, offer.mediaIds);
  const [photo] = loadAvailableFiles(write, row, answer.mediaId ? [answer.mediaId] : []);
  assertAudienceNotWidened(row, input);
  assertOptionsUnchanged(row, base.options);
  assertOfferUnchanged(offer, files, base);
  assertNewDecisionId(row, id);

  const rooms = listLabels(write, row.projectId, 'room');
  const decision: Decision = {
    ...answer,
    id,
    mediaId: photo?.id ?? null,
    title: row.title,
    notes: row.notes,
    roomId: row.roomId,
    roomName: rooms.find(room => room.id === row.roomId)?.name ?? null,
    mediaIds: files.map(file => file.id),
    documents: files
      .filter(file => file.kind === 'document')
      .map(({ id: mediaId, versionNumber, fileName, mime, sizeBytes }) => {
        return { mediaId, versionNumber, fileName, mime, sizeBytes };
      }),
    decidedBy: member.userId,
    decidedByName: getUser(write, member.userId).name,
    decidedAt: resolvePerformedAt(write, input.performedAt),
    receivedAt: write.now,
  };
  for (const file of photo ? [...files, photo] : files)
    updateMediaRow(write, file, { isLocked: true });
  const task = updateTaskRow(
    write,
    row,
    {
      decisions: [...row.decisions, decision],
      status: 'done',
      completedAt: decision.decidedAt,
      completedBy: member.userId,
    },
    { performedAt: decision.decidedAt },
  );
  // The other clients learn that the question is settled, and a client what a Pro recorded for them.
  const areAssigneesNotified = task.isAssignedToClients || answer.isInPerson;
  const assigneeIds = areAssigneesNotified ? listAssigneeIds(write, task) : [];
  notifyUsers(write, [...listOverseerIds(write, task), ...assigneeIds], {
    kind: 'decision',
    refType: 'task',
    item: task,
  });
  return task;
}

/** Records that `member` reopened the latest decision of `row`, and tells those who relied on it. */
export function recordReopening(
  write: Write,
  member: Member,
  row: TaskRow,
  reopenedAt: string,
): TaskRow {
  const decision = row.decisions.at(-1)!;
  const reopening: Reopening = {
    decisionId: decision.id,
    reopenedBy: member.userId,
    reopenedByName: getUser(write, member.userId).name,
    reopenedAt,
  };
  const assigneeIds = listAssigneeIds(write, row);
  notifyUsers(write, [decision.decidedBy, ...assigneeIds, ...listOverseerIds(write, row)], {
    kind: 'reopened',
    refType: 'task',
    item: row,
  });
  return updateTaskRow(write, row, { reopenings: [...row.reopenings, reopening] });
}
