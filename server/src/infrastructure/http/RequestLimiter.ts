import { hash } from 'node:crypto';
import type { RateClass } from '@sagitta/core/api/defineRoute.ts';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../../config.ts';
import { ApiError } from './ApiError.ts';
import { getClientNetwork } from './getClientNetwork.ts';

const WINDOW_SECONDS = 60;
const MAX_KNOWN_CREDENTIALS = 50_000;

/**
 * The rate limit of every request, handshake and socket event. It counts in
 * this process's memory, so it adds no database query, and a refusal costs none.
 */
export class RequestLimiter {
  readonly #limiters: Record<RateClass, RateLimiterMemory>;
  /** By the hash of a credential that has been accepted. */
  readonly #callerIds = new LRUCache<string, string>({
    max: MAX_KNOWN_CREDENTIALS,
  });

  constructor(config: Config) {
    const createLimiter = (points: number): RateLimiterMemory =>
      new RateLimiterMemory({ points, duration: WINDOW_SECONDS });
    this.#limiters = {
      standard: createLimiter(config.RATE_LIMIT_PER_MINUTE),
      bulk: createLimiter(config.BULK_RATE_LIMIT_PER_MINUTE),
    };
  }

  /** Throws `rate_limited` past the limit. `subject` is a network, or the id of a session, link or API key. */
  async countRequest(rateClass: RateClass, subject: string): Promise<void> {
    const limiter = this.#limiters[rateClass];
    try {
      await limiter.consume(subject);
    } catch (refusal) {
      const { msBeforeNext } = refusal as RateLimiterRes;
      throw new ApiError(
        'rate_limited',
        `caller exceeds ${limiter.points} ${rateClass} requests in ${WINDOW_SECONDS} s`,
        { details: { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) } },
      );
    }
  }

  /**
   * Counts a request, then calls `authenticate`. A credential counts against the
   * client's network until it has been accepted once, so invented ones gain
   * nothing, and the users behind one address don't share a limit.
   */
  async admitCaller<Caller>(
    rateClass: RateClass,
    client: { ip: string | undefined },
    credential: unknown,
    authenticateCaller: () => Promise<Caller>,
    getCallerId: (caller: Caller) => string | undefined,
  ): Promise<Caller> {
    const key =
      typeof credential === 'string' ? hash('sha256', credential) : undefined;
    const knownCallerId = key && this.#callerIds.get(key);
    await this.countRequest(
      knownCallerId || !key ? rateClass : 'standard',
      knownCallerId ?? getClientNetwork(client),
    );
    const caller = await authenticateCaller();
    if (key && !knownCallerId) this.#callerIds.set(key, getCallerId(caller));
    return caller;
  }
}
