import { randomUUID } from 'node:crypto';
import {
  REQUEST_ID_HEADER,
  type RouteDefinition,
} from '@sagitta/core/api/defineRoute.ts';
import type { RequestHandler } from 'express';
import type { Services } from '../../services.ts';
import { requestIdStorage } from '../logger.ts';

/** nginx's status for a connection that closed before the response began. */
const CLIENT_CLOSED_STATUS = 499;

/** Gives each request an id, a log line and a metric. They hold the route's pattern, since a URL may hold a token. */
export function createRequestObserver({
  logger,
  metrics,
}: Services): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    const requestId = randomUUID();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.on('close', () => {
      const durationMs = performance.now() - startTime;
      const { route, errorCode } = response.locals as {
        route?: RouteDefinition;
        errorCode?: string;
      };
      const status = response.headersSent
        ? response.statusCode
        : CLIENT_CLOSED_STATUS;
      const routeName = route ? `${route.method} ${route.path}` : 'other';
      metrics.recordRequest(routeName, status, durationMs / 1000);
      if (!route && !errorCode) return;
      logger.info(
        {
          requestId,
          route: routeName,
          status,
          errorCode,
          durationMs: Math.round(durationMs),
        },
        'request',
      );
    });
    requestIdStorage.run(requestId, next);
  };
}
