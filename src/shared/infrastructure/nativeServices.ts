import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../ports/services';
import { accountServices } from './accountServices';
import { createConnectivity } from './connectivity';
import { documentServices } from './documentServices';
import { nativeFileStore } from './fileStore';
import { systemLinks } from './links';
import { notificationServices } from './notificationServices';
import { photoServices } from './photoServices';
import { keychainSecretStore } from './secretStore';
import { taskServices } from './taskServices';

export function createNativeServices(serverUrl: string): Services {
  return {
    serverUrl,
    storage: createAsyncStorage('kingpost'),
    secrets: keychainSecretStore,
    files: nativeFileStore,
    connectivity: createConnectivity(serverUrl),
    links: systemLinks,
    ...accountServices,
    ...documentServices,
    ...notificationServices,
    ...photoServices,
    ...taskServices,
  };
}
