import { createMemoryServices } from '../../../../dev/testing/memoryServices';
import { getSessionManager } from '../../session/sessionManager';
import { ReadMarkStore } from '../readMarkStore';

const RETRY_DELAY_MS = 1000;
const sync = { userId: 'pro', realtime: { subscribe: jest.fn() } };
let services, send;

beforeEach(() => {
  jest.useFakeTimers();
  services = createMemoryServices('http://kingpost.test');
  send = jest.fn();
});

const createStore = () =>
  new ReadMarkStore(services, sync, { name: 'marks', initialValues: {}, send });

test('a mark is sent after a restart', async () => {
  await createStore().update(() => ({ project: '2027-03-01' }));
  await createStore().flush();
  expect(send).toHaveBeenCalledWith({ project: '2027-03-01' });
});

test('a failed send is retried', async () => {
  send.mockRejectedValueOnce(new Error('Send failed'));
  createStore().start();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a failed send is logged', async () => {
  const error = new TypeError('Send failed');
  send.mockRejectedValueOnce(error);
  await createStore().flush();
  expect(services.logger.entries).toEqual([{ event: 'marks.send', error }]);
});

test('nothing is stored after the session has ended', async () => {
  const store = createStore();
  store.start();
  getSessionManager(services).store.setState({ status: 'signedOut' });
  await store.update(() => ({ project: '2027-03-01' }));
  expect(await services.storage.getAllKeys()).toEqual([]);
});
