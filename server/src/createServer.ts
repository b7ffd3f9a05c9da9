import { setTimeout } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Config } from './config.ts';
import { domainModules } from './domainModules.ts';
import { Transcoder } from './imaging/transcoding/Transcoder.ts';
import {
  createPool,
  CONNECTION_INACTIVITY_TIMEOUT_MS,
} from './infrastructure/database/createPool.ts';
import { Database } from './infrastructure/database/Database.ts';
import { migrateDatabase } from './infrastructure/database/migrateDatabase.ts';
import { RequestLimiter } from './infrastructure/http/RequestLimiter.ts';
import {
  startApiServer,
  type ApiServer,
} from './infrastructure/http/startApiServer.ts';
import { startScheduler } from './infrastructure/jobs/scheduler.ts';
import { startJobWorker } from './infrastructure/jobs/startJobWorker.ts';
import { PdfRenderer } from './infrastructure/pdf/PdfRenderer.ts';
import { openEncryptedStore } from './infrastructure/storage/openEncryptedStore.ts';
import { startCleanup, type Cleanup } from './maintenance/startCleanup.ts';
import type { Adapters, Services } from './services.ts';
import { HealthMonitor } from './system/HealthMonitor.ts';
import { Metrics } from './system/Metrics.ts';
import { startMetricsServer } from './system/startMetricsServer.ts';
import { createScanPool } from './uploads/createScanPool.ts';

/** A worker has no `url` or `httpServer`. */
export interface RunningServer extends Partial<
  Pick<ApiServer, 'url' | 'httpServer'>
> {
  metricsUrl?: string;
  services: Services;
  /** Resolves when the clean-up that a worker begins with has ended. */
  firstCleanup?: Promise<void>;
  /** Fails the readiness probe, then waits for the requests and jobs in flight. */
  closeServer: () => Promise<void>;
}

/**
 * Migrates the database, then starts what `PROCESS_ROLE` asks for: the API with
 * its sockets, the job worker with the scheduler, or both.
 * `webHandler` receives every request that no API route matches.
 */
export async function createServer(
  config: Config,
  adapters: Adapters,
  webHandler: RequestHandler,
): Promise<RunningServer> {
  const { clock, logger } = adapters;
  await migrateDatabase(config.DATABASE_URL, logger);

  await using resources = new AsyncDisposableStack();
  const database = new Database(
    config.DATABASE_URL,
    clock,
    logger,
    config.DATABASE_POOL_SIZE,
  );
  resources.defer(() => database.closePool());
  const encryptedStore = resources.use(
    await openEncryptedStore(config, adapters),
  );
  const monitorPool = createPool(config.DATABASE_URL, logger, {
    maxConnections: 1,
    inactivityTimeoutMs: CONNECTION_INACTIVITY_TIMEOUT_MS,
  });
  resources.defer(() => monitorPool.end());
  const services: Services = {
    ...adapters,
    config,
    database,
    encryptedStore,
    startedAt: clock.now().toISOString(),
    pdfRenderer: resources.use(new PdfRenderer()),
    transcoder: resources.use(
      new Transcoder({ servesRequests: config.PROCESS_ROLE !== 'worker' }),
    ),
    scanPool: resources.adopt(createScanPool(), (pool) => pool.destroy()),
    health: new HealthMonitor(monitorPool, adapters.blobStore, logger),
    metrics: new Metrics(),
    requestLimiter: new RequestLimiter(config),
  };

  const jobs = domainModules.flatMap((module) => module.jobs ?? []);
  const metricsServer =
    config.METRICS_PORT === undefined
      ? undefined
      : resources.use(
          await startMetricsServer(
            services,
            config.METRICS_PORT,
            monitorPool,
            jobs.map((job) => job.name),
          ),
        );

  // They stop in parallel, so that none takes new work while another finishes.
  const workSources: AsyncDisposable[] = [];
  resources.defer(async () => {
    await Promise.all(
      workSources.map(async (source) => source[Symbol.asyncDispose]()),
    );
  });
  let cleanup: Cleanup | undefined;
  if (config.PROCESS_ROLE !== 'api') {
    const checks = domainModules.flatMap((module) => module.checks ?? []);
    workSources.push(await startJobWorker(services, jobs));
    workSources.push(startScheduler(services, checks));
    cleanup = startCleanup(services);
    workSources.push(cleanup);
  }
  let apiServer: ApiServer | undefined;
  if (config.PROCESS_ROLE !== 'worker') {
    const routes = domainModules.flatMap((module) => module.routes);
    apiServer = await startApiServer(services, routes, webHandler);
    workSources.push(apiServer);
  }
  resources.defer(async () => {
    services.health.isShuttingDown = true;
    // A load balancer sends requests until it has seen the probe fail.
    if (apiServer) await setTimeout(config.SHUTDOWN_DELAY_SECONDS * 1000);
  });

  const ownedResources = resources.move();
  return {
    url: apiServer?.url,
    httpServer: apiServer?.httpServer,
    metricsUrl: metricsServer?.url,
    services,
    firstCleanup: cleanup?.firstRun,
    closeServer: () => ownedResources.disposeAsync(),
  };
}
