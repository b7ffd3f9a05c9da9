import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { buildOpenApiDocument } from './buildOpenApiDocument.ts';
import { probes } from './probes.ts';

let openApiDocument: { openapi: string } | undefined;

export const systemModule: DomainModule = {
  routes: [
    ...probes.map(({ route, check }) =>
      implementRoute(route, async ({ services }) => {
        await check(services.health);
        return { status: 'ok' as const };
      }),
    ),
    implementRoute(
      systemRoutes.getOpenApiDocument,
      () => (openApiDocument ??= buildOpenApiDocument()),
    ),
  ],
};
