import type { Ref } from 'react';

export interface PdfViewHandle {
  showPage(pageNumber: number): void;
}

export interface PdfViewProps {
  ref?: Ref<PdfViewHandle>;
  initialPageNumber?: number;
  uri: string;
  password?: string;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
  /** Called when the file is encrypted and `password` is absent or wrong. */
  onPasswordRequired?: () => void;
  onError: (error: unknown) => void;
}
