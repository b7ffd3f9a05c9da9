import { createServer } from 'node:http';
import express from 'express';
import type pg from 'pg';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { createErrorHandler } from '../infrastructure/http/createErrorHandler.ts';
import { startListening } from '../infrastructure/http/startListening.ts';
import type { Services } from '../services.ts';
import { collectBacklogMetrics } from './collectBacklogMetrics.ts';
import { probes } from './probes.ts';

export interface MetricsServer extends Disposable {
  url: string;
}

function addProcessMetrics({
  config,
  database: { pool },
  metrics,
  transport,
}: Services): void {
  collectDefaultMetrics({ register: metrics.registry });
  metrics.addGauge(
    'database_pool_busy_connections',
    'Connections that a request or job holds',
    () => pool.totalCount - pool.idleCount,
  );
  metrics.addGauge(
    'database_pool_max_connections',
    'DATABASE_POOL_SIZE',
    () => config.DATABASE_POOL_SIZE,
  );
  metrics.addGauge(
    'database_pool_waiting_requests',
    'Requests and jobs that wait for a connection',
    () => pool.waitingCount,
  );
  if (transport.certificateExpiresAt) {
    metrics.addGauge(
      'certificate_expiry_timestamp_seconds',
      'When the TLS certificate in use expires',
      () => Number(transport.certificateExpiresAt) / 1000,
    );
  }
}

/** Serves `/metrics` and the probes over plain HTTP, without authentication. */
export async function startMetricsServer(
  services: Services,
  port: number,
  ownerPool: pg.Pool,
  taskNames: string[],
): Promise<MetricsServer> {
  const { clock, config, health, logger, metrics } = services;
  addProcessMetrics(services);
  let isDatabaseUp = false;
  metrics.addGauge(
    'database_up',
    'Whether this scrape reached the database',
    () => Number(isDatabaseUp),
  );

  const app = express().disable('x-powered-by').disable('etag');
  app.get('/metrics', async (_request, response) => {
    // The process's own metrics matter most while the database is down.
    const backlog = await collectBacklogMetrics(
      ownerPool,
      taskNames,
      clock.now(),
    ).catch((error: unknown) =>
      logger.warn({ error }, 'backlog metrics failed'),
    );
    isDatabaseUp = Boolean(backlog);
    const registry = backlog
      ? Registry.merge([metrics.registry, backlog])
      : metrics.registry;
    response.type(registry.contentType).send(await registry.metrics());
  });
  for (const { route, runCheck } of probes) {
    app.get(route.path, async (_request, response) => {
      await runCheck(health);
      response.json({ status: 'ok' });
    });
  }
  app.use(createErrorHandler(logger));

  const server = createServer(app);
  const address = await startListening(
    server,
    config.METRICS_HOST,
    port,
    'METRICS_HOST and METRICS_PORT',
  );
  return {
    url: `http://${address}`,
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}
