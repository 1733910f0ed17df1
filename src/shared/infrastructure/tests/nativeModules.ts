// Import this before an adapter. It registers the native side of each library, whose JavaScript
// then runs unchanged. Jest runs these tests once as iOS and once as Android.
import { NativeModules, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** A rejection of a native promise, as React Native builds it. */
export const createNativeError = (code, message = code) =>
  Object.assign(new Error(message), { code });

export const flushPromises = () => new Promise(resolve => setTimeout(resolve));

const mockMethods = [];

function registerModule(name, methodNames, constants = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map(key => [key, jest.fn()]);
  mockMethods.push(...methods.map(([, method]) => method));
  NativeModules[name] = { ...Object.fromEntries(methods), getConstants: () => constants };
  return NativeModules[name];
}

beforeEach(() => mockMethods.forEach(method => method.mockReset()));

export const backgroundFetchModule = registerModule('RNBackgroundFetch', ['configure', 'finish']);
export const blobUtilModule = registerModule('ReactNativeBlobUtil', [
  'fetchBlob',
  'fetchBlobForm',
  'enableProgressReport',
  'cancelRequest',
]);
export const documentPickerModule = registerModule('RNDocumentPicker', [
  'pick',
  'keepLocalCopy',
  'saveDocument',
  'writeDocuments',
]);
export const documentViewerModule = registerModule('RNDocumentViewer', ['viewDocument']);
export const fileSystemModule = registerModule(
  'ReactNativeFs',
  ['copyFile', 'exists', 'mkdir', 'moveFile', 'readFile', 'stat', 'unlink', 'writeFile'],
  { CachesDirectoryPath: '/caches', DocumentDirectoryPath: '/documents' },
);
export const imagePickerModule = registerModule('ImagePicker', ['launchImageLibrary']);
export const keychainModule = registerModule('RNKeychainManager', [
  'getGenericPasswordForOptions',
  'setGenericPasswordForOptions',
  'resetGenericPasswordForOptions',
]);
export const linkingModule = registerModule(isAndroid ? 'IntentAndroid' : 'LinkingManager', [
  'getInitialURL',
]);
export const notificationModule = registerModule(
  'NotifeeApiModule',
  [
    'cancelAllNotificationsWithIds',
    'cancelDisplayedNotificationsWithIds',
    'createChannel',
    'displayNotification',
    'getDisplayedNotifications',
    'getInitialNotification',
    'requestPermission',
  ],
  { ANDROID_API_LEVEL: 36 },
);
export const passkeyModule = registerModule('Passkey', ['create', 'get']);
export const shareModule = registerModule('RNShare', ['open', 'isBase64File']);
