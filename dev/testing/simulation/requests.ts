const BOUNDARY = 'kingpost-simulation';

/** Encodes the body and content type of an upload. */
export function encodeMultipart(fields: Record<string, string>, content: Buffer) {
  const encodePart = (disposition, value) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
  const fieldParts = Object.entries(fields).map(([name, value]) =>
    encodePart(`name="${name}"`, value),
  );
  const filePart = encodePart('name="file"; filename="file"', content.toString('latin1'));
  return {
    contentType: `multipart/form-data; boundary=${BOUNDARY}`,
    body: Buffer.from(`${fieldParts.join('')}${filePart}--${BOUNDARY}--\r\n`, 'latin1'),
  };
}

export function createJsonRequest(method: string, url: string, body?, accessToken?: string) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
  return { method, url, headers, body: body && JSON.stringify(body) };
}
