import type { DocumentServices } from '../ports/documentServices';
import { nativeDocumentPicker } from './documentPicker';
import { NativePdfView } from './NativePdfView';

export const documentServices: DocumentServices = {
  documentPicker: nativeDocumentPicker,
  PdfView: NativePdfView,
};
