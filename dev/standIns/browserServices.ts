import { createDiagnosticLog } from '../../src/shared/logging/diagnosticLog';
import type { Connectivity } from '../../src/shared/ports/connectivity';
import type { Links } from '../../src/shared/ports/links';
import type { SecretStore } from '../../src/shared/ports/secretStore';
import type { Services } from '../../src/shared/ports/services';
import { browserBackgroundFetch } from './backgroundFetch';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { browserCamera } from './camera';
import { chooseFiles } from './chooseFiles';
import { browserFileStore } from './fileStore';
import { canvasImageRenderer } from './imageRenderer';
import { browserKeyValueStore as storage } from './keyValueStore';
import { browserFileSaver, browserFileSharer, browserSystemViewer } from './outgoingFiles';
import { browserPasskeys } from './passkeys';
import { browserSystemNotifications } from './systemNotifications';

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
    backgroundFetch: browserBackgroundFetch,
    camera: browserCamera,
    connectivity,
    DateTimePicker: BrowserDateTimePicker,
    documentPicker: { pickDocuments: ({ isMultiple }) => chooseFiles({ multiple: isMultiple }) },
    files: browserFileStore,
    fileSaver: browserFileSaver,
    fileSharer: browserFileSharer,
    imageRenderer: canvasImageRenderer,
    links,
    logger: createDiagnosticLog(storage),
    passkeys: browserPasskeys,
    PdfView: BrowserPdfView,
    photoPicker: {
      pickPhotos: async limit => {
        const files = await chooseFiles({ accept: 'image/*,.heic', multiple: limit > 1 });
        return { photos: files.slice(0, limit), unavailableCount: 0 };
      },
    },
    secrets,
    storage,
    systemNotifications: browserSystemNotifications,
    systemViewer: browserSystemViewer,
  };
}
