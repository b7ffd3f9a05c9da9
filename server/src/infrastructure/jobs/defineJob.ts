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
  run: (call: JobCall<unknown>) => Promise<void>;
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

/** `run` must be idempotent: a job runs at least once. */
export function implementJob<Payload>(
  { name, pool, payloadSchema }: JobDefinition<Payload>,
  run: (call: JobCall<Payload>) => Promise<void>,
): JobHandler {
  return {
    name,
    pool,
    run: (call) => run({ ...call, payload: payloadSchema.parse(call.payload) }),
  };
}

/** The job exists only if the transaction of `context` commits. */
export async function enqueueJob<Payload>(
  { db, tenantId }: TenantContext,
  job: JobDefinition<Payload>,
  payload: Payload,
  { key, priority = 0, delayMs = 0 }: EnqueueOptions = {},
): Promise<void> {
  const jobKey = key === undefined ? null : `${job.name}:${tenantId}:${key}`;
  await sql`SELECT enqueue_job(
    ${job.name}, ${JSON.stringify({ tenantId, payload })}, ${jobKey},
    ${priority}, ${delayMs}, ${job.maxAttempts}
  )`.execute(db);
}
