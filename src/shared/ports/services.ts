import { createContext, useContext, type ComponentType } from 'react';
import type { BackgroundFetch } from './backgroundFetch';
import type { Camera } from './camera';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileStore } from './fileStore';
import type { ImageRenderer } from './imageRenderer';
import type { KeyValueStore } from './keyValueStore';
import type { Links } from './links';
import type { Logger } from './logger';
import type { FileSaver, FileSharer, SystemViewer } from './outgoingFiles';
import type { Passkeys } from './passkeys';
import type { PdfViewProps } from './pdfView';
import type { DocumentPicker, PhotoPicker } from './pickers';
import type { SecretStore } from './secretStore';
import type { SystemNotifications } from './systemNotifications';

/** Every device capability. The entry point hands in the implementations. */
export interface Services {
  serverUrl: string;
  backgroundFetch: BackgroundFetch;
  camera: Camera;
  connectivity: Connectivity;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  documentPicker: DocumentPicker;
  files: FileStore;
  fileSaver: FileSaver;
  fileSharer: FileSharer;
  imageRenderer: ImageRenderer;
  links: Links;
  logger: Logger;
  passkeys: Passkeys;
  PdfView: ComponentType<PdfViewProps>;
  photoPicker: PhotoPicker;
  secrets: SecretStore;
  storage: KeyValueStore;
  systemNotifications: SystemNotifications;
  systemViewer: SystemViewer;
}

/** The services that the session and synchronization need. */
export type CoreServices = Pick<
  Services,
  'serverUrl' | 'connectivity' | 'files' | 'logger' | 'secrets' | 'storage'
>;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
