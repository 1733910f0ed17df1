/** What the camera needs from the screen that collects its shots. */
export interface CameraSession {
  shotCount: number;
  lastShotUri: string | undefined;
  /** Undefined when any number of photos can be taken. */
  limit?: number;
  /** Set when the user chooses between one photo and several. */
  seriesChoice?: { isSeries: boolean; setIsSeries: (isSeries: boolean) => void };
  /** Receives the URI of a temporary file. */
  addShot: (uri: string) => void;
  reviewShots: () => void;
  pickFromLibrary: () => void;
  close: () => void;
}
