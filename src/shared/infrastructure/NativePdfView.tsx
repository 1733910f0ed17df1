import { useImperativeHandle, useRef, type ComponentRef } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports/pdfView';

/** Enough to read the dimensions on a 36-inch sheet. */
const MAX_SCALE = 12;
const FIT_WIDTH = 0;

export function NativePdfView({
  ref,
  initialPageNumber,
  uri,
  password,
  onLoad,
  onPageChange,
  onPasswordRequired,
  onError,
}: PdfViewProps) {
  const pdf = useRef<ComponentRef<typeof Pdf>>(null);
  useImperativeHandle(ref, () => ({ showPage: pageNumber => pdf.current?.setPage(pageNumber) }));
  return (
    <Pdf
      ref={pdf}
      page={initialPageNumber}
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onError={error =>
        onPasswordRequired && error.message.includes('Password required')
          ? onPasswordRequired()
          : onError(error)
      }
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
