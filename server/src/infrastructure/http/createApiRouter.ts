import compression from 'compression';
import express, { type RequestHandler, type Router } from 'express';
import type { Services } from '../../services.ts';
import { createRequestHandler } from './createRequestHandler.ts';
import type { RouteHandler } from './implementRoute.ts';

/** Express tries routes one by one, so each first path segment has a router of its own. */
export function createApiRouter(
  services: Services,
  handlers: RouteHandler[],
): RequestHandler {
  const routersBySegment = new Map(
    Map.groupBy(handlers, ({ route }) => getFirstSegment(route.path))
      .entries()
      .map(([segment, group]) => [segment, mountHandlers(services, group)]),
  );
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) void router(request, response, next);
    else next();
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

function mountHandlers(services: Services, handlers: RouteHandler[]): Router {
  const router = express.Router();
  const compressJson = compression();
  for (const handler of handlers.toSorted(compareParameterCounts)) {
    const { method, path, response } = handler.route;
    router[method.toLowerCase() as Lowercase<typeof method>](
      path,
      ...(response ? [compressJson] : []),
      createRequestHandler(services, handler),
    );
  }
  return router;
}

/** `/patients/next-mrn` has to be mounted before `/patients/:id`. */
function compareParameterCounts(a: RouteHandler, b: RouteHandler): number {
  return a.route.path.split(':').length - b.route.path.split(':').length;
}
