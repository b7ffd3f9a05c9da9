import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/Database.ts';
import { hashToken } from '../tokens.ts';
import { ApiError } from './ApiError.ts';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
}

/** A limit, and the account or address whose attempts it counts. */
export type RateCounter = readonly [limit: RateLimit, subject: string];

// Each limiter has a timer that deletes expired rows, so it is created once.
const limitersByDatabase = new WeakMap<
  Database,
  Map<string, RateLimiterPostgres>
>();

function getLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  const limiters =
    limitersByDatabase.get(database) ?? new Map<string, RateLimiterPostgres>();
  const limiter =
    limiters.get(limit.name) ??
    new RateLimiterPostgres({
      storeClient: database.pool,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: limit.name,
      points: limit.maxAttempts,
      duration: limit.windowSeconds,
    });
  limitersByDatabase.set(database, limiters.set(limit.name, limiter));
  return limiter;
}

function buildKey(subject: string): string {
  return hashToken(subject).toString('base64url');
}

/**
 * Counts one attempt on each counter in order, and throws `rate_limited` at the
 * first that is exhausted. Never call it inside a transaction.
 */
export async function consumeAttempt(
  database: Database,
  counters: RateCounter[],
): Promise<void> {
  for (const [limit, subject] of counters) {
    try {
      await getLimiter(database, limit).consume(buildKey(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ApiError(
        'rate_limited',
        `${limit.name} permits ${limit.maxAttempts} attempts in ${limit.windowSeconds} s`,
        {
          details: { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
        },
      );
    }
  }
}

export async function getAttemptCount(
  database: Database,
  [limit, subject]: RateCounter,
): Promise<number> {
  const state = await getLimiter(database, limit).get(buildKey(subject));
  return state?.consumedPoints ?? 0;
}

export async function refundAttempt(
  database: Database,
  counters: RateCounter[],
): Promise<void> {
  for (const [limit, subject] of counters) {
    await getLimiter(database, limit).reward(buildKey(subject));
  }
}

export async function resetCounters(
  database: Database,
  counters: RateCounter[],
): Promise<void> {
  for (const [limit, subject] of counters) {
    await getLimiter(database, limit).delete(buildKey(subject));
  }
}

/** Limits how often `runAttempt` may reject. It is counted first, so parallel calls gain nothing. */
export async function limitFailures<Result>(
  database: Database,
  counters: RateCounter[],
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(database, counters);
  const result = await runAttempt();
  await refundAttempt(database, counters);
  return result;
}
