import { createTaskSchema } from '../domain/taskForm';
import {
  createNextValues,
  createTaskValues,
  EMPTY_TASK_VALUES,
  hasContent,
  removeStaleReferences,
} from '../domain/taskValues';
import { getChangedFields } from '../domain/taskWrites';
import { createProject, createSelection, createTask } from './fixtures';

const BLANK_OPTION = { optionId: 'new', name: '', detail: '', photo: null };
const selectionValues = createTaskValues(createSelection());

describe('validation', () => {
  test.each([
    [{ title: ' ' }, 'title', 'Give the task a title.'],
    [{ title: 'x'.repeat(121) }, 'title', 'Use 120 characters or fewer.'],
    [{ notes: 'x'.repeat(10_001) }, 'notes', 'Use 10,000 characters or fewer.'],
    [{ tagText: 'x'.repeat(41) }, 'tagText', 'A tag can have up to 40 characters.'],
    [
      { tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`), tagText: 'one more' },
      'tagText',
      'A task can have up to 20 tags.',
    ],
    [
      { options: [BLANK_OPTION, { ...BLANK_OPTION, detail: '+$5' }] },
      'options.1.name',
      'Give this option a name.',
    ],
    [{ status: 'done' }, 'status', 'Approve an option to complete this selection.'],
  ])('case %# is refused beside its field', (fields, path, message) => {
    const { error } = createTaskSchema(selectionValues).safeParse({
      ...selectionValues,
      ...fields,
    });
    expect(error.issues.map(issue => [issue.path.join('.'), issue.message])).toEqual([
      [path, message],
    ]);
  });

  test('an approved selection can be saved', () => {
    const approvedValues = { ...selectionValues, status: 'done' };
    expect(createTaskSchema(approvedValues).safeParse(approvedValues).success).toBe(true);
  });

  test('an invalid option does not block a task that is no longer a selection', () => {
    const options = [{ ...BLANK_OPTION, name: 'x'.repeat(81) }];
    const values = { ...selectionValues, type: 'task', options };
    expect(createTaskSchema(selectionValues).safeParse(values).success).toBe(true);
  });
});

describe('changed fields', () => {
  const savedValues = createTaskValues(createTask({ notes: 'Brass', tags: ['plumbing'] }));

  test('omit everything that is unchanged', () => {
    expect(getChangedFields({ ...savedValues, dueDate: '2027-03-12' }, savedValues)).toEqual({
      dueDate: '2027-03-12',
    });
  });

  test('clear emptied notes with null', () => {
    expect(getChangedFields({ ...savedValues, notes: '' }, savedValues)).toEqual({ notes: null });
  });

  test('include a tag that is typed and not yet added', () => {
    expect(getChangedFields({ ...savedValues, tagText: 'permit' }, savedValues)).toEqual({
      tags: ['plumbing', 'permit'],
    });
  });

  test('give only the edited option a new id', () => {
    const [quartz, soapstone] = selectionValues.options;
    const values = { ...selectionValues, options: [{ ...quartz, detail: '+$900' }, soapstone] };
    expect(getChangedFields(values, selectionValues).options.map(option => option.id)).toEqual([
      expect.stringMatching(/^[\da-f-]{36}$/),
      'soapstone',
    ]);
  });

  test('ignore a blank option', () => {
    const values = { ...selectionValues, options: [...selectionValues.options, BLANK_OPTION] };
    expect(getChangedFields(values, selectionValues)).toEqual({});
  });

  test('remove the options when the type is no longer selection', () => {
    expect(getChangedFields({ ...selectionValues, type: 'task' }, selectionValues)).toEqual({
      type: 'task',
      options: [],
    });
  });
});

test('the next punch item keeps only the room, assignee and audience', () => {
  const retainedFields = {
    type: 'punch',
    dueDate: '2027-03-12',
    roomId: 'kitchen',
    assigneeId: 'team',
    visibility: 'team',
  };
  const values = createTaskValues(
    createTask({ ...retainedFields, notes: 'Chip', mediaIds: ['photo'] }),
  );
  expect(createNextValues(values)).toEqual({ ...EMPTY_TASK_VALUES, ...retainedFields });
});

test('a form with only a room and an assignee is not kept as a draft', () => {
  expect(hasContent({ ...EMPTY_TASK_VALUES, roomId: 'kitchen', assigneeId: 'team' })).toBe(false);
});

test('a draft loses a deleted room and an assignee who has left', () => {
  const draft = { ...EMPTY_TASK_VALUES, roomId: 'attic', assigneeId: 'former' };
  expect(removeStaleReferences(draft, createProject())).toEqual(EMPTY_TASK_VALUES);
});

test('the draft of a user who has become a client is open and visible to everyone', () => {
  const draft = { ...EMPTY_TASK_VALUES, visibility: 'team', status: 'done' };
  expect(removeStaleReferences(draft, createProject('client'))).toEqual(EMPTY_TASK_VALUES);
});
