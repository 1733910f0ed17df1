import { Linking } from 'react-native';
import { logRejection } from '../logging/logError';
import type { Links } from '../ports/links';

const listeners = new Set<(url: string) => void>();
let sceneLaunchUrl: string | undefined;

async function getLaunchUrl(): Promise<string | null> {
  return (
    sceneLaunchUrl ?? (await Linking.getInitialURL().catch(logRejection('links.launch'))) ?? null
  );
}

/**
 * Call it whenever the root component mounts, with the `launchUrl` prop of an iOS scene. A process
 * can outlive its scene or activity, and the link that opens the next one raises no `url` event.
 */
export async function reportLaunch(sceneUrl: string | undefined): Promise<void> {
  sceneLaunchUrl = sceneUrl;
  const existingListeners = [...listeners];
  const url = await getLaunchUrl();
  if (url) for (const listener of existingListeners) listener(url);
}

export const systemLinks: Links = {
  getInitialUrl: getLaunchUrl,
  subscribe(listener) {
    listeners.add(listener);
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => {
      listeners.delete(listener);
      subscription.remove();
    };
  },
};
