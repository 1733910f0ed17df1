import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../ports/documentServices';

export function NativePdfView({ uri, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={onLoad}
      onError={onError}
      style={{ flex: 1, backgroundColor: 'transparent' }}
    />
  );
}
