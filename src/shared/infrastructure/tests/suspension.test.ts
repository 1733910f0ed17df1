import { AppState } from 'react-native';
import { SuspensionError } from '../../api/errors';
import { detectSuspension } from '../suspension';

const connectionError = new Error('The network connection was lost');

function runTransfer(states, finish) {
  return detectSuspension(async () => {
    for (const state of states) AppState.addEventListener.mock.lastCall[1](state);
    return finish();
  });
}

const failTransfer = () => Promise.reject(connectionError);

test('a transfer that fails after a return from the background was suspended', async () => {
  await expect(runTransfer(['background', 'active'], failTransfer)).rejects.toThrow(
    SuspensionError,
  );
});

test('a transfer that fails in the foreground keeps its error', async () => {
  await expect(runTransfer(['inactive', 'active'], failTransfer)).rejects.toBe(connectionError);
});

test('a transfer that completes in the background resolves', async () => {
  await expect(runTransfer(['background'], () => 'reply')).resolves.toBe('reply');
});
