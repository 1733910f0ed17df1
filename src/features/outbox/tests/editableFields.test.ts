import { createEditedFields, getFieldError, listEditableFields } from '../domain/editableFields';

test('only the text fields that a change sets are editable', () => {
  const fields = listEditableFields({ type: 'task.update', body: { notes: 'Brass', tags: [] } });
  expect(fields.map(({ name, value }) => [name, value])).toEqual([['notes', 'Brass']]);
});

test('a comment over the limit names the limit', () => {
  const [field] = listEditableFields({ type: 'comment.update', body: { text: 'x'.repeat(2001) } });
  expect(getFieldError(field)).toBe('Use 2,000 characters or fewer.');
});

test('removing a name from the text removes its mention', () => {
  const change = { type: 'comment.create', body: { mentionedUserIds: ['dana', 'priya'] } };
  const members = [
    { userId: 'dana', name: 'Dana Reyes' },
    { userId: 'priya', name: 'Priya Shah' },
  ];
  expect(
    createEditedFields(change, [{ name: 'text', value: '@Dana Reyes look ' }], members),
  ).toEqual({
    text: '@Dana Reyes look',
    mentionedUserIds: ['dana'],
  });
});
