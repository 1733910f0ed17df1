import { expect, test } from 'vitest';
import { writeCalendar } from '../icalendar.js';

function listLines(fields) {
  const task = { id: 'a', version: 3, title: 'Set tile', status: 'open', ...fields };
  const project = { name: 'Oak St', siteLabel: '418 Oak Street' };
  return writeCalendar('Kingpost', [{ task, project }], '2027-03-01T18:00:00.000Z').split('\r\n');
}

test('a date range is an all-day event that ends after the due date', () => {
  expect(listLines({ startDate: '2027-03-12', dueDate: '2027-03-15' })).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20270312',
      'DTEND;VALUE=DATE:20270316',
      'SUMMARY:Set tile · Oak St',
      'LOCATION:418 Oak Street',
    ]),
  );
});

test('a due time is an event at that instant', () => {
  const fields = { dueDate: '2027-03-15', dueTime: '10:00', dueAt: '2027-03-15T17:00:00.000Z' };
  expect(listLines(fields)).toContain('DTSTART:20270315T170000Z');
});

test('an undated task has no event', () => {
  expect(listLines({})).not.toContain('BEGIN:VEVENT');
});

test('a title cannot add a property', () => {
  const lines = listLines({ dueDate: '2027-03-15', title: 'A; B\r\nSTATUS:CANCELLED' });
  expect(lines).toContain('SUMMARY:A\\; B\\nSTATUS:CANCELLED · Oak St');
});
