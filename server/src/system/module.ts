import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { buildOpenApiDocument } from './buildOpenApiDocument.ts';

let openApiDocument: { openapi: string } | undefined;

export const systemModule: DomainModule = {
  routes: [
    implementRoute(systemRoutes.getHealth, async ({ services }) => {
      try {
        await services.database.pool.query('SELECT');
        await services.blobStore.checkHealth();
      } catch (error) {
        services.logger.error({ error }, 'health check failed');
        throw new ApiError(
          'service_unavailable',
          'database or blob store is unavailable',
        );
      }
      return { status: 'ok' as const };
    }),
    implementRoute(
      systemRoutes.getOpenApiDocument,
      () => (openApiDocument ??= buildOpenApiDocument()),
    ),
  ],
};
