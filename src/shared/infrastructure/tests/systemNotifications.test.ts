import { flushPromises, isAndroid, notificationModule } from './nativeModules';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
// The library registers its headless tasks at import.
const { AuthorizationStatus, EventType } = require('react-native-notify-kit');
const { NativeSystemNotifications } = require('../systemNotifications');

const EVENT_NAME = 'app.notifee.notification-event';

const target = { id: 'notification-1', projectId: 'project-1', refType: 'task', refId: 'task-1' };
const notification = { id: target.id, data: target };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

let adapter;

beforeEach(() => {
  notificationModule.getInitialNotification.mockResolvedValue(null);
  notificationModule.createChannel.mockResolvedValue(undefined);
  notificationModule.displayNotification.mockResolvedValue(undefined);
  adapter = new NativeSystemNotifications();
  adapter.registerEventHandlers();
});

/** Returns the array that collects presses, once the initial notification has been read. */
async function collectPresses() {
  const targets = [];
  adapter.subscribeToPresses(pressedTarget => targets.push(pressedTarget));
  await flushPromises();
  return targets;
}

function emitBackgroundEvent(event) {
  if (!isAndroid) return DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  const [, getTask] = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME);
  return getTask()(event);
}

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorizationStatus %i is %s', async (authorizationStatus, permission) => {
  notificationModule.requestPermission.mockResolvedValue({ authorizationStatus });
  expect(await adapter.requestPermission()).toBe(permission);
});

test('displays the text literally under the Inbox id, escaped for the HTML of Android', async () => {
  await adapter.display({ title: 'Oak St', body: 'Gap < 1" & level', target });
  expect(notificationModule.displayNotification.mock.calls[0][0]).toMatchObject({
    id: target.id,
    body: isAndroid ? 'Gap &lt; 1" &amp; level' : 'Gap < 1" & level',
    data: target,
    ...(isAndroid && { android: { pressAction: { id: 'default' } } }),
  });
});

test('a notification that the system refuses rejects', async () => {
  notificationModule.displayNotification.mockRejectedValue(new Error('Not allowed'));
  await expect(adapter.display({ title: 'Oak St', body: 'Gap', target })).rejects.toThrow(
    'Not allowed',
  );
});

test('dismisses the displayed notifications that are not listed', async () => {
  notificationModule.getDisplayedNotifications.mockResolvedValue([{ id: 'a' }, { id: 'b' }]);
  await adapter.dismissAllExcept(['a']);
  const nativeMethod = isAndroid
    ? notificationModule.cancelAllNotificationsWithIds
    : notificationModule.cancelDisplayedNotificationsWithIds;
  expect(nativeMethod.mock.lastCall[0]).toEqual(['b']);
});

test('reports a press in the foreground, but not a dismissal', async () => {
  const targets = await collectPresses();

  DeviceEventEmitter.emit(EVENT_NAME, { ...pressEvent, type: EventType.DISMISSED });
  expect(targets).toEqual([]);
  DeviceEventEmitter.emit(EVENT_NAME, pressEvent);
  expect(targets).toEqual([target]);
});

test('keeps a background press until the screens subscribe', async () => {
  await emitBackgroundEvent(pressEvent);
  expect(await collectPresses()).toEqual([target]);
});

test('reports the notification that launched the app', async () => {
  notificationModule.getInitialNotification.mockResolvedValue({ notification });
  expect(await collectPresses()).toEqual([target]);
});

test('reports a cold start once when it also arrives as an event', async () => {
  notificationModule.getInitialNotification.mockResolvedValue({ notification });
  await emitBackgroundEvent(pressEvent);
  expect(await collectPresses()).toEqual([target]);
});

test('ignores a notification without a target', async () => {
  notificationModule.getInitialNotification.mockResolvedValue({ notification: { id: 'other' } });
  expect(await collectPresses()).toEqual([]);
});
