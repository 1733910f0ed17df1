import { Linking } from 'react-native';
import { reportLaunch, systemLinks } from '../links';

const INVITE_URL = 'kingpost://invite/token';

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('the initial URL on iOS is the link of the scene', async () => {
  await reportLaunch(INVITE_URL);
  expect(await systemLinks.getInitialUrl()).toBe(INVITE_URL);
});

test('the initial URL on Android is the link of the activity', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);
  await reportLaunch(undefined);
  expect(await systemLinks.getInitialUrl()).toBe(INVITE_URL);
});

test('a listener receives the link of a url event', () => {
  const listener = jest.fn();
  const unsubscribe = systemLinks.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: INVITE_URL });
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
