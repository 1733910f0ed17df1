import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './errors';
import type { paths } from './generated/schema';
import { assertServerReply } from './serverVersion';
import { Timeout } from './timeout';
import { sendXmlHttpRequest } from './xmlHttpRequest';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Api = Client<paths>;

interface RequestOptions {
  timeoutMs?: number;
  /** Each of these cancels the request. */
  signals?: AbortSignal[];
}

/**
 * Sends a request and reads its body. Throws NetworkError on a failure, for a reply that is not the
 * server's, or after `timeoutMs` without progress.
 */
export async function sendRequest(
  request: Request,
  { timeoutMs = REQUEST_TIMEOUT_MS, signals = [request.signal] }: RequestOptions = {},
): Promise<Response> {
  const { method, url } = request;
  const timeout = new Timeout(timeoutMs, signals);
  const headers: Record<string, string> = {};
  request.headers.forEach((value: string, name: string) => (headers[name] = value));
  try {
    const reply = await sendXmlHttpRequest({
      method,
      url,
      headers,
      body: (await request.text()) || null,
      signal: timeout.signal,
      onDownloadProgress: () => timeout.restart(timeoutMs),
    });
    assertServerReply(reply);
    return new Response(reply.body || null, { status: reply.status });
  } catch (error) {
    throw timeout.createRequestError(`${method} ${url}`, error);
  } finally {
    timeout.dispose();
  }
}

export function createApi(
  serverUrl: string,
  send = (request: Request) => sendRequest(request),
): Api {
  return createClient<paths>({ baseUrl: serverUrl, fetch: send });
}

/** Returns the body of a successful reply, or throws ApiError. */
export async function unwrapReply<Body>(
  reply: Promise<{ data?: Body; error?: unknown; response: Response }>,
): Promise<Body> {
  const { data, error, response } = await reply;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Body;
}
