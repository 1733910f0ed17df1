import { addCalendarDays } from '../../../shared/calendar/calendarDates';
import { getPhoneTimeZone } from '../../projects';
import { formatDueLabel, formatDueSentence } from '../domain/dueDates';

const TODAY = '2027-03-12';

test.each([
  ['2027-03-10', null, 'Wed, Mar 10'],
  ['2027-03-11', null, 'Yesterday'],
  ['2027-03-12', '23:30', 'Today, 11:30 PM'],
  ['2027-03-13', null, 'Tomorrow'],
  ['2027-03-14', '02:30', 'Sun, 2:30 AM'],
  ['2027-03-18', null, 'Thu'],
  ['2027-03-19', null, 'Fri, Mar 19'],
  ['2028-01-05', null, 'Wed, Jan 5, 2028'],
])('on March 12 a row shows %s %s as "%s"', (dueDate, dueTime, expectedLabel) => {
  expect(formatDueLabel({ dueDate, dueTime }, TODAY, getPhoneTimeZone())).toBe(expectedLabel);
});

test.each([
  ['2027-03-13', null, 'Due tomorrow'],
  ['2027-03-18', '08:00', 'Due Thu, Mar 18 at 8:00 AM'],
])('on March 12 the detail shows %s %s as "%s"', (dueDate, dueTime, expectedSentence) => {
  expect(formatDueSentence({ dueDate, dueTime }, TODAY, getPhoneTimeZone())).toBe(expectedSentence);
});

test.each([
  ['2027-03-12', '2027-03-16', 'Today – Tue'],
  ['2027-03-22', '2027-03-24', 'Mon, Mar 22 – Wed, Mar 24'],
  ['2027-03-17', '2027-03-22', 'Wed, Mar 17 – Mon, Mar 22'],
  ['2027-03-16', '2027-03-16', 'Tue'],
  ['2027-03-13', null, 'Starts tomorrow'],
])('on March 12 a row shows the dates %s to %s as "%s"', (startDate, dueDate, expectedLabel) => {
  expect(formatDueLabel({ startDate, dueDate, dueTime: null }, TODAY, getPhoneTimeZone())).toBe(
    expectedLabel,
  );
});

test("a due time names the project's zone on a phone in another", () => {
  const dates = { dueDate: TODAY, dueTime: '09:00' };
  expect(formatDueLabel(dates, TODAY, 'Pacific/Chatham')).toBe('Today, 9:00 AM Chatham time');
});

test('adding days crosses the end of a year', () => {
  expect(addCalendarDays('2027-12-28', 7)).toBe('2028-01-04');
});
