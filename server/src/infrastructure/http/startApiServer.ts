import type { Server, ServerResponse } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Services } from '../../services.ts';
import { startRealtimeServer } from '../realtime/startRealtimeServer.ts';
import { createExpressApp } from './createExpressApp.ts';
import { createMessageClasses } from './createMessageClasses.ts';
import type { RouteHandler } from './implementRoute.ts';
import { startListening } from './startListening.ts';

export const KEEP_ALIVE_TIMEOUT_MS = 65_000;
export const REQUEST_INACTIVITY_TIMEOUT_MS = 120_000;
const DRAIN_POLL_INTERVAL_MS = 25;

export interface ApiServer extends AsyncDisposable {
  url: string;
  httpServer: Server;
}

/**
 * Serves the API, the sockets and `webHandler`. Disposing of the result closes
 * the port and the sockets, and waits for the requests in flight.
 */
export async function startApiServer(
  services: Services,
  routes: RouteHandler[],
  webHandler: RequestHandler,
): Promise<ApiServer> {
  const { config, health, logger, transport } = services;
  const app = createExpressApp(services, routes, webHandler);
  const activeResponses = new Set<ServerResponse>();
  const httpServer = transport
    .createHttpServer(
      {
        ...createMessageClasses(app),
        // An upload over a slow link may take hours, so only inactivity ends a request.
        requestTimeout: 0,
        headersTimeout: 60_000,
        keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      },
      (request, response) => {
        activeResponses.add(response);
        response.on('close', () => activeResponses.delete(response));
        if (health.isShuttingDown) response.setHeader('Connection', 'close');
        app(request, response);
      },
    )
    .setTimeout(REQUEST_INACTIVITY_TIMEOUT_MS);

  async function drainRequests(): Promise<void> {
    const signal = AbortSignal.timeout(config.SHUTDOWN_TIMEOUT_SECONDS * 1000);
    for (const response of activeResponses) {
      if (!response.headersSent) response.setHeader('Connection', 'close');
    }
    while (activeResponses.size > 0 && !signal.aborted) {
      await setTimeout(DRAIN_POLL_INTERVAL_MS);
    }
    if (activeResponses.size > 0) {
      logger.warn(
        { requestCount: activeResponses.size },
        'requests aborted at SHUTDOWN_TIMEOUT_SECONDS',
      );
    }
    httpServer.closeAllConnections();
  }

  await using resources = new AsyncDisposableStack();
  resources.defer(drainRequests);
  resources.use(await startRealtimeServer(services, httpServer));
  const address = await startListening(
    httpServer,
    config.HOST,
    config.PORT,
    'HOST and PORT',
  );
  resources.defer(() => void httpServer.close());
  return Object.assign(resources.move(), {
    url: `${transport.protocol}://${address}`,
    httpServer,
  });
}
