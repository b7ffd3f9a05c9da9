import express, { type Express, type RequestHandler } from 'express';
import type { Services } from '../../services.ts';
import { malformedLinkHandlers } from '../../sharing/sendLinkPage.ts';
import { probes } from '../../system/probes.ts';
import { ApiError } from './ApiError.ts';
import { setBodyTimeout } from './bodyLimits.ts';
import { createApiRouter } from './createApiRouter.ts';
import { createErrorHandler } from './createErrorHandler.ts';
import { createRequestObserver } from './createRequestObserver.ts';
import { getClientNetwork } from './getClientNetwork.ts';
import type { RouteHandler } from './implementRoute.ts';
import { securityHeaders } from './securityHeaders.ts';

export function createExpressApp(
  services: Services,
  routes: RouteHandler[],
  webHandler: RequestHandler,
): Express {
  const { config, logger, requestLimiter, transport } = services;
  const app = express();
  app.disable('etag').disable('x-powered-by');
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.use(createRequestObserver(services), securityHeaders);
  app.use((request, _response, next) => {
    const isAllowed =
      transport.isSecureRequest(request) ||
      probes.some(({ route }) => route.path === request.path);
    if (isAllowed) return next();
    throw new ApiError(
      'https_required',
      'request must come from one of TRUSTED_PROXIES, with X-Forwarded-Proto: https',
    );
  });
  app.use(createApiRouter(services, routes));
  app.use(async (request, _response, next) => {
    setBodyTimeout(request);
    await requestLimiter.countRequest('bulk', getClientNetwork(request));
    next();
  });
  app.use('/s', malformedLinkHandlers);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(webHandler);
  app.use(() => {
    throw new ApiError('not_found', 'path was not found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
