import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewProps } from '../../src/shared/ports/documentServices';

async function renderPages(uri: string, container: HTMLElement): Promise<number> {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument(uri).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.cssText = 'width:100%;margin-bottom:8px';
    container.append(canvas);
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
  }
  return pdf.numPages;
}

export function BrowserPdfView({ uri, onLoad, onError }: PdfViewProps) {
  const container = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent((sourceUri: string) =>
    renderPages(sourceUri, container.current!).then(onLoad, onError),
  );
  useEffect(() => void showPages(uri), [uri]);
  return <div key={uri} ref={container} style={{ flex: 1, overflow: 'auto' }} />;
}
