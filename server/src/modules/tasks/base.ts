import { isDeepStrictEqual } from 'node:util';
import type { TaskRow } from '../../database/tables/tasks.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import type { Role } from '../../policy.js';
import { mergeMediaIds } from '../attachments/parents.js';
import { assertAudienceNotWidened } from '../writes/audience.js';
import { mergeList } from '../writes/lists.js';
import {
  removeRepeatedTags,
  TAG_LIMIT_MESSAGE,
  type TaskBase,
  type TaskFields,
  type UpdateTaskInput,
} from './schemas.js';

/** Whether the author saw the completion or approval that `task` has now. */
function isCompletionSeen(task: TaskRow, base: TaskBase): boolean {
  const latestDecisionId = task.decisions.at(-1)?.id ?? null;
  const { completedBy = task.completedBy, decisionId = latestDecisionId } = base;
  return (
    base.status === 'done' && completedBy === task.completedBy && decisionId === latestDecisionId
  );
}

/** Returns the status to apply, or undefined when a change that the author never saw voids it. */
function resolveStatus(task: TaskRow, { status, options, base }: UpdateTaskInput) {
  if (!base?.status) return status;
  if (task.status === 'done') return isCompletionSeen(task, base) ? status : undefined;
  const isApprovalRequired = task.type === 'change_order' || (options ?? task.options).length > 0;
  return status === 'done' && isApprovalRequired ? undefined : status;
}

function mergeTags(task: TaskRow, { tags, base }: UpdateTaskInput) {
  if (!tags || !base?.tags) return tags;
  const mergedTags = removeRepeatedTags(
    mergeList({ base: base.tags, edited: tags, current: task.tags }),
  );
  if (mergedTags.length > limits.tagCount) {
    throw createValidationError(
      'tags',
      `tags and the tags added since base.tags are ${mergedTags.length} in total`,
      TAG_LIMIT_MESSAGE,
    );
  }
  return mergedTags;
}

/** An edited option gets a new id, so equal ids mean equal options. */
export function assertOptionsUnchanged(task: TaskRow, baseOptions: TaskBase['options']): void {
  const listIds = (options: { id: string }[]) => options.map(option => option.id);
  if (baseOptions && !isDeepStrictEqual(listIds(baseOptions), listIds(task.options))) {
    throw createConflictError(
      'options_changed',
      `base.options differs from the options of task "${task.id}"`,
      'Someone else changed the options. Check them and try again.',
    );
  }
}

/** Returns the fields that `input` sets on `task`, given the values that its author saw. */
export function rebaseTaskInput(task: TaskRow, input: UpdateTaskInput, role: Role): TaskFields {
  const { base, performedAt: _performedAt, currency: _currency, ...fields } = input;
  assertAudienceNotWidened(task, input);
  if (input.options) assertOptionsUnchanged(task, base?.options);
  return {
    ...fields,
    status: resolveStatus(task, input),
    tags: mergeTags(task, input),
    mediaIds: mergeMediaIds(task, input, role),
  };
}
