import type { TransferReply, UploadRequest } from '../ports/fileStore';

/** Posts `form` after adding the request's fields and then the file part. */
export function postMultipart(
  { url, headers, fields, signal, onProgress }: UploadRequest,
  appendFile: (form: FormData) => void,
): Promise<TransferReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  appendFile(form);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`POST ${url} failed`));
    request.onabort = () => reject(new Error(`POST ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
