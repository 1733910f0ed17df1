import { randomBytes } from 'node:crypto';
import { WINDOW } from './viewTree';

const withConstants = (constants, methods) => ({ getConstants: () => constants, ...methods });
const resolveTo = value => async () => value;

function createStorageModule() {
  const values = new Map();
  const readEntry = key => ({ key, value: values.get(key) ?? null });
  return {
    getKeys: async () => [...values.keys()],
    getValues: async (_database, keys) => keys.map(readEntry),
    removeValues: async (_database, keys) => keys.forEach(key => values.delete(key)),
    async setValues(_database, entries) {
      for (const { key, value } of entries) values.set(key, value);
      return entries;
    },
  };
}

function createKeychainModule() {
  let credentials = false;
  return {
    getGenericPasswordForOptions: async () => credentials,
    resetGenericPasswordForOptions: async () => !(credentials = false),
    setGenericPasswordForOptions: async ({ service }, username, password) =>
      (credentials = { service, username, password }),
  };
}

/** The members of each native module whose result the app or a library reads. */
export function createNativeModules(platform) {
  const window = { ...WINDOW, scale: 3, fontScale: 1 };
  return {
    // React Native
    Appearance: { getColorScheme: () => 'light' },
    AppState: withConstants({ initialAppState: 'active' }),
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    IntentAndroid: { getInitialURL: resolveTo(null) },
    LinkingManager: { getInitialURL: resolveTo(null) },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: callback => setTimeout(callback, 0, { timeRemaining: () => 50 }),
      cancelIdleCallback: clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: {
      now: () => performance.now(),
      getSupportedPerformanceEntryTypes: () => [],
    },
    PlatformConstants: withConstants({
      ...(platform === 'ios' ? { osVersion: '18.0' } : { Version: 36 }),
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),

    // Libraries
    NotifeeApiModule: withConstants(
      { ANDROID_API_LEVEL: 36 },
      {
        getDisplayedNotifications: resolveTo([]),
        getInitialNotification: resolveTo(null),
        getNotificationSettings: resolveTo({ authorizationStatus: 1 }),
        setBadgeCount: resolveTo(undefined),
      },
    ),
    ReactNativeFs: withConstants(
      { CachesDirectoryPath: '/caches', DocumentDirectoryPath: '/documents' },
      { exists: resolveTo(false), readDir: resolveTo([]) },
    ),
    RNAsyncStorage: createStorageModule(),
    RNBackgroundFetch: { configure: resolveTo(2) },
    RNCNetInfo: { getCurrentState: resolveTo({ type: 'wifi', isConnected: true, details: {} }) },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    RNGetRandomValues: { getRandomBase64: byteCount => randomBytes(byteCount).toString('base64') },
    RNKeychainManager: createKeychainModule(),
  };
}
