import type { Pin } from '../api/types';

export type PlanRoutes = {
  Sheet: {
    projectId: string;
    mediaId: string;
    sheetId: string;
    /** The task or photo whose pin is selected and zoomed to. */
    focusedItemId?: string;
  };
  SheetComparison: { projectId: string; mediaId: string; sheetId: string };
  /** Open it through `usePinPicker`, which awaits the result that `requestId` identifies. */
  PinPicker: { projectId: string; requestId: string; pin: Pin | null };
};
