import assert from 'node:assert';
import type { Config } from '@sagitta/server/config.ts';
import { createServer } from '@sagitta/server/createServer.ts';
import {
  createOwnerDb,
  type QueryBuilder,
} from '@sagitta/server/infrastructure/database/createPool.ts';
import { createWebAppHandler } from '@sagitta/server/infrastructure/http/createWebAppHandler.ts';
import type { Adapters, Services } from '@sagitta/server/services.ts';
import { AdjustableClock } from './standIns/AdjustableClock.ts';

/** What the functions in fixtures/ need of a server, in this process or another. */
export interface FixtureTarget {
  url: string;
  clock: AdjustableClock;
  /** Connections as the database owner, who sees every row. */
  ownerDb: QueryBuilder;
}

export interface FixtureServer extends FixtureTarget, AsyncDisposable {
  services: Services;
  /** Present if `METRICS_PORT` is set. */
  metricsUrl?: string;
  /** Stops the server, awaits `whileStopped`, and starts it again on the same port and data. */
  restartServer: (whileStopped?: () => Promise<void>) => Promise<void>;
}

/** Starts the server with an adjustable clock. */
export async function startFixtureServer(
  config: Config,
  adapters: Omit<Adapters, 'clock'>,
  clock = new AdjustableClock(),
): Promise<FixtureServer> {
  const startServer = (): ReturnType<typeof createServer> =>
    createServer(config, { ...adapters, clock }, createWebAppHandler());
  let server = await startServer();
  // It has read the clock, so it would delete a session made after the clock is set back.
  await server.firstCleanup;
  assert(server.url, 'PROCESS_ROLE must be all or api');
  // With PORT 0, the address is known only now.
  config.PORT = Number(new URL(server.url).port);
  config.PUBLIC_URL = server.url;
  const ownerDb = createOwnerDb(config.DATABASE_URL, adapters.logger, 2);
  return {
    url: server.url,
    metricsUrl: server.metricsUrl,
    clock,
    ownerDb,
    get services() {
      return server.services;
    },
    async restartServer(whileStopped) {
      await server.closeServer();
      await whileStopped?.();
      server = await startServer();
    },
    async [Symbol.asyncDispose]() {
      await server.closeServer();
      await ownerDb.destroy();
    },
  };
}
