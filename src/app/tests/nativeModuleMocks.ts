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
  // Every stored file exists, so that screens show their images and documents.
  exists: async () => true,
  mkdir: async () => undefined,
  read: async () => '',
  unlink: async () => undefined,
}));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: async () => 2,
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-passkey', () => ({ Passkey: { isSupported: () => true } }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));
jest.mock('react-native-vision-camera', () => {
  const device = { hasFlash: true };
  return {
    Camera: 'Camera',
    useCameraDevice: () => device,
    usePhotoOutput: () => ({}),
    VisionCamera: {
      cameraPermissionStatus: 'authorized',
      createDeviceFactory: async () => ({ getDefaultCamera: () => device }),
    },
  };
});
jest.mock('react-native-nitro-image', () => {
  const image = {
    width: 320,
    height: 240,
    rotateAsync: async () => image,
    cropAsync: async () => image,
    resizeAsync: async () => image,
    saveToTemporaryFileAsync: async () => '/caches/preview.jpg',
    dispose() {},
  };
  return { Images: { loadFromFileAsync: async () => image } };
});

// These libraries need their native module at import, and no screen calls them before a tap.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
