// Replaces each library's native side, so that the app's own adapters run unchanged.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    },
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  mkdir: async () => undefined,
}));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: async () => 2,
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => true } }));

// These libraries need their native module at import, and no screen calls them before a tap.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
