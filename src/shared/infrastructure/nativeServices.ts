import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../ports/services';
import { createConnectivity } from './connectivity';
import { documentServices } from './documentServices';
import { nativeFileStore } from './fileStore';
import { systemLinks } from './links';
import { photoServices } from './photoServices';
import { keychainSecretStore } from './secretStore';

export function createNativeServices(serverUrl: string): Services {
  return {
    serverUrl,
    storage: createAsyncStorage('kingpost'),
    secrets: keychainSecretStore,
    files: nativeFileStore,
    connectivity: createConnectivity(serverUrl),
    links: systemLinks,
    ...documentServices,
    ...photoServices,
  };
}
