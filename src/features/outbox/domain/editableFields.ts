import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';
import type { Change } from '../../../shared/sync/changes';

interface TextFieldDefinition {
  name: 'text' | 'title' | 'notes' | 'fileName';
  label: string;
  maxLength: number;
  isMultiline?: boolean;
  isRequired?: boolean;
}

const postFields: TextFieldDefinition[] = [
  { name: 'text', label: 'Post text', maxLength: limits.postTextLength, isMultiline: true },
];
const commentFields: TextFieldDefinition[] = [
  { name: 'text', label: 'Comment', maxLength: limits.commentTextLength, isMultiline: true },
];
const taskFields: TextFieldDefinition[] = [
  { name: 'title', label: 'Title', maxLength: limits.taskTitleLength, isRequired: true },
  { name: 'notes', label: 'Notes', maxLength: limits.taskNotesLength, isMultiline: true },
];

const fieldsByType: Partial<Record<Change['type'], TextFieldDefinition[]>> = {
  'post.create': postFields,
  'post.update': postFields,
  'comment.create': commentFields,
  'comment.update': commentFields,
  'task.create': taskFields,
  'task.update': taskFields,
  'media.update': [
    { name: 'fileName', label: 'Name', maxLength: limits.fileNameLength, isRequired: true },
  ],
};

type EditableField = TextFieldDefinition & { value: string };

/** Lists the text fields that the change sets, with their values. */
export function listEditableFields({ type, body }: Change): EditableField[] {
  return (fieldsByType[type] ?? []).flatMap(field => {
    const value = (body as Record<string, unknown>)[field.name];
    return typeof value === 'string' ? [{ ...field, value }] : [];
  });
}

export function getFieldError({ value, maxLength, isRequired }: EditableField): string | undefined {
  const schema = createTextSchema(maxLength).min(isRequired ? 1 : 0, "This can't be empty.");
  return schema.safeParse(value).error?.issues[0]?.message;
}

/** Returns the fields to resend. A person whose name left the text is no longer mentioned. */
export function createEditedFields(
  { body }: Change,
  fields: EditableField[],
  members: { userId: string; name: string }[],
): object {
  const values = Object.fromEntries(fields.map(({ name, value }) => [name, value.trim()]));
  if (!body || !('mentionedUserIds' in body)) return values;
  const mentionedUserIds = members
    .filter(({ userId }) => body.mentionedUserIds?.includes(userId))
    .filter(({ name }) => values.text?.includes(`@${name}`))
    .map(({ userId }) => userId);
  return { ...values, mentionedUserIds };
}
