import type { Response } from 'express';

/** Returns a signal that aborts when the response ends or its caller disconnects. */
export function createDisconnectSignal(response: Response): AbortSignal {
  const disconnection = new AbortController();
  response.once('close', () => disconnection.abort());
  return disconnection.signal;
}
