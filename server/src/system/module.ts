import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { createWorkerPool } from '../infrastructure/createWorkerPool.ts';
import { implementRoute } from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import { probes } from './probes.ts';

type OpenApiDocument = { openapi: string };

let openApiDocument: Promise<OpenApiDocument> | undefined;

/** On a thread, because converting the schemas takes 100 ms. */
async function buildDocumentOnThread(): Promise<OpenApiDocument> {
  await using pool = createWorkerPool<null, OpenApiDocument>(
    new URL('buildOpenApiDocument.ts', import.meta.url),
    { maxThreads: 1 },
  );
  try {
    return await pool.run(null);
  } catch (error) {
    openApiDocument = undefined;
    throw error;
  }
}

export const systemModule: DomainModule = {
  routes: [
    ...probes.map(({ route, runCheck }) =>
      implementRoute(route, async ({ services }) => {
        await runCheck(services.health);
        return { status: 'ok' as const };
      }),
    ),
    implementRoute(
      systemRoutes.getOpenApiDocument,
      () => (openApiDocument ??= buildDocumentOnThread()),
    ),
  ],
};
