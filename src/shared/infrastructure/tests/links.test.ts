import { linkingModule } from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { reportLaunch, systemLinks } from '../links';

// React Native's Jest preset replaces the whole module.
jest.mock('react-native/Libraries/Linking/Linking', () =>
  jest.requireActual('react-native/Libraries/Linking/Linking'),
);

const INVITE_URL = 'kingpost://invite/token';

beforeEach(() => linkingModule.getInitialURL.mockResolvedValue(null));

test('the initial URL on iOS is the link of the scene', async () => {
  await reportLaunch(INVITE_URL);
  expect(await systemLinks.getInitialUrl()).toBe(INVITE_URL);
});

test('the initial URL on Android is the link of the activity', async () => {
  linkingModule.getInitialURL.mockResolvedValue(INVITE_URL);
  await reportLaunch(undefined);
  expect(await systemLinks.getInitialUrl()).toBe(INVITE_URL);
});

test('a listener receives the link of a url event', () => {
  const listener = jest.fn();
  const unsubscribe = systemLinks.subscribe(listener);
  DeviceEventEmitter.emit('url', { url: INVITE_URL });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a listener receives the link of a later launch', async () => {
  const listener = jest.fn();
  const unsubscribe = systemLinks.subscribe(listener);
  await reportLaunch(INVITE_URL);
  unsubscribe();
  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

test('a listener that subscribes during a launch does not receive its link as an event', async () => {
  const listener = jest.fn();
  const launch = reportLaunch(INVITE_URL);
  const unsubscribe = systemLinks.subscribe(listener);
  await launch;
  unsubscribe();
  expect(listener).not.toHaveBeenCalled();
});

test('a launch without a link has no initial URL', async () => {
  await reportLaunch(undefined);
  expect(await systemLinks.getInitialUrl()).toBeNull();
});

test('an unreadable intent counts as no link, so that a stored link still opens', async () => {
  linkingModule.getInitialURL.mockRejectedValue(new Error('Could not get the initial URL'));
  await reportLaunch(undefined);
  expect(await systemLinks.getInitialUrl()).toBeNull();
});
