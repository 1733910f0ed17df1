import { createContext, useContext } from 'react';
import type { AccountServices } from './accountServices';
import type { Connectivity } from './connectivity';
import type { DocumentServices } from './documentServices';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { NotificationServices } from './notificationServices';
import type { PhotoServices } from './photoServices';
import type { SecretStore } from './secretStore';
import type { TaskServices } from './taskServices';

/** The services that the session and synchronization need. */
export interface CoreServices {
  serverUrl: string;
  storage: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  connectivity: Connectivity;
}

/** Every device capability. The entry point hands in the implementations. */
export interface Services
  extends
    CoreServices,
    AccountServices,
    DocumentServices,
    NotificationServices,
    PhotoServices,
    TaskServices {
  links: Links;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
