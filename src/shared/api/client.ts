import createClient, { type Client } from 'openapi-fetch';
import { ApiError } from './errors';
import type { paths } from './generated/schema';
import { Timeout } from './timeout';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Api = Client<paths>;

interface RequestOptions {
  timeoutMs?: number;
  /** Each of these cancels the request. */
  signals?: AbortSignal[];
}

/** Sends a request and reads its body. Throws NetworkError on a failure or after the timeout. */
export async function sendRequest(
  request: Request,
  { timeoutMs = REQUEST_TIMEOUT_MS, signals = [request.signal] }: RequestOptions = {},
): Promise<Response> {
  const timeout = new Timeout(timeoutMs, signals);
  try {
    const response = await fetch(request, { signal: timeout.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (error) {
    throw timeout.describeFailure(`${request.method} ${request.url}`, error);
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
