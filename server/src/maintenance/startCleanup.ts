import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@sagitta/core/time/durations.ts';
import { createOwnerDb } from '../infrastructure/database/createPool.ts';
import type { Services } from '../services.ts';
import { deleteExpiredRecords } from './deleteExpiredRecords.ts';
import { deleteOrphanedObjects } from './deleteOrphanedObjects.ts';

const CLEANUP_INTERVAL_MS = HOUR_MS;

async function runCleanup(
  services: Services,
  signal: AbortSignal,
): Promise<void> {
  const { config, logger } = services;
  await using ownerDb = createOwnerDb(config.DATABASE_URL, logger);
  const maintenanceServices = { ...services, ownerDb };
  try {
    await deleteExpiredRecords(maintenanceServices);
    const orphans = await deleteOrphanedObjects(maintenanceServices, {
      signal,
    });
    logger.info({ orphans }, 'clean-up finished');
  } catch (error) {
    logger.error({ error }, 'clean-up failed');
  }
}

export interface Cleanup extends AsyncDisposable {
  firstRun: Promise<void>;
}

/** Runs now and then hourly. Each step is idempotent, so processes don't coordinate. */
export function startCleanup(services: Services): Cleanup {
  const abortController = new AbortController();
  const { signal } = abortController;
  async function repeatUntilAborted(): Promise<void> {
    const waitForInterval = (): Promise<boolean> =>
      setTimeout(CLEANUP_INTERVAL_MS, true, { signal }).catch(() => false);
    while (await waitForInterval()) await runCleanup(services, signal);
  }
  const firstRun = runCleanup(services, signal);
  const stopped = firstRun.then(repeatUntilAborted);
  return {
    firstRun,
    async [Symbol.asyncDispose]() {
      abortController.abort();
      await stopped;
    },
  };
}
