import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { nativeCamera } from '../camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn(), createDeviceFactory: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['authorized', true, 0],
  ['denied', false, 0],
  ['restricted', false, 0],
  ['not-determined', true, 1],
])('the status %s resolves %s after %i prompts', async (status, isGranted, promptCount) => {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission.mockResolvedValue(true);

  await expect(nativeCamera.requestPermission()).resolves.toBe(isGranted);

  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(promptCount);
});

test('a position without a camera is not listed', async () => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => (position === 'front' ? { hasFlash: false } : undefined),
  });

  await expect(nativeCamera.listDevices()).resolves.toEqual([
    { position: 'front', hasFlash: false },
  ]);
});

test.each([
  [true, 'auto'],
  [false, 'off'],
])(
  'when hasFlash is %s, a JPEG is captured with the flash mode %s',
  async (hasFlash, flashMode) => {
    const capturePhotoToFile = jest.fn(async () => ({ filePath: '/tmp/shot 1.jpg' }));
    useCameraDevice.mockReturnValue({ hasFlash });
    usePhotoOutput.mockReturnValue({ capturePhotoToFile });
    const ref = createRef();
    render(<nativeCamera.Viewfinder ref={ref} position="back" />);

    await expect(ref.current.capturePhoto('auto')).resolves.toBe('file:///tmp/shot%201.jpg');

    expect(usePhotoOutput).toHaveBeenCalledWith(
      expect.objectContaining({ containerFormat: 'jpeg' }),
    );
    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  },
);
