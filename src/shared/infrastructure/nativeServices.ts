import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createDiagnosticLog } from '../logging/diagnosticLog';
import type { BackgroundTask } from '../ports/backgroundFetch';
import type { Services } from '../ports/services';
import { nativeBackgroundFetch, registerLaunchTask } from './backgroundFetch';
import { nativeCamera } from './camera';
import { createConnectivity } from './connectivity';
import { nativeDocumentPicker } from './documentPicker';
import { nativeFileStore } from './fileStore';
import { nativeImageRenderer } from './imageRenderer';
import { systemLinks } from './links';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { nativeFileSaver, nativeFileSharer, nativeSystemViewer } from './outgoingFiles';
import { nativePasskeys } from './passkeys';
import { nativePhotoPicker } from './photoPicker';
import { keychainSecretStore } from './secretStore';
import { NativeSystemNotifications } from './systemNotifications';

const systemNotifications = new NativeSystemNotifications();

export function createNativeServices(serverUrl: string): Services {
  const storage = createAsyncStorage('kingpost');
  return {
    serverUrl,
    backgroundFetch: nativeBackgroundFetch,
    camera: nativeCamera,
    connectivity: createConnectivity(serverUrl),
    DateTimePicker: NativeDateTimePicker,
    documentPicker: nativeDocumentPicker,
    files: nativeFileStore,
    fileSaver: nativeFileSaver,
    fileSharer: nativeFileSharer,
    imageRenderer: nativeImageRenderer,
    links: systemLinks,
    logger: createDiagnosticLog(storage),
    passkeys: nativePasskeys,
    PdfView: NativePdfView,
    photoPicker: nativePhotoPicker,
    secrets: keychainSecretStore,
    storage,
    systemNotifications,
    systemViewer: nativeSystemViewer,
  };
}

/** The entry point calls this, because the system can launch the app without any screen. */
export function registerBackgroundHandlers(task: BackgroundTask): void {
  systemNotifications.registerEventHandlers();
  registerLaunchTask(task);
}
