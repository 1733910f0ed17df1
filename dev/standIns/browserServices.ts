import type { Connectivity } from '../../src/shared/ports/connectivity';
import type { Links } from '../../src/shared/ports/links';
import type { SecretStore } from '../../src/shared/ports/secretStore';
import type { Services } from '../../src/shared/ports/services';
import { accountServices } from './accountServices';
import { documentServices } from './documentServices';
import { browserFileStore } from './fileStore';
import { browserKeyValueStore as storage } from './keyValueStore';
import { notificationServices } from './notificationServices';
import { photoServices } from './photoServices';
import { taskServices } from './taskServices';

const SECRET_KEY = 'keychain/secret';

const secrets: SecretStore = {
  read: async () => (await storage.getMany([SECRET_KEY]))[SECRET_KEY] ?? null,
  write: secret => storage.setMany({ [SECRET_KEY]: secret }),
  clear: () => storage.removeMany([SECRET_KEY]),
};

function listenToWindow(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const name of eventNames)
    window.addEventListener(name, listener, { signal: controller.signal });
  return () => controller.abort();
}

const connectivity: Connectivity = {
  subscribe: listener => listenToWindow(['online', 'offline'], () => listener(navigator.onLine)),
};

/** Reads `/app/#invite/<token>` as `kingpost://invite/<token>`, and removes it from the address. */
function takeLink(): string | null {
  const path = location.hash.slice(1);
  history.replaceState(null, '', location.pathname);
  return path ? `kingpost://${path}` : null;
}

const links: Links = {
  getInitialUrl: () => Promise.resolve(takeLink()),
  subscribe: listener =>
    listenToWindow(['hashchange'], () => {
      const url = takeLink();
      if (url) listener(url);
    }),
};

export function createBrowserServices(): Services {
  return {
    serverUrl: location.origin,
    storage,
    secrets,
    files: browserFileStore,
    connectivity,
    links,
    ...accountServices,
    ...documentServices,
    ...notificationServices,
    ...photoServices,
    ...taskServices,
  };
}
