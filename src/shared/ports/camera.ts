import type { ComponentType, Ref } from 'react';

export type CameraPosition = 'back' | 'front';
export type FlashMode = 'off' | 'on' | 'auto';

export interface CameraDevice {
  position: CameraPosition;
  hasFlash: boolean;
}

export interface ViewfinderHandle {
  /** Resolves the URI of a temporary JPEG. Call it only after `onStarted`. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  position: CameraPosition;
  onStarted: () => void;
  onError: (error: unknown) => void;
  /** Reports the degrees that keep icons upright when the phone turns under rotation lock. */
  onIconRotationChange: (degrees: number) => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** At most one device per position, the back one first. */
  listDevices(): Promise<CameraDevice[]>;
  /** Fills its parent, which has the photo's 4:3 shape. The camera runs while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
