import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { logError } from '../../../shared/logging/logError';
import type { Camera, CameraDevice, ViewfinderHandle } from '../../../shared/ports/camera';
import { useServices } from '../../../shared/ports/services';
import { showToast, withErrorToast } from '../../../shared/ui';
import { cameraSettingsStore, NEXT_FLASH_MODE } from '../domain/cameraSettings';

export type CameraProblem = 'denied' | 'absent' | 'failed';
export type CameraControls = ReturnType<typeof useCamera>['controls'];

/** Undefined while the permission and the devices are being checked. */
type CameraAccess = { devices: CameraDevice[]; problem?: CameraProblem } | undefined;

async function checkAccess(camera: Camera): Promise<CameraAccess> {
  try {
    if (!(await camera.requestPermission())) return { devices: [], problem: 'denied' };
    const devices = await camera.listDevices();
    return { devices, problem: devices.length === 0 ? 'absent' : undefined };
  } catch (error) {
    logError('camera.open', error);
    return { devices: [], problem: 'failed' };
  }
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The permission, the devices and the shutter. `onCaptured` receives a temporary file's URI. */
export function useCamera(onCaptured: (uri: string) => void) {
  const { camera } = useServices();
  const { flashMode, isGridVisible } = useStore(cameraSettingsStore);
  const [access, setAccess] = useState<CameraAccess>();
  const [deviceIndex, setDeviceIndex] = useState(0);
  const [isStarted, setIsStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [iconRotation, setIconRotation] = useState(0);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';
  const { devices = [], problem } = access ?? {};
  const device = devices[deviceIndex % devices.length];

  useEffect(() => {
    if (!access) void checkAccess(camera).then(setAccess);
  }, [camera, access]);

  // The user may return from Settings. Prompting here would repeat the prompt on Android.
  useEffect(() => {
    if (problem !== 'denied' || appState !== 'active') return;
    void camera.hasPermission().then(hasPermission => hasPermission && setAccess(undefined));
  }, [camera, problem, appState]);

  const position = isVisible ? device?.position : undefined;
  // Each newly mounted viewfinder reports its own start.
  useEffect(() => () => setIsStarted(false), [position]);

  async function capturePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    setIsCapturing(true);
    try {
      onCaptured(await viewfinderRef.current.capturePhoto(flashMode));
    } catch (error) {
      logError('camera.capture', error);
      showToast("The photo wasn't taken. Please try again.");
    } finally {
      setIsCapturing(false);
    }
  }

  return {
    viewfinderProps: position && {
      ref: viewfinderRef,
      position,
      onStarted: () => setIsStarted(true),
      onError: () => setAccess({ devices: [], problem: 'failed' }),
      onIconRotationChange: setIconRotation,
    },
    controls: {
      problem,
      isStarted,
      isCapturing,
      iconRotation,
      isGridVisible,
      flashMode: device?.hasFlash === false ? 'off' : flashMode,
      hasFlash: device?.hasFlash ?? false,
      isFrontCamera: device?.position === 'front',
      hasSeveralDevices: devices.length > 1,
      cycleFlashMode: () => cameraSettingsStore.setState({ flashMode: NEXT_FLASH_MODE[flashMode] }),
      toggleGrid: () => cameraSettingsStore.setState({ isGridVisible: !isGridVisible }),
      switchDevice: () => setDeviceIndex(deviceIndex + 1),
      capturePhoto: () => void capturePhoto(),
      retry: () => setAccess(undefined),
      openSettings: withErrorToast(() => camera.openSettings()),
    },
  };
}
