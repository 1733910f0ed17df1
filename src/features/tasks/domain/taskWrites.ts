import { v4 as generateUuid } from 'uuid';
import type { Schemas, Task } from '../../../shared/api/types';
import { createStatusBase } from '../../../shared/sync/changes/base';
import type { TaskFields } from '../../../shared/sync/changes/taskChanges';
import { diffFields, hasDifferences, pickChangedFields } from '../../../shared/sync/diffFields';
import { isDecisionType } from './assignment';
import { appendTags } from './tags';
import { listSavedOptions, type OptionValues, type PriceValue, type TaskValues } from './taskForm';

function toPriceCents(price: PriceValue | undefined): number | null {
  return typeof price === 'number' ? price : null;
}

function getOptionContent({ name, detail, photo, price }: OptionValues) {
  return {
    name,
    detail: detail || null,
    mediaId: photo?.mediaId ?? null,
    priceCents: toPriceCents(price),
  };
}

/** An edited option gets a new id, so that an approval queued against the old one is refused. */
function createOption(option: OptionValues, savedValues: TaskValues): Schemas['SelectionOption'] {
  const content = getOptionContent(option);
  const savedOption = savedValues.options.find(({ optionId }) => optionId === option.optionId);
  const isEdited =
    savedOption !== undefined && hasDifferences(content, getOptionContent(savedOption));
  return { id: isEdited ? generateUuid() : option.optionId, ...content };
}

function createFields(values: TaskValues, savedValues: TaskValues) {
  const {
    notes,
    tags,
    tagText,
    attachments,
    options,
    price,
    addedDays,
    sourcePostId,
    ...plainFields
  } = values;
  return {
    ...plainFields,
    isAssignedToClients: values.isAssignedToClients && isDecisionType(values.type),
    priceCents: toPriceCents(price),
    addedDayCount: Number(addedDays),
    notes: notes || null,
    tags: appendTags(tags, tagText),
    mediaIds: attachments.map(attachment => attachment.mediaId),
    options: listSavedOptions(values).map(option => createOption(option, savedValues)),
  };
}

/** Returns only the fields that differ from `savedValues`, so that the last write wins per field. */
export function getChangedFields(values: TaskValues, savedValues: TaskValues): TaskFields {
  const changes = diffFields(
    createFields(values, savedValues),
    createFields(savedValues, savedValues),
  );
  // One date of this edit and the other of a concurrent edit could be in the wrong order.
  const isRangeChanged = 'startDate' in changes || 'dueDate' in changes;
  const { startDate, dueDate } = values;
  return isRangeChanged && startDate && dueDate ? { ...changes, startDate, dueDate } : changes;
}

/** Returns what the author of `changes` saw: `savedValues`, and the completion of `task`. */
export function createTaskBase(
  task: Task,
  savedValues: TaskValues,
  changes: TaskFields,
): Schemas['TaskBase'] {
  const { title, notes, status, tags, roomId, mediaIds, options, visibility } = createFields(
    savedValues,
    savedValues,
  );
  return {
    ...(changes.status && createStatusBase(task)),
    ...pickChangedFields({ title, notes, status, tags, roomId, mediaIds, options }, changes),
    visibility,
  };
}

/** Names the currency of a write that has a price, so that it is never read in a later one. */
export function addCurrency(fields: TaskFields, currency: string): TaskFields {
  const hasPrice = [fields, ...(fields.options ?? [])].some(
    ({ priceCents }) => typeof priceCents === 'number',
  );
  return hasPrice ? { ...fields, currency } : fields;
}
