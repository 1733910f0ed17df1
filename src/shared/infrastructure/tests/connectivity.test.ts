import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const SERVER_URL = 'https://kingpost.example';

test("the reachability check calls the app's own server", () => {
  createConnectivity(SERVER_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: 'https://kingpost.example/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('the state %j reports %s', (state, isConnected) => {
  const listener = jest.fn();
  createConnectivity(SERVER_URL).subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(isConnected);
});

test("subscribe returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);
  expect(createConnectivity(SERVER_URL).subscribe(jest.fn())).toBe(unsubscribe);
});
