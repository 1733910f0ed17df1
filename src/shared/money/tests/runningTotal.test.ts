import { computeRunningTotal } from '../runningTotal';

const createDecision = (priceCents, fields = {}) => ({
  answer: 'approved',
  priceCents,
  addedDayCount: 0,
  ...fields,
});

function createChangeOrder(decisions, fields = {}) {
  return {
    type: 'change_order',
    status: 'done',
    visibility: 'everyone',
    options: [],
    decisions,
    ...fields,
  };
}

const createSelection = (decisions, fields = {}) =>
  createChangeOrder(decisions, { type: 'selection', options: [{}], ...fields });

test('the total sums extras, credits, option prices and added days', () => {
  const tasks = [
    createChangeOrder([createDecision(145_000, { addedDayCount: 2 })]),
    createChangeOrder([createDecision(-60_000)]),
    createSelection([createDecision(40_000)]),
  ];
  expect(computeRunningTotal(tasks)).toEqual({
    approvalCount: 3,
    priceCents: 125_000,
    addedDayCount: 2,
  });
});

test('a selection that was approved twice counts its current approval only', () => {
  const selection = createSelection([createDecision(40_000), createDecision(90_000)]);
  expect(computeRunningTotal([selection]).priceCents).toBe(90_000);
});

test.each([
  ['a declined change order', createChangeOrder([createDecision(100, { answer: 'declined' })])],
  ['a reopened selection', createSelection([createDecision(100)], { status: 'open' })],
  ['a team-only selection', createSelection([createDecision(100)], { visibility: 'team' })],
  [
    'a selection completed without its options',
    createSelection([createDecision(100)], { options: [] }),
  ],
  ['an option without a price', createSelection([createDecision(null)])],
])('%s does not count', (_name, task) => {
  expect(computeRunningTotal([task])).toEqual({
    approvalCount: 0,
    priceCents: 0,
    addedDayCount: 0,
  });
});
