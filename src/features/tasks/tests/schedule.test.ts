import { DEFAULT_CALENDAR } from '../../../shared/calendar/workingDays';
import { getPhoneTimeZone } from '../../projects';
import { getCurrentWeekStart } from '../domain/currentWeek';
import { createRosterItems, listAssignments } from '../domain/roster';
import { createAgendaItems, createWeekLayout, formatAgendaDetail } from '../domain/schedule';
import { createProject, createTask } from './fixtures';

const MONDAY = '2027-03-08';
const TODAY = '2027-03-10';

/** `startDay` and `dueDay` are days of March 2027. */
function createDatedTask(id, startDay, dueDay, fields = {}) {
  const getDate = day => day && `2027-03-${String(day).padStart(2, '0')}`;
  return createTask({ id, startDate: getDate(startDay), dueDate: getDate(dueDay), ...fields });
}

describe('the agenda', () => {
  test('lists unfinished tasks under the week in which they begin', () => {
    const tasks = [
      createDatedTask('undated', null, null),
      createDatedTask('distant', 24, 25),
      createDatedTask('next', null, 15),
      createDatedTask('friday', 12, 16),
      createDatedTask('running', 3, 11),
      createDatedTask('late', 8, 9),
      createDatedTask('finished', 10, 11, { status: 'done' }),
    ];
    const items = createAgendaItems({ project: createProject(), today: TODAY, tasks });
    expect(items.map(item => item.label ?? item.task.id).join(', ')).toBe(
      'Overdue, late, This week, running, friday, Next week, next, Week of Mar 22, distant, No dates, undated',
    );
  });

  test.each([
    [createDatedTask('a', 12, 16, { roomId: 'kitchen' }), '3 days · Kitchen'],
    [createDatedTask('b', null, 12, { dueTime: '10:00' }), '10:00 AM'],
    [createDatedTask('c', 3, 11), 'Due tomorrow'],
  ])('describes task %# by its length, time or due date', (task, expectedDetail) => {
    expect(
      formatAgendaDetail(createProject('pro', { timeZone: getPhoneTimeZone() }), task, TODAY),
    ).toBe(expectedDetail);
  });
});

describe('the week chart', () => {
  const layOut = (...tasks) => createWeekLayout(DEFAULT_CALENDAR, tasks, MONDAY);

  test('shares a lane between tasks that do not overlap', () => {
    const { lanes } = layOut(
      createDatedTask('a', 8, 9),
      createDatedTask('b', 9, 10),
      createDatedTask('c', 10, 12),
    );
    expect(lanes.map(bars => bars.map(bar => bar.task.id))).toEqual([['a', 'c'], ['b']]);
  });

  test('clips a task that spans the week to its working days', () => {
    expect(layOut(createDatedTask('a', 3, 17)).lanes).toMatchObject([
      [{ firstIndex: 0, lastIndex: 4, isContinued: true, isContinuing: true }],
    ]);
  });

  test.each([
    ['2027-03-12', [], MONDAY],
    ['2027-03-13', [], '2027-03-15'],
    ['2027-03-13', [createDatedTask('a', null, 14)], MONDAY],
  ])('on %s opens on the week that still has work (case %#)', (today, tasks, expectedStart) => {
    expect(getCurrentWeekStart(DEFAULT_CALENDAR, tasks, today)).toBe(expectedStart);
  });

  test('adds a column for a Saturday on which a task is due', () => {
    const { dates, lanes } = layOut(createDatedTask('a', null, 13));
    expect(dates[lanes[0][0].firstIndex]).toBe('2027-03-13');
  });
});

describe('Everyone', () => {
  function createSource(id, tasks, role = 'pro') {
    return { project: createProject(role, { id }), today: TODAY, tasks };
  }

  function listRows(...sources) {
    return createRosterItems(listAssignments(sources), TODAY)
      .filter(item => item.kind === 'assignment')
      .map(({ date, project, jobCount }) => `${date.slice(8)} ${project.id} ${jobCount}`);
  }

  const assigned = { assigneeId: 'team' };

  test('lists the working days of a task from today on', () => {
    expect(listRows(createSource('oak', [createDatedTask('a', 8, 16, assigned)]))).toEqual([
      '10 oak 1',
      '11 oak 1',
      '12 oak 1',
      '15 oak 1',
      '16 oak 1',
    ]);
  });

  test('marks the day on which a person is on two jobs', () => {
    const oak = createSource('oak', [createDatedTask('a', 10, 11, assigned)]);
    const birch = createSource('birch', [createDatedTask('b', null, 11, assigned)]);
    expect(listRows(oak, birch)).toEqual(['10 oak 1', '11 oak 2', '11 birch 2']);
  });

  test('counts two tasks in one project as one job', () => {
    const tasks = [
      createDatedTask('a', null, 11, assigned),
      createDatedTask('b', null, 11, assigned),
    ];
    expect(listRows(createSource('oak', tasks))).toEqual(['11 oak 1']);
  });

  test("omits done tasks and a client's tasks", () => {
    const tasks = [
      createDatedTask('a', null, 11, { ...assigned, status: 'done' }),
      createDatedTask('b', null, 11, { assigneeId: 'client' }),
    ];
    expect(listRows(createSource('oak', tasks))).toEqual([]);
  });

  test('omits a project in which the user is a client', () => {
    expect(
      listRows(createSource('oak', [createDatedTask('a', null, 11, assigned)], 'client')),
    ).toEqual([]);
  });
});
