import type { TransferReply } from '../ports/fileStore';

interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | FormData | null;
  signal: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
  /** Called for each part of the reply's body. */
  onDownloadProgress?: () => void;
}

/** Sends a request with progress events, which React Native's `fetch` does not report. */
export function sendXmlHttpRequest(options: HttpRequest): Promise<TransferReply> {
  const { method, url, headers, body, signal, onUploadProgress, onDownloadProgress } = options;
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error(`${method} ${url} was aborted before it started`);
    const request = new XMLHttpRequest();
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    if (onUploadProgress)
      request.upload.onprogress = event => onUploadProgress(event.loaded / event.total);
    if (onDownloadProgress) request.onprogress = onDownloadProgress;
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        getHeader: name => request.getResponseHeader(name),
      });
    request.onerror = () => reject(new Error(`${method} ${url} failed`));
    request.ontimeout = () => reject(new Error(`${method} ${url} timed out`));
    request.onabort = () => reject(new Error(`${method} ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
