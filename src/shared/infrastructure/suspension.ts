import { AppState } from 'react-native';
import { SuspensionError } from '../api/errors';

/** Runs `transfer`. If it fails after the app was in the background, rejects with `SuspensionError`. */
export async function detectSuspension<Result>(transfer: () => Promise<Result>): Promise<Result> {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', state => {
    wasInBackground ||= state === 'background';
  });
  try {
    return await transfer();
  } catch (error) {
    if (!wasInBackground) throw error;
    throw new SuspensionError(`The transfer failed after the app was suspended: ${String(error)}`);
  } finally {
    subscription.remove();
  }
}
