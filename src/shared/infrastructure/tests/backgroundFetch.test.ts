import {
  backgroundFetchModule,
  createNativeError,
  flushPromises,
  isAndroid,
} from './nativeModules';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { nativeBackgroundFetch, registerLaunchTask } from '../backgroundFetch';

const STATUS_AVAILABLE = 2;

beforeEach(() => backgroundFetchModule.configure.mockResolvedValue(STATUS_AVAILABLE));

/** Delivers `event` as the system does to a process that it launched without a screen. */
async function launchWithEvent(task, event) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerLaunchTask(task);
  if (isAndroid) void registerHeadlessTask.mock.lastCall[1]()(event);
  else DeviceEventEmitter.emit('fetch', event);
  await flushPromises();
}

test('schedules a fetch that continues after termination and reboot', async () => {
  expect(await nativeBackgroundFetch.schedule(jest.fn())).toBe(true);
  expect(backgroundFetchModule.configure.mock.lastCall[0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('resolves false when Background App Refresh is off', async () => {
  backgroundFetchModule.configure.mockRejectedValue(createNativeError('1'));
  expect(await nativeBackgroundFetch.schedule(jest.fn())).toBe(false);
});

test('finishes an event only after its task', async () => {
  let finishTask;
  await nativeBackgroundFetch.schedule(() => new Promise(resolve => (finishTask = resolve)));
  DeviceEventEmitter.emit('fetch', { taskId: 'fetch-1', timeout: false });
  await flushPromises();
  expect(backgroundFetchModule.finish).not.toHaveBeenCalled();

  finishTask();
  await flushPromises();

  expect(backgroundFetchModule.finish).toHaveBeenCalledWith('fetch-1');
});

test('scheduling twice runs the task once per event', async () => {
  const task = jest.fn();
  await nativeBackgroundFetch.schedule(task);
  await nativeBackgroundFetch.schedule(task);
  DeviceEventEmitter.emit('fetch', { taskId: 'fetch-1', timeout: false });
  expect(task).toHaveBeenCalledTimes(1);
});

test('a launch configures the fetch only on iOS, because Android would cancel the running job', () => {
  registerLaunchTask(jest.fn());
  expect(backgroundFetchModule.configure).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('finishes a launch task that fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const task = jest.fn().mockRejectedValue(new Error('Storage failure'));
  await launchWithEvent(task, { taskId: 'fetch-1', timeout: false });
  expect(task).toHaveBeenCalled();
  expect(backgroundFetchModule.finish).toHaveBeenCalledWith('fetch-1');
});

test('finishes a timeout without running the task', async () => {
  const task = jest.fn();
  await launchWithEvent(task, { taskId: 'fetch-1', timeout: true });
  expect(task).not.toHaveBeenCalled();
  expect(backgroundFetchModule.finish).toHaveBeenCalledWith('fetch-1');
});
