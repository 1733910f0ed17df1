import { Linking } from 'react-native';
import type { Links } from '../ports/links';

let sceneLaunchUrl: string | undefined;

/** Records the link that launched the iOS scene, which arrives as a prop of the root component. */
export function setSceneLaunchUrl(url: string | undefined): void {
  sceneLaunchUrl = url;
}

export const systemLinks: Links = {
  getInitialUrl: async () => sceneLaunchUrl ?? (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
