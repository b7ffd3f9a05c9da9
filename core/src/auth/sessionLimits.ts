import { DAY_MS, MINUTE_MS } from '../time/durations.ts';

export const SESSION_LIFETIME_MS = DAY_MS;
export const IDLE_LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
export const REAUTH_TOKEN_LIFETIME_MS = 2 * MINUTE_MS;
