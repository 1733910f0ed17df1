import { Linking } from 'react-native';
import type { Links } from '../ports/links';

export const systemLinks: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
