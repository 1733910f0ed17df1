import { getSignOutWarning } from '../domain/signOutWarning';

test('waiting and failed operations are counted as unsent', () => {
  const operations = [{ state: 'waiting' }, { state: 'failed' }, { state: 'acknowledged' }];
  expect(getSignOutWarning(operations, false).title).toBe('2 changes not sent yet');
});

test('there is no warning online when everything is sent', () => {
  expect(getSignOutWarning([{ state: 'acknowledged' }], false)).toBeUndefined();
});

test('offline the warning says that signing in needs a signal', () => {
  expect(getSignOutWarning([], true).message).toContain('need a signal');
});
