import type { Operation } from '../../../shared/sync/operations';

/** The refusals that a retry would only repeat, since the user must confirm the change first. */
const REVIEWED_ERROR_CODES = ['version_changed', 'audience_widened', 'content_unseen'];

export function isReviewRequired({ errorCode = '' }: Operation): boolean {
  return REVIEWED_ERROR_CODES.includes(errorCode);
}

/** The unsent change that a file's row reports. */
export interface FileStatus {
  operationId: string;
  isUpload: boolean;
  isFailed: boolean;
  label: string;
  /** The reason of a failure, in the user's words. */
  reason?: string;
  /** From 0 to 1, while an upload runs. */
  fraction?: number;
}

/** Returns a file's first failed operation, or else its first waiting one. */
export function findUnsentOperation(operations: Operation[], mediaId: string) {
  const findWithState = (state: Operation['state']) =>
    operations.find(operation => operation.state === state && operation.change.rowId === mediaId);
  return findWithState('failed') ?? findWithState('waiting');
}

export function getFileStatus(operation: Operation, fraction: number | undefined): FileStatus {
  const { id: operationId, change, state, userMessage } = operation;
  const isUpload = change.type === 'media.upload' || change.type === 'media.addVersion';
  const status = { operationId, isUpload, isFailed: state === 'failed' };
  if (status.isFailed) {
    const label = isUpload ? 'Upload failed – retry' : 'Change failed – retry';
    return {
      ...status,
      label: isReviewRequired(operation) ? 'Needs your review' : label,
      reason: userMessage,
    };
  }
  if (fraction === undefined) return { ...status, label: 'Waiting to send' };
  return { ...status, label: `Uploading · ${Math.round(fraction * 100)}%`, fraction };
}
