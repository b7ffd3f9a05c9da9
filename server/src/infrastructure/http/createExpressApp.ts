import type { RouteDefinition } from '@sagitta/core/api/defineRoute.ts';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { Services } from '../../services.ts';
import { ApiError } from './ApiError.ts';
import { createApiRouter } from './createApiRouter.ts';
import { createErrorHandler } from './createErrorHandler.ts';
import type { RouteHandler } from './implementRoute.ts';

export function createExpressApp(
  services: Services,
  routes: RouteHandler[],
  webHandler: RequestHandler,
): Express {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', services.config.TRUSTED_PROXIES);
  app.use(createRequestLogger(services.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // expo-audio hands a recording over as a blob: URL.
          'connect-src': ["'self'", 'blob:'],
          'font-src': ["'self'"],
          'frame-src': ['blob:'],
          'img-src': ["'self'", 'blob:', 'data:'],
          'style-src': ["'self'", "'unsafe-inline'"],
          'upgrade-insecure-requests': null,
        },
      },
    }),
  );
  app.use(createApiRouter(services, routes));
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use(webHandler);
  app.use(() => {
    throw new ApiError('not_found', 'path was not found');
  });
  app.use(createErrorHandler(services.logger));
  return app;
}

/** Logs the route's pattern, not the URL, which may hold a token. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route = response.locals.route as RouteDefinition | undefined;
      if (!route) return;
      logger.info(
        {
          route: `${route.method} ${route.path}`,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request',
      );
    });
    next();
  };
}
