import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { sql } from 'kysely';
import PQueue from 'p-queue';
import type { Services } from '../../services.ts';
import type { TenantContext } from '../database/contexts.ts';

const POLL_INTERVAL_MS = 10_000;
/** One check's backlog doesn't block the others, and requests keep most of the connection pool. */
const MAX_CONCURRENT_CHECKS = 2;

/** A periodic check of each tenant. Both functions run as `sagitta_system`. */
export interface ScheduledCheck {
  name: string;
  intervalMinutes: number;
  /** A process skips the check for this long after its start. */
  startDelayMs?: number;
  /** Must read open records only, through an index. */
  listDueIds: (context: TenantContext) => Promise<string[]>;
  /**
   * Runs in one transaction per id, so a failure delays no other record. The
   * record may have changed since `listDueIds`, and another process may be
   * handling it: lock it, and test the condition again.
   */
  handleDueId: (context: TenantContext, id: string) => Promise<void>;
}

type SchedulerServices = Pick<
  Services,
  'database' | 'clock' | 'logger' | 'startedAt'
>;

/** Returns false if another process has claimed the period. */
async function claimPeriod(
  { db, tenantId }: TenantContext,
  checkName: string,
  periodStart: string,
): Promise<boolean> {
  const claim = await db
    .insertInto('scheduledCheckRuns')
    .values({ tenantId, checkName, periodStart })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'checkName'])
        .doUpdateSet({ periodStart })
        // With `<`, a clock that was once ahead would suspend the check.
        .where('scheduledCheckRuns.periodStart', '<>', periodStart),
    )
    .returning('checkName')
    .executeTakeFirst();
  return claim !== undefined;
}

/** Runs `check` for each tenant that hasn't had it in the current period of the injected clock. */
export async function runCheckIfDue(
  { database, clock, logger, startedAt }: SchedulerServices,
  {
    name,
    intervalMinutes,
    startDelayMs,
    listDueIds,
    handleDueId,
  }: ScheduledCheck,
  signal?: AbortSignal,
): Promise<void> {
  const logFailure = (error: unknown): void =>
    logger.error({ error, check: name }, 'scheduled check failed');
  const nowMs = clock.now().getTime();
  if (startDelayMs && nowMs < Date.parse(startedAt) + startDelayMs) return;
  const periodStart = new Date(
    nowMs - (nowMs % (intervalMinutes * MINUTE_MS)),
  ).toISOString();
  const { rows } = await sql<{ tenantId: string }>`
    SELECT list_due_tenant_ids(${name}, ${periodStart}) AS tenant_id
  `.execute(database.db);

  for (const { tenantId } of rows) {
    if (signal?.aborted) return;
    const dueIds = await database
      .runInSystemTransaction(tenantId, async (context) =>
        (await claimPeriod(context, name, periodStart))
          ? listDueIds(context)
          : [],
      )
      .catch(logFailure);
    for (const id of dueIds ?? []) {
      if (signal?.aborted) return;
      await database
        .runInSystemTransaction(tenantId, (context) => handleDueId(context, id))
        .catch(logFailure);
    }
  }
}

/** Every process runs a scheduler. Disposing of the result waits for the open transactions. */
export function startScheduler(
  services: SchedulerServices,
  checks: ScheduledCheck[],
): AsyncDisposable {
  const abortController = new AbortController();
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_CHECKS });
  const activeRuns = new Map<ScheduledCheck, Promise<void>>();
  const timer = setInterval(() => {
    for (const check of checks) {
      if (activeRuns.has(check)) continue;
      const run = queue
        .add(() => runCheckIfDue(services, check, abortController.signal))
        .catch((error: unknown) => {
          services.logger.warn({ error }, 'scheduler poll failed');
        })
        .finally(() => activeRuns.delete(check));
      activeRuns.set(check, run);
    }
  }, POLL_INTERVAL_MS);
  return {
    async [Symbol.asyncDispose]() {
      clearInterval(timer);
      abortController.abort();
      await Promise.all(activeRuns.values());
    },
  };
}
