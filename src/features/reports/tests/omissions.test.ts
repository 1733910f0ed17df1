import { formatTeamOnlyChoice, formatUnsentWork } from '../domain/omissions';

function formatUnsentNames(names) {
  return formatUnsentWork(
    names.map(name => ({ name })),
    operation => operation.name,
  );
}

test('nothing is said when every change is sent', () => {
  expect(formatUnsentNames([])).toBeUndefined();
});

test('an item with two unsent changes is named once', () => {
  expect(formatUnsentNames(['Caulk tub', 'Caulk tub'])).toBe(
    "2 changes on this phone haven't been sent and would be left out: “Caulk tub”.",
  );
});

test('items beyond the third are counted', () => {
  expect(formatUnsentNames(['A', 'B', 'C', 'D', 'E'])).toMatch(/: “A”, “B”, “C” and 2 more\.$/);
});

test('a change without a name is still counted', () => {
  expect(formatUnsentNames([undefined])).toBe(
    "1 change on this phone hasn't been sent and would be left out.",
  );
});

test('a report for clients counts the team-only items that it leaves out', () => {
  expect(formatTeamOnlyChoice(false, 2)).toMatch(/^Leaves out 2 team-only items\./);
});
