import type { DocumentServices } from '../ports/documentServices';
import { nativeDocumentPicker } from './documentPicker';
import { NativePdfView } from './NativePdfView';
import { nativeFileSaver, nativeFileSharer, nativeSystemViewer } from './outgoingFiles';

export const documentServices: DocumentServices = {
  documentPicker: nativeDocumentPicker,
  fileSharer: nativeFileSharer,
  fileSaver: nativeFileSaver,
  systemViewer: nativeSystemViewer,
  PdfView: NativePdfView,
};
