import createClient, { type Client } from 'openapi-fetch';
import { ApiError, NetworkError } from './errors';
import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type Api = Client<paths>;

/** Sends a request and reads its body. Throws NetworkError on a failure or after the timeout. */
export async function sendRequest(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (error) {
    throw new NetworkError(`${request.method} ${request.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export function createApi(serverUrl: string, send = sendRequest): Api {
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
