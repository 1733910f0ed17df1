import { formatCount } from '../../../shared/format/text';

export interface SyncStatus {
  isOffline: boolean;
  waitingCount: number;
  failedCount: number;
}

/** Returns the banner's text, or undefined while there is nothing to report. */
export function getBannerText({ isOffline, waitingCount, failedCount }: SyncStatus) {
  if (failedCount > 0) {
    const failureText = `${formatCount(failedCount, "change wasn't", "changes weren't")} sent.`;
    return isOffline ? `You're offline. ${failureText}` : failureText;
  }
  if (!isOffline) return undefined;
  return waitingCount > 0
    ? `You're offline. ${formatCount(waitingCount, 'change')} will send later.`
    : "You're offline. You can keep working.";
}
