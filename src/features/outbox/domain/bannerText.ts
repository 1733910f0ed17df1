import { formatCount } from '../../../shared/format/text';

export interface SyncStatus {
  isOffline: boolean;
  isUpdateRequired: boolean;
  /** Changes have been waiting for longer than a normal request takes. */
  isDelayed: boolean;
  waitingCount: number;
  failedCount: number;
}

/** Returns the banner's text, or undefined while there is nothing to report. */
export function getBannerText(status: SyncStatus) {
  const { isOffline, isUpdateRequired, isDelayed, waitingCount, failedCount } = status;
  if (isUpdateRequired) return 'Update Kingpost to send and receive changes.';
  if (failedCount > 0) {
    const failureText = `${formatCount(failedCount, "change wasn't", "changes weren't")} sent.`;
    return isOffline ? `You're offline. ${failureText}` : failureText;
  }
  if (!isOffline)
    return isDelayed ? `Still sending ${formatCount(waitingCount, 'change')}…` : undefined;
  return waitingCount > 0
    ? `You're offline. ${formatCount(waitingCount, 'change')} will send later.`
    : "You're offline. You can keep working.";
}
