import { v4 as generateUuid } from 'uuid';
import type { Schemas } from '../../../shared/api/types';
import type { TaskFields } from '../../../shared/sync/changes/taskChanges';
import { appendTags } from './tags';
import { listSavedOptions, type OptionValues, type TaskValues } from './taskForm';

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function getOptionContent({ name, detail, photo }: OptionValues) {
  return { name, detail: detail || null, mediaId: photo?.mediaId ?? null };
}

/** An edited option gets a new id, so that an approval queued against the old one is refused. */
function createOption(option: OptionValues, savedValues: TaskValues): Schemas['SelectionOption'] {
  const content = getOptionContent(option);
  const savedOption = savedValues.options.find(({ optionId }) => optionId === option.optionId);
  const isEdited = savedOption !== undefined && !isEqual(getOptionContent(savedOption), content);
  return { id: isEdited ? generateUuid() : option.optionId, ...content };
}

function createFields(values: TaskValues, savedValues: TaskValues): Required<TaskFields> {
  const { notes, tags, tagText, attachments, options, ...plainFields } = values;
  return {
    ...plainFields,
    notes: notes || null,
    tags: appendTags(tags, tagText),
    mediaIds: attachments.map(attachment => attachment.mediaId),
    options: listSavedOptions(values).map(option => createOption(option, savedValues)),
  };
}

/** Returns only the fields that differ from `savedValues`, so that the last write wins per field. */
export function getChangedFields(values: TaskValues, savedValues: TaskValues): TaskFields {
  const savedFields: Record<string, unknown> = createFields(savedValues, savedValues);
  return Object.fromEntries(
    Object.entries(createFields(values, savedValues)).filter(
      ([name, value]) => !isEqual(value, savedFields[name]),
    ),
  );
}

export function hasChangedFields(values: TaskValues, savedValues: TaskValues): boolean {
  return Object.keys(getChangedFields(values, savedValues)).length > 0;
}
