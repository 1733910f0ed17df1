import { v4 as generateUuid } from 'uuid';

/** Lets a screen return a result. Route parameters must be serializable, so it receives an id. */
export function createScreenRequests<Result>() {
  const resolvers = new Map<string, (result: Result) => void>();
  return {
    /** Calls `openScreen` with a new request id, and resolves what the screen returns. */
    sendRequest(this: void, openScreen: (requestId: string) => void): Promise<Result> {
      const requestId = generateUuid();
      return new Promise(resolve => {
        resolvers.set(requestId, resolve);
        openScreen(requestId);
      });
    },
    /** Only the first call for a `requestId` has an effect. */
    resolveRequest(this: void, requestId: string, result: Result): void {
      resolvers.get(requestId)?.(result);
      resolvers.delete(requestId);
    },
  };
}
