import { blobUtilModule } from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import { downloadToFile } from '../download';

const PROGRESS_EVENT = 'ReactNativeBlobUtilProgress';

function startDownload() {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const request = { url: 'https://kingpost.example/file', signal: controller.signal, onProgress };
  const result = downloadToFile(request, '/documents/plan');
  const [, taskId, , , , , respond] = blobUtilModule.fetchBlob.mock.lastCall;
  return {
    result,
    taskId,
    onProgress,
    abort: () => controller.abort(),
    fail: message => respond(message),
    complete: status => respond(null, 'path', '/documents/plan', { status }),
  };
}

test('an error status resolves', async () => {
  const download = startDownload();
  download.complete(404);
  expect(await download.result).toMatchObject({ status: 404 });
});

test('a connection failure rejects', async () => {
  const download = startDownload();
  download.fail('Connection reset');
  await expect(download.result).rejects.toThrow('Connection reset');
});

test('aborting cancels the native request', async () => {
  const download = startDownload();
  download.abort();
  await expect(download.result).rejects.toThrow('canceled');
  expect(blobUtilModule.cancelRequest.mock.lastCall[0]).toBe(download.taskId);
});

test('a finished download leaves no progress listener', async () => {
  const download = startDownload();
  download.complete(200);
  await download.result;
  expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
});

test('a download still reports progress after another has finished', async () => {
  const [plan, thumbnail] = [startDownload(), startDownload()];
  thumbnail.complete(200);
  await thumbnail.result;

  DeviceEventEmitter.emit(PROGRESS_EVENT, { taskId: plan.taskId, written: '25', total: '100' });
  plan.complete(200);
  await plan.result;

  expect(plan.onProgress.mock.calls).toEqual([[0.25]]);
});
