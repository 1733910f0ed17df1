import { Platform } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import { logError } from '../logging/logError';
import type { BackgroundFetch, BackgroundTask } from '../ports/backgroundFetch';

/** The shortest interval that either system allows. */
const FETCH_INTERVAL_MINUTES = 15;

/** The system penalizes an app that does not report the end of a task, also of a failed one. */
async function runAndFinish(task: BackgroundTask, taskId: string): Promise<void> {
  try {
    await task();
  } catch (error) {
    logError('backgroundTask.run', error);
  } finally {
    NativeBackgroundFetch.finish(taskId);
  }
}

export const nativeBackgroundFetch: BackgroundFetch = {
  async schedule(task) {
    try {
      const status = await NativeBackgroundFetch.configure(
        {
          minimumFetchInterval: FETCH_INTERVAL_MINUTES,
          requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
          stopOnTerminate: false,
          startOnBoot: true,
          enableHeadless: true,
        },
        taskId => void runAndFinish(task, taskId),
        taskId => NativeBackgroundFetch.finish(taskId),
      );
      return status === NativeBackgroundFetch.STATUS_AVAILABLE;
    } catch {
      // iOS rejects while Background App Refresh is off or restricted.
      return false;
    }
  },
};

/** Prepares `task` for a process that the system launches without a screen. */
export function registerLaunchTask(task: BackgroundTask): void {
  if (Platform.OS === 'ios') return void nativeBackgroundFetch.schedule(task);
  // On Android, `configure` would finish and cancel the job that launched this process.
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: isTimeout }) => {
    if (isTimeout) NativeBackgroundFetch.finish(taskId);
    else await runAndFinish(task, taskId);
  });
}
