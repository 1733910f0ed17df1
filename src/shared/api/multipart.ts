import type { TransferReply, UploadRequest } from '../ports/fileStore';
import { sendXmlHttpRequest } from './xmlHttpRequest';

/** Posts `form` after adding the request's fields and then the file part. */
export function postMultipart(
  { url, headers, fields, signal, onProgress }: UploadRequest,
  appendFile: (form: FormData) => void,
): Promise<TransferReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  appendFile(form);
  return sendXmlHttpRequest({
    method: 'POST',
    url,
    headers,
    body: form,
    signal,
    onUploadProgress: onProgress,
  });
}
