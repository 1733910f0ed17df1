import { DeviceEventEmitter } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { TransferRequest } from '../ports/fileStore';

const PROGRESS_EVENT = 'ReactNativeBlobUtilProgress';

let runningCount = 0;

/** Writes the body of a reply of any status to `absolutePath`, and returns its status and headers. */
export async function downloadToFile(
  { url, headers, signal, onProgress }: TransferRequest,
  absolutePath: string,
) {
  if (signal.aborted) throw new Error(`GET ${url} was aborted before it started`);
  const task = BlobUtil.config({ path: absolutePath }).fetch('GET', url, headers);
  void task.progress((receivedBytes, totalBytes) =>
    onProgress(Math.max(0, receivedBytes / totalBytes)),
  );
  signal.addEventListener('abort', () => void task.cancel());
  runningCount++;
  try {
    return (await task).info();
  } finally {
    // react-native-blob-util 0.25 adds a progress listener for each request and never removes it.
    if (--runningCount === 0) DeviceEventEmitter.removeAllListeners(PROGRESS_EVENT);
  }
}
