import { randomUUID } from 'node:crypto';
import type { Request } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern instead of the URL and omits headers, because both can hold tokens. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp<Request>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    serializers: { res: ({ statusCode }: { statusCode: number }) => ({ statusCode }) },
    customSuccessMessage: request =>
      `${request.method} ${(request.route as { path: string } | undefined)?.path ?? '(no route)'}`,
  });
}
