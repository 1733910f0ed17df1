import { flushPromises } from './nativeModules';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

const createListenerMethod = () => jest.fn(() => ({ remove() {} }));

const devices = {
  back: { id: 'back', position: 'back', hasFlash: true },
  front: { id: 'front', position: 'front', hasFlash: false },
};
const deviceFactory = {
  cameraDevices: [],
  getDefaultCamera: jest.fn(),
  addOnCameraDevicesChangedListener: createListenerMethod(),
};
const photoOutput = { capturePhotoToFile: jest.fn() };
const session = {
  configure: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  addOnStartedListener: createListenerMethod(),
  addOnErrorListener: createListenerMethod(),
};
const cameraFactory = {
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => deviceFactory,
  createCameraSession: async () => session,
  createPhotoOutput: jest.fn(() => photoOutput),
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
};

// Nitro's native side is this global, which VisionCamera reads at import.
global.NitroModulesProxy = { version: nitroVersion, createHybridObject: () => cameraFactory };
const { nativeCamera } = require('../camera');

beforeEach(() => {
  jest.clearAllMocks();
  deviceFactory.getDefaultCamera.mockImplementation(position => devices[position]);
  session.configure.mockResolvedValue([{ configure: async () => undefined }]);
  photoOutput.capturePhotoToFile.mockResolvedValue({ filePath: '/tmp/shot 1.jpg' });
});

async function renderViewfinder(props) {
  const ref = createRef();
  render(<nativeCamera.Viewfinder ref={ref} position="back" {...props} />);
  await act(flushPromises);
  await act(flushPromises);
  return ref.current;
}

test.each([
  ['authorized', undefined, true],
  ['denied', undefined, false],
  ['restricted', undefined, false],
  ['not-determined', true, true],
  ['not-determined', false, false],
])('the status %s with the answer %s resolves %s', async (status, answer, isGranted) => {
  cameraFactory.cameraPermissionStatus = status;
  cameraFactory.requestCameraPermission.mockResolvedValue(answer);

  await expect(nativeCamera.requestPermission()).resolves.toBe(isGranted);

  expect(cameraFactory.requestCameraPermission).toHaveBeenCalledTimes(answer === undefined ? 0 : 1);
});

test('a position without a camera is not listed', async () => {
  deviceFactory.getDefaultCamera.mockImplementation(position =>
    position === 'front' ? devices.front : undefined,
  );

  await expect(nativeCamera.listDevices()).resolves.toEqual([
    { position: 'front', hasFlash: false },
  ]);
});

test('the viewfinder starts a session with a JPEG output', async () => {
  await renderViewfinder();

  expect(cameraFactory.createPhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  expect(session.configure.mock.lastCall[0][0].outputs.at(-1).output).toBe(photoOutput);
  expect(session.start).toHaveBeenCalled();
});

test.each([
  ['back', 'auto'],
  ['front', 'off'],
])('the %s camera captures with the flash mode %s', async (position, flashMode) => {
  const viewfinder = await renderViewfinder({ position });

  await expect(viewfinder.capturePhoto('auto')).resolves.toBe('file:///tmp/shot%201.jpg');

  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
});

test('a session that cannot be configured reports its error', async () => {
  const error = new Error('The camera is in use');
  const onError = jest.fn();
  session.configure.mockRejectedValueOnce(error);

  await renderViewfinder({ onError });

  expect(onError).toHaveBeenCalledWith(error);
});

test('a failed capture rejects', async () => {
  photoOutput.capturePhotoToFile.mockRejectedValue(new Error('No space left'));
  const viewfinder = await renderViewfinder();

  await expect(viewfinder.capturePhoto('off')).rejects.toThrow('No space left');
});
