import type { DocumentServices } from '../../src/shared/ports/documentServices';
import { BrowserPdfView } from './BrowserPdfView';
import { chooseFiles } from './chooseFiles';

export const documentServices: DocumentServices = {
  documentPicker: { pickDocuments: ({ isMultiple }) => chooseFiles({ multiple: isMultiple }) },
  PdfView: BrowserPdfView,
};
