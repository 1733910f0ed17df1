import type { ComponentType } from 'react';
import type { DocumentPicker } from './pickers';

export interface PdfViewProps {
  uri: string;
  onLoad: (pageCount: number) => void;
  onError: (error: unknown) => void;
}

export interface DocumentServices {
  documentPicker: DocumentPicker;
  PdfView: ComponentType<PdfViewProps>;
}
