import fc from 'fast-check';
import { addCalendarDays, getWeekStart } from '../calendarDates';
import {
  addWorkingDays,
  countWorkingDays,
  DEFAULT_CALENDAR,
  isWorkingDay,
  moveDates,
  roundToWorkingDay,
} from '../workingDays';

const SETTINGS = { seed: 20270111, numRuns: 500 };

/** Spans both clock changes of 2027, a year's end and a leap day. */
const dates = fc.integer({ min: 0, max: 400 }).map(offset => addCalendarDays('2027-02-15', offset));
const calendars = fc.record({
  workingDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  daysOff: fc.array(dates, { maxLength: 60, size: 'max' }),
});
const dayCounts = fc.integer({ min: -40, max: 40 });
const tasks = fc
  .tuple(dates, fc.integer({ min: 0, max: 20 }))
  .map(([startDate, length]) => ({ startDate, dueDate: addCalendarDays(startDate, length) }));

function roundDates(calendar, { startDate, dueDate }) {
  return {
    startDate: roundToWorkingDay(calendar, startDate, 1),
    dueDate: roundToWorkingDay(calendar, dueDate, 1),
  };
}

function getLength(calendar, { startDate, dueDate }) {
  return countWorkingDays(calendar, startDate, dueDate);
}

function checkMoves(predicate) {
  fc.assert(fc.property(calendars, tasks, dayCounts, predicate), SETTINGS);
}

describe('for any calendar, a move', () => {
  test('preserves the length in working days', () => {
    checkMoves((calendar, task, dayCount) => {
      fc.pre(getLength(calendar, task) > 0);
      expect(getLength(calendar, moveDates(calendar, task, dayCount))).toBe(
        getLength(calendar, task),
      );
    });
  });

  test('never puts the start after the due date', () => {
    checkMoves((calendar, task, dayCount) => {
      const { startDate, dueDate } = moveDates(calendar, task, dayCount);
      expect(startDate <= dueDate).toBe(true);
    });
  });

  test('never ends on a day off', () => {
    checkMoves((calendar, task, dayCount) => {
      fc.pre(dayCount !== 0);
      const movedDates = Object.values(moveDates(calendar, task, dayCount));
      expect(movedDates.filter(date => calendar.daysOff.includes(date))).toEqual([]);
    });
  });

  test('is undone by the opposite move', () => {
    checkMoves((calendar, anyTask, dayCount) => {
      const task = roundDates(calendar, anyTask);
      expect(moveDates(calendar, moveDates(calendar, task, dayCount), -dayCount)).toEqual(task);
    });
  });

  test('equals two moves with the same sum', () => {
    checkMoves((calendar, anyTask, dayCount) => {
      const task = roundDates(calendar, anyTask);
      expect(moveDates(calendar, moveDates(calendar, task, dayCount), 3)).toEqual(
        moveDates(calendar, task, dayCount + 3),
      );
    });
  });

  test('by whole weeks preserves both weekdays when there are no days off', () => {
    checkMoves(({ workingDays }, task, weekCount) => {
      expect(moveDates({ workingDays, daysOff: [] }, task, weekCount * workingDays.length)).toEqual(
        {
          startDate: addCalendarDays(task.startDate, weekCount * 7),
          dueDate: addCalendarDays(task.dueDate, weekCount * 7),
        },
      );
    });
  });
});

test('addWorkingDays ends on a working day after as many as it was given', () => {
  fc.assert(
    fc.property(calendars, dates, fc.integer({ min: 1, max: 40 }), (calendar, date, dayCount) => {
      const endDate = addWorkingDays(calendar, date, dayCount);
      expect(isWorkingDay(calendar, endDate)).toBe(true);
      expect(countWorkingDays(calendar, addCalendarDays(date, 1), endDate)).toBe(dayCount);
    }),
    SETTINGS,
  );
});

test.each([
  [
    'across a weekend and a clock change',
    ['2027-03-11', '2027-03-12'],
    1,
    ['2027-03-12', '2027-03-15'],
  ],
  ['across a day off', ['2027-05-27', '2027-05-28'], 1, ['2027-05-28', '2027-06-01']],
  ['a Saturday forward', [null, '2027-03-13'], 1, [null, '2027-03-15']],
  ['a Saturday back', [null, '2027-03-13'], -1, [null, '2027-03-12']],
  ['a start without a due date', ['2027-03-12', null], 2, ['2027-03-16', null]],
  ['an undated task nowhere', [null, null], 5, [null, null]],
])('moves %s', (_name, [startDate, dueDate], dayCount, expected) => {
  const calendar = { ...DEFAULT_CALENDAR, daysOff: ['2027-05-31'] };
  expect(Object.values(moveDates(calendar, { startDate, dueDate }, dayCount))).toEqual(expected);
});

test('a week begins on Monday', () => {
  expect(['2027-03-08', '2027-03-14', '2027-03-15'].map(getWeekStart)).toEqual([
    '2027-03-08',
    '2027-03-08',
    '2027-03-15',
  ]);
});
