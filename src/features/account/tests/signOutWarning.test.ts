import { getSignOutWarning } from '../domain/signOutWarning';

test('the warning states the count of unsent changes', () => {
  expect(getSignOutWarning(2, false).title).toBe('2 changes not sent yet');
});

test('there is no warning online when everything is sent', () => {
  expect(getSignOutWarning(0, false)).toBeUndefined();
});

test('offline the warning says that signing in needs a signal', () => {
  expect(getSignOutWarning(0, true).message).toContain('need a signal');
});
