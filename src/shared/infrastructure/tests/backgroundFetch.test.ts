import { Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import { nativeBackgroundFetch, registerLaunchTask } from '../backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  NativeBackgroundFetch.configure.mockResolvedValue(NativeBackgroundFetch.STATUS_AVAILABLE);
});

function createHeadlessHandler(task) {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerLaunchTask(task);
  return NativeBackgroundFetch.registerHeadlessTask.mock.calls[0][0];
}

test('schedules a fetch that continues after termination and reboot', async () => {
  expect(await nativeBackgroundFetch.schedule(jest.fn())).toBe(true);
  expect(NativeBackgroundFetch.configure.mock.calls[0][0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('resolves false when Background App Refresh is off', async () => {
  NativeBackgroundFetch.configure.mockRejectedValue(new Error('1'));
  expect(await nativeBackgroundFetch.schedule(jest.fn())).toBe(false);
});

test('finishes an event only after its task', async () => {
  const callOrder = [];
  await nativeBackgroundFetch.schedule(() => Promise.resolve().then(() => callOrder.push('task')));
  const [, handleEvent] = NativeBackgroundFetch.configure.mock.calls[0];

  await new Promise(resolve => {
    NativeBackgroundFetch.finish.mockImplementation(taskId => resolve(callOrder.push(taskId)));
    handleEvent('fetch-1');
  });

  expect(callOrder).toEqual(['task', 'fetch-1']);
});

test('a launch on iOS subscribes to the fetch', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  registerLaunchTask(jest.fn());
  expect(NativeBackgroundFetch.configure).toHaveBeenCalled();
});

test('a launch on Android does not reschedule the running job', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerLaunchTask(jest.fn());
  expect(NativeBackgroundFetch.configure).not.toHaveBeenCalled();
});

test('finishes a headless task that fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const handleEvent = createHeadlessHandler(() => Promise.reject(new Error('Storage failure')));
  await handleEvent({ taskId: 'fetch-1', timeout: false });
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});

test('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();
  await createHeadlessHandler(task)({ taskId: 'fetch-1', timeout: true });
  expect(task).not.toHaveBeenCalled();
  expect(NativeBackgroundFetch.finish).toHaveBeenCalledWith('fetch-1');
});
