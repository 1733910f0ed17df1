import { Platform } from 'react-native';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';
import { NativeSystemNotifications } from '../systemNotifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const target = { id: 'notification-1', projectId: 'project-1', refType: 'task', refId: 'task-1' };
const notification = { id: target.id, data: target };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

let adapter;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  adapter = new NativeSystemNotifications();
  adapter.registerEventHandlers();
});

/** Returns the array that collects presses, once the initial notification has been read. */
async function collectPresses() {
  const targets = [];
  adapter.subscribeToPresses(pressedTarget => targets.push(pressedTarget));
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return targets;
}

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, permission) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await adapter.requestPermission()).toBe(permission);
});

test.each([
  ['android', 'Gap &lt; 1" &amp; level'],
  ['ios', 'Gap < 1" & level'],
])('on %s, displays the text literally under the Inbox id', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await adapter.display({ title: 'Oak St', body: 'Gap < 1" & level', target });
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    id: target.id,
    body: expectedBody,
    data: target,
    android: { pressAction: { id: 'default' } },
  });
});

test('dismisses the displayed notifications that are not listed', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: 'a' }, { id: 'b' }]);
  await adapter.dismissAllExcept(['a']);
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(['b']);
});

test('reports a press in the foreground, but not a dismissal', async () => {
  const targets = await collectPresses();
  const [handleEvent] = notifee.onForegroundEvent.mock.calls[0];

  handleEvent({ ...pressEvent, type: EventType.DISMISSED });
  expect(targets).toEqual([]);
  handleEvent(pressEvent);
  expect(targets).toEqual([target]);
});

test('keeps a background press until the screens subscribe', async () => {
  await notifee.onBackgroundEvent.mock.calls[0][0](pressEvent);
  expect(await collectPresses()).toEqual([target]);
});

test('reports the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  expect(await collectPresses()).toEqual([target]);
});

test('reports a cold start once when it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await notifee.onBackgroundEvent.mock.calls[0][0](pressEvent);
  expect(await collectPresses()).toEqual([target]);
});

test('ignores a notification without a target', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'other' } });
  expect(await collectPresses()).toEqual([]);
});
