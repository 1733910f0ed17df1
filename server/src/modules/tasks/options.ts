import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../context.js';
import type { SelectionOption, TaskRow } from '../../database/tables/tasks.js';
import { createValidationError } from '../../http/errors.js';
import type { Role } from '../../policy.js';
import { isMediaHidden } from '../attachments/parents.js';
import { findRow } from '../sync/rows.js';
import type { OptionInput } from './schemas.js';

/** Builds a task's options. An edited option gets a new id, which voids approvals queued for it. */
export function resolveOptions(
  inputs: OptionInput[],
  previousOptions: SelectionOption[],
): SelectionOption[] {
  const options: SelectionOption[] = [];
  for (const input of inputs) {
    const previous = previousOptions.find(option => option.id === input.id);
    const { priceCents = previous?.priceCents ?? null } = input;
    const content = {
      name: input.name,
      detail: input.detail || null,
      mediaId: input.mediaId ?? null,
      priceCents,
    };
    const isEdited = previous && !isDeepStrictEqual(previous, { id: previous.id, ...content });
    const isRepeatedId = options.some(option => option.id === input.id);
    options.push({
      id: !input.id || isEdited || isRepeatedId ? randomUUID() : input.id,
      ...content,
    });
  }
  return options;
}

/** Throws 400 when the file of an option is not a photo. */
export function assertOptionFilesArePhotos(context: Context, { options }: TaskRow): void {
  for (const { mediaId } of options) {
    if (mediaId && findRow(context, 'media', mediaId)?.kind === 'document') {
      throw createValidationError(
        'options',
        `options contains mediaId "${mediaId}", whose kind is "document"`,
        'An option can only have a photo.',
      );
    }
  }
}

/** Returns the edited options with the photos that were hidden from the editor, which remain. */
export function mergeHiddenPhotos(task: TaskRow, inputs: OptionInput[], role: Role): OptionInput[] {
  return inputs.map(input => {
    const mediaId = task.options.find(option => option.id === input.id)?.mediaId;
    const isHidden = mediaId && isMediaHidden(task, mediaId, role);
    return isHidden && !input.mediaId ? { ...input, mediaId } : input;
  });
}
