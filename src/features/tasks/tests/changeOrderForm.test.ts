import { createTaskSchema } from '../domain/taskForm';
import { createTaskValues, EMPTY_TASK_VALUES, removeStaleReferences } from '../domain/taskValues';
import { getChangedFields } from '../domain/taskWrites';
import { createProject, createSelection } from './fixtures';

const values = { ...EMPTY_TASK_VALUES, type: 'change_order', title: 'Pot filler', price: 145_000 };

test.each([
  [{ price: null }, 'price'],
  [{ price: '1.450' }, 'price'],
  [{ addedDays: '1.5' }, 'addedDays'],
  [{ addedDays: '366' }, 'addedDays'],
])('a change order with %j is refused at %s', (fields, field) => {
  const { error } = createTaskSchema(EMPTY_TASK_VALUES).safeParse({ ...values, ...fields });
  expect(error.issues.map(issue => issue.path)).toEqual([[field]]);
});

test('a new change order is sent with its price and days, to all clients', () => {
  const validValues = removeStaleReferences({ ...values, addedDays: '2' }, createProject());
  expect(getChangedFields(validValues, EMPTY_TASK_VALUES)).toEqual({
    type: 'change_order',
    title: 'Pot filler',
    priceCents: 145_000,
    addedDayCount: 2,
    isAssignedToClients: true,
  });
});

test("a change of an option's price gives it a new id", () => {
  const savedValues = createTaskValues(createSelection());
  const options = savedValues.options.with(0, { ...savedValues.options[0], price: 40_000 });
  const [option] = getChangedFields({ ...savedValues, options }, savedValues).options;
  expect(option.priceCents).toBe(40_000);
  expect(option.id).not.toBe('quartz');
});

test.each([
  ['client', 'client'],
  ['team', null],
])("a client's draft for %s keeps assigneeId %s", (assigneeId, expectedId) => {
  const draft = { ...EMPTY_TASK_VALUES, assigneeId };
  expect(removeStaleReferences(draft, createProject('client')).assigneeId).toBe(expectedId);
});
