import { getCallUrl, getTextUrl } from '../domain/phoneUrls';
import { formatMoveText, getMoveMark, listUntoldMoves } from '../domain/texts';

const contact = { id: 'sam', name: 'Sam Okafor', receivesMail: false, linkIssuedAt: null };
const task = {
  id: 'tile',
  title: 'Set tile',
  type: 'task',
  status: 'open',
  assigneeId: 'sam',
  startDate: '2027-02-08',
  dueDate: '2027-02-10',
  dueTime: null,
  movedFrom: { startDate: '2027-02-01', dueDate: '2027-02-03', dueTime: null },
};

test('the text names the new and the earlier dates', () => {
  expect(formatMoveText({ contact, tasks: [task] }, 'Oak St', '2027-01-11')).toBe(
    'Hi Sam, the schedule moved at Oak St.\nSet tile: now Mon, Feb 8 – Wed, Feb 10 (was Feb 1 – 3)\nDoes that work?',
  );
});

test('a contact who gets e-mail needs no text', () => {
  expect(listUntoldMoves([{ ...contact, receivesMail: true }], [task], [])).toEqual([]);
});

test('a move that was told is not offered again', () => {
  expect(listUntoldMoves([contact], [task], [getMoveMark(task)])).toEqual([]);
});

test('the next move of a told task is offered', () => {
  const movedTask = { ...task, dueDate: '2027-02-11' };
  expect(listUntoldMoves([contact], [movedTask], [getMoveMark(task)])).toHaveLength(1);
});

test.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['555.010.0142 ext. 12', 'tel:5550100142'],
])('%s is dialed as %s', (phone, expected) => {
  expect(getCallUrl(phone)).toBe(expected);
});

test.each([
  ['ios', 'sms:5550142&body=Tile%20%26%20grout'],
  ['android', 'sms:5550142?body=Tile%20%26%20grout'],
])('the text stays text on %s', (platform, expected) => {
  expect(getTextUrl('555 0142', 'Tile & grout', platform)).toBe(expected);
});
