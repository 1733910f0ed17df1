import { createStore } from 'zustand/vanilla';
import type { FlashMode } from '../../../shared/ports/camera';

export const NEXT_FLASH_MODE: Record<FlashMode, FlashMode> = { off: 'on', on: 'auto', auto: 'off' };

/** The settings last until the app closes, so that a round of punch items needs them only once. */
export const cameraSettingsStore = createStore(() => ({
  flashMode: 'off' as FlashMode,
  isGridVisible: false,
  /** The shutter stays on the camera instead of opening the editor. */
  isSeries: false,
}));
