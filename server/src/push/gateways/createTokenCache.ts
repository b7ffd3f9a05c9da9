import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { LRUCache } from 'lru-cache';

/** APNs accepts a renewal after 20 to 60 minutes, and Google's tokens last 60. */
const TOKEN_TTL_MS = 40 * MINUTE_MS;

export interface TokenCache {
  getToken: () => Promise<string>;
  clearToken: () => void;
}

/** Concurrent callers share one call of `createToken`, and a failure isn't cached. */
export function createTokenCache(
  createToken: () => Promise<string>,
): TokenCache {
  const cache = new LRUCache<string, string>({
    max: 1,
    ttl: TOKEN_TTL_MS,
    fetchMethod: createToken,
  });
  return {
    getToken: () => cache.forceFetch('token'),
    clearToken: () => cache.clear(),
  };
}
