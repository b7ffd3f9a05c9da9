import { sql } from 'kysely';
import type { z } from 'zod';
import type { Services } from '../../services.ts';
import type { TenantContext } from '../database/contexts.ts';

/** Each pool has its own workers, so that transcoding never delays an alert. */
export type JobPool = 'imaging' | 'alerts' | 'mail' | 'analysis';

export interface JobDefinition<Payload> {
  name: string;
  pool: JobPool;
  /** Ids only, never patient data. */
  payloadSchema: z.ZodType<Payload>;
  /** Runs that a killed process or a lost database may interrupt before the next is delayed. */
  maxAttempts: number;
}

export interface JobCall<Payload> {
  services: Services;
  tenantId: string;
  payload: Payload;
  isLastAttempt: boolean;
  /** Aborted 5 s into a shutdown. */
  signal: AbortSignal;
}

export interface JobHandler {
  name: string;
  pool: JobPool;
  runJob: (call: JobCall<unknown>) => Promise<void>;
}

export interface EnqueueOptions {
  /** A waiting job with the same name and key is replaced. */
  key?: string;
  /** Lower runs first. */
  priority?: number;
  delayMs?: number;
}

export function defineJob<Payload>(
  job: JobDefinition<Payload>,
): JobDefinition<Payload> {
  return job;
}

/** `runJob` must be idempotent: a job runs at least once. */
export function implementJob<Payload>(
  { name, pool, payloadSchema }: JobDefinition<Payload>,
  runJob: (call: JobCall<Payload>) => Promise<void>,
): JobHandler {
  return {
    name,
    pool,
    runJob: (call) =>
      runJob({ ...call, payload: payloadSchema.parse(call.payload) }),
  };
}

/** Enqueues in the order of `calls`. The jobs exist only if the transaction of `context` commits. */
export async function enqueueJobs<Payload>(
  { db, tenantId }: TenantContext,
  job: JobDefinition<Payload>,
  calls: (EnqueueOptions & { payload: Payload })[],
): Promise<void> {
  if (calls.length === 0) return;
  const rows = calls.map(({ payload, key, priority = 0, delayMs = 0 }) => ({
    payload: { tenantId, payload },
    key: key === undefined ? null : `${job.name}:${tenantId}:${key}`,
    priority,
    delayMs,
  }));
  await sql`SELECT enqueue_job(${job.name}, payload, key, priority, "delayMs", ${job.maxAttempts})
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS calls (payload json, key text, priority int, "delayMs" int)`.execute(
    db,
  );
}

export function enqueueJob<Payload>(
  context: TenantContext,
  job: JobDefinition<Payload>,
  payload: Payload,
  options?: EnqueueOptions,
): Promise<void> {
  return enqueueJobs(context, job, [{ ...options, payload }]);
}
