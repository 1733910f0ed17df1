import { useImperativeHandle } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraPosition, ViewfinderProps } from '../ports/camera';
import { toFileUri } from './fileStore';

const POSITIONS: CameraPosition[] = ['back', 'front'];

function Viewfinder({ ref, position, onStarted, onError, onIconRotationChange }: ViewfinderProps) {
  const device = useCameraDevice(position);
  // The default container is HEIC on iOS. The capture is only the editor's source, so it is near lossless.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 1 });

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const settings = { flashMode: device?.hasFlash ? flashMode : 'off' };
      return toFileUri((await photoOutput.capturePhotoToFile(settings, {})).filePath);
    },
  }));

  if (!device) return null;
  return (
    <CameraView
      isActive
      device={device}
      outputs={[photoOutput]}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onStarted}
      onError={onError}
      onUIRotationChanged={onIconRotationChange}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  hasPermission: () => Promise.resolve(VisionCamera.cameraPermissionStatus === 'authorized'),

  async requestPermission() {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'not-determined') return VisionCamera.requestCameraPermission();
    return status === 'authorized';
  },

  openSettings: () => Linking.openSettings(),

  async listDevices() {
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return POSITIONS.flatMap(position => {
      const device = deviceFactory.getDefaultCamera(position);
      return device ? [{ position, hasFlash: device.hasFlash }] : [];
    });
  },

  Viewfinder,
};
