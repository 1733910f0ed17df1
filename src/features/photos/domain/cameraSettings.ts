import { createStore } from 'zustand/vanilla';
import type { FlashMode } from '../../../shared/ports/camera';

export const NEXT_FLASH_MODE: Record<FlashMode, FlashMode> = { off: 'on', on: 'auto', auto: 'off' };

interface CameraSettings {
  flashMode: FlashMode;
  isGridVisible: boolean;
  /** The shutter stays on the camera instead of opening the editor. */
  isSeries: boolean;
}

/** The settings last until the app closes, so that a round of punch items needs them only once. */
export const cameraSettingsStore = createStore<CameraSettings>(() => ({
  flashMode: 'off',
  isGridVisible: false,
  isSeries: false,
}));
