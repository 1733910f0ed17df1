import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type UIEvent,
} from 'react';
import type { PdfViewProps } from '../../src/shared/ports/pdfView';

const PAGE_WIDTH_PIXELS = 1400;
const DOUBLE_CLICK_SCALE = 2.5;

/** Yields each page with the page count. Browsers scale an image more smoothly than a canvas. */
async function* renderPages(url: string, password: string | undefined) {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = pdfjs.getDocument({ url, password });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const { width, height } = viewport;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
      const image = Object.assign(new Image(), {
        src: canvas.toDataURL(),
        alt: `Page ${pageNumber}`,
      });
      image.style.cssText = 'display:block;width:100%;margin-bottom:10px';
      yield { image, pageCount: pdf.numPages };
    }
  } finally {
    await loadingTask.destroy();
  }
}

/** Shows a PDF with pdf.js. A double click zooms, in place of the phone's pinch. */
export function BrowserPdfView(props: PdfViewProps) {
  const {
    ref,
    initialPageNumber,
    uri,
    password,
    onLoad,
    onPageChange,
    onPasswordRequired,
    onError,
  } = props;
  const pageList = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  const showPage = (pageNumber: number) =>
    pageList.current?.children[pageNumber - 1]?.scrollIntoView();
  useImperativeHandle(ref, () => ({ showPage }));

  const showPages = useEffectEvent(async (signal: AbortSignal) => {
    try {
      pageList.current?.replaceChildren();
      for await (const { image, pageCount } of renderPages(uri, password)) {
        if (signal.aborted) return;
        if (!pageList.current?.hasChildNodes()) onLoad(pageCount);
        await image.decode();
        if (!signal.aborted) pageList.current?.append(image);
      }
      if (initialPageNumber) showPage(initialPageNumber);
    } catch (error) {
      if (signal.aborted) return;
      const isLocked = error instanceof Error && error.name === 'PasswordException';
      if (isLocked && onPasswordRequired) onPasswordRequired();
      else onError(error);
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void showPages(controller.signal);
    return () => controller.abort();
  }, [uri, password]);

  function reportPage({ currentTarget: { scrollTop, scrollHeight, clientHeight } }: UIEvent) {
    const pageCount = pageList.current?.childElementCount ?? 1;
    const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
    onPageChange?.(isAtEnd ? pageCount : 1 + Math.round((scrollTop / scrollHeight) * pageCount));
  }

  return (
    <div
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      style={{ flex: '1 1 0', overflow: 'auto', display: 'flex' }}
      onScroll={reportPage}
      onDoubleClick={() => setScale(scale === 1 ? DOUBLE_CLICK_SCALE : 1)}
    >
      <div ref={pageList} style={{ flex: 'none', width: `${scale * 100}%`, margin: 'auto' }} />
    </div>
  );
}
