import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { StartupError, type Config } from './config.ts';
import { domainModules } from './domainModules.ts';
import { Transcoder } from './imaging/transcoding/Transcoder.ts';
import { Database } from './infrastructure/database/Database.ts';
import { migrateDatabase } from './infrastructure/database/migrateDatabase.ts';
import { createExpressApp } from './infrastructure/http/createExpressApp.ts';
import { startScheduler } from './infrastructure/jobs/scheduler.ts';
import { startJobWorker } from './infrastructure/jobs/startJobWorker.ts';
import { PdfRenderer } from './infrastructure/pdf/PdfRenderer.ts';
import { startRealtimeServer } from './infrastructure/realtime/startRealtimeServer.ts';
import { EncryptedStore } from './infrastructure/storage/EncryptedStore.ts';
import { createTenantKeyLoader } from './infrastructure/storage/tenantKeys.ts';
import type { Adapters, Services } from './services.ts';

export interface RunningServer {
  url: string;
  services: Services;
  httpServer: Server;
  close: () => Promise<void>;
}

/**
 * Migrates the database, then starts the API, the Socket.IO server and the job
 * worker. `webHandler` receives every request that no API route matches.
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
  resources.defer(() => database.close());
  // Its own connection, so that a key can be loaded from inside a transaction.
  const keyDatabase = new Database(config.DATABASE_URL, clock, logger, 1);
  resources.defer(() => keyDatabase.close());
  const encryptedStore = new EncryptedStore(
    adapters.blobStore,
    createTenantKeyLoader(keyDatabase, config.STORAGE_ENCRYPTION_KEY),
  );
  const services: Services = {
    ...adapters,
    config,
    database,
    encryptedStore,
    pdfRenderer: resources.use(new PdfRenderer()),
    transcoder: resources.use(new Transcoder()),
  };

  const jobs = domainModules.flatMap((module) => module.jobs ?? []);
  resources.use(await startJobWorker(services, jobs));
  const checks = domainModules.flatMap((module) => module.checks ?? []);
  resources.use(startScheduler(services, checks));

  const routes = domainModules.flatMap((module) => module.routes);
  const httpServer = createHttpServer(
    // An upload over a slow link may take hours, so only inactivity ends a request.
    { requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: 65_000 },
    createExpressApp(services, routes, webHandler),
  ).setTimeout(120_000);
  resources.use(await startRealtimeServer(services, httpServer));

  httpServer.listen(config.PORT, config.HOST);
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  const { port } = httpServer.address() as AddressInfo;

  const ownedResources = resources.move();
  return {
    url: `http://${config.HOST}:${port}`,
    services,
    httpServer,
    close: () => ownedResources.disposeAsync(),
  };
}
