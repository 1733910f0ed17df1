import { NetworkError, UpdateRequiredError } from './errors';

export const VERSION_HEADER = 'Kingpost-Version';

/** The server raises the major part of its version when older apps can no longer use its API. */
const SUPPORTED_MAJOR_VERSION = 1;

export interface ReplyHeaders {
  getHeader(name: string): string | null;
}

/**
 * Throws unless the reply comes from a Kingpost server that this app can use. A Wi-Fi login page
 * or a proxy can answer with any status, so a reply without the header counts as no connection.
 */
export function assertServerReply(reply: ReplyHeaders): void {
  const version = reply.getHeader(VERSION_HEADER);
  if (!version) throw new NetworkError(`The reply has no ${VERSION_HEADER} header`);
  if (parseInt(version, 10) > SUPPORTED_MAJOR_VERSION) throw new UpdateRequiredError(version);
}
