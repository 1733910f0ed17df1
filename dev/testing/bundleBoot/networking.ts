import { randomUUID } from 'node:crypto';

/** Creates the native modules behind `fetch`. They send every request's path to `serverUrl`. */
export function createNetworkingModules({ platform, serverUrl, emitEvent }) {
  const blobTexts = new Map();
  let lastRequestId = 0;

  async function send(requestId, { method, url, headers, data, responseType }) {
    const { pathname, search } = new URL(url);
    const response = await fetch(serverUrl + pathname + search, {
      method,
      headers,
      body: data.string || undefined,
    });
    const text = await response.text();
    const blob = { blobId: randomUUID(), offset: 0, size: Buffer.byteLength(text) };
    blobTexts.set(blob.blobId, text);
    const responseHeaders = Object.fromEntries(response.headers);
    emitEvent('didReceiveNetworkResponse', [requestId, response.status, responseHeaders, url]);
    emitEvent('didReceiveNetworkData', [requestId, responseType === 'blob' ? blob : text]);
  }

  function startRequest(requestId, request) {
    send(requestId, request).then(
      () => emitEvent('didCompleteNetworkResponse', [requestId, null, false]),
      error => emitEvent('didCompleteNetworkResponse', [requestId, error.message, false]),
    );
  }

  function sendIosRequest(request, reportRequestId) {
    reportRequestId(++lastRequestId);
    startRequest(lastRequestId, request);
  }

  function sendAndroidRequest(method, url, requestId, headers, data, responseType) {
    startRequest(requestId, { method, url, headers, data, responseType });
  }

  return {
    Networking: { sendRequest: platform === 'ios' ? sendIosRequest : sendAndroidRequest },
    BlobModule: { getConstants: () => ({ BLOB_URI_SCHEME: 'blob' }) },
    FileReaderModule: { readAsText: async ({ blobId }) => blobTexts.get(blobId) },
  };
}
