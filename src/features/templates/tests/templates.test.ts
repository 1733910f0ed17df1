import { DEFAULT_CALENDAR } from '../../../shared/calendar/workingDays';
import { jobTemplates } from '../domain/jobs';
import { copyProjectTasks } from '../domain/projectCopy';
import { createTemplateTasks, findDefaultAssigneeId } from '../domain/template';

const assignees = [
  { userId: 'dana', name: 'Dana Reyes', role: 'pro', trade: null },
  { userId: 'marco', name: 'Marco Ortiz', role: 'team', trade: null },
  { userId: 'sam', name: 'Sam Lee', role: 'team', trade: 'plumber' },
  { userId: 'priya', name: 'Priya Shah', role: 'client', trade: null },
];
const project = {
  ...DEFAULT_CALENDAR,
  assignees,
  rooms: [{ id: 'kitchen', name: 'Kitchen' }],
  getLabelName: id => (id === 'kitchen' ? 'Kitchen' : undefined),
  getPerson: id => assignees.find(({ userId }) => userId === id),
};

describe.each(Object.entries(jobTemplates))('the %s template', (_name, tasks) => {
  test('has the client choose each product before it is ordered', () => {
    const orders = tasks.filter(task => /^Order the (?!.*lumber)/.test(task.title));
    expect(orders.length).toBeGreaterThan(1);
    for (const order of orders) {
      const selection = tasks.find(({ title }) => title === order.title.replace('Order', 'Choose'));
      expect(selection.dueOffset).toBeLessThan(order.dueOffset);
    }
  });

  test('finishes all trade work before the final inspection', () => {
    const workOffsets = tasks.filter(task => task.startOffset !== null).map(task => task.dueOffset);
    const inspection = tasks.find(task => task.title === 'Final inspection');
    expect(Math.max(...workOffsets)).toBeLessThan(inspection.dueOffset);
  });
});

describe('applying a template', () => {
  const task = { title: 'Rough plumbing', trade: 'Plumber', startOffset: 0, dueOffset: 2 };

  test('starts on a working day and skips days off', () => {
    const target = { ...project, daysOff: ['2027-03-09'] };
    expect(createTemplateTasks([task], target, '2027-03-06', new Map())).toMatchObject([
      { startDate: '2027-03-08', dueDate: '2027-03-11' },
    ]);
  });

  test("assigns a trade's tasks, but never a team-only one to a client", () => {
    const tasks = [task, { ...task, visibility: 'team' }];
    expect(
      createTemplateTasks(tasks, project, '2027-03-08', new Map([['Plumber', 'priya']])),
    ).toMatchObject([{ assigneeId: 'priya' }, { assigneeId: null }]);
  });

  test.each([
    ['Project manager', 'dana'],
    ['Client', 'priya'],
    ['Plumber', 'sam'],
    ['Marco Ortiz', 'marco'],
    ['Roofer', null],
  ])('%s defaults to %s', (trade, expectedId) => {
    expect(findDefaultAssigneeId(project, trade, 'dana')).toBe(expectedId);
  });
});

describe('copying a project', () => {
  function copyTasks(...rows) {
    const tasks = rows.map((fields, index) => ({
      number: index + 1,
      title: 'Step',
      type: 'task',
      startDate: null,
      dueDate: null,
      options: [],
      ...fields,
    }));
    const template = copyProjectTasks({ ...project, currency: 'USD' }, tasks, 'dana', 'USD');
    return createTemplateTasks(template, project, '2027-06-02', new Map());
  }

  test('keeps the spacing in working days', () => {
    expect(
      copyTasks({ startDate: '2027-03-05', dueDate: '2027-03-08' }, { dueDate: '2027-03-12' }, {}),
    ).toMatchObject([
      { startDate: '2027-06-02', dueDate: '2027-06-03' },
      { startDate: null, dueDate: '2027-06-09' },
      { startDate: null, dueDate: null },
    ]);
  });

  test('leaves out punch items and change orders', () => {
    expect(copyTasks({ type: 'punch' }, { type: 'change_order' })).toEqual([]);
  });

  test('keeps a selection assigned to all clients', () => {
    expect(copyTasks({ type: 'selection', isAssignedToClients: true })).toMatchObject([
      { assigneeId: null, isAssignedToClients: true },
    ]);
  });

  test.each([
    ['USD', 145_000],
    ['JPY', null],
  ])('a copy from USD to %s gives an option the price %s', (targetCurrency, priceCents) => {
    const task = {
      type: 'selection',
      startDate: null,
      dueDate: null,
      options: [{ name: 'Quartz', priceCents: 145_000 }],
    };
    expect(
      copyProjectTasks({ ...project, currency: 'USD' }, [task], 'dana', targetCurrency),
    ).toMatchObject([{ options: [{ priceCents }] }]);
  });

  test('takes options without their decision, progress or files', () => {
    const [copy] = copyTasks({
      type: 'selection',
      status: 'done',
      roomId: 'kitchen',
      mediaIds: ['site'],
      options: [{ id: 'old', name: 'Quartz', mediaId: 'photo' }],
      decisions: [{ optionId: 'old' }],
    });
    expect(copy).toMatchObject({ roomId: 'kitchen', options: [{ name: 'Quartz', mediaId: null }] });
    expect(JSON.stringify(copy)).not.toMatch(/old|site|done/);
  });
});
