export const SESSION_LIFETIME_MS = 24 * 60 * 60_000;
export const IDLE_LOCK_TIMEOUT_MS = 15 * 60_000;
export const REAUTH_TOKEN_LIFETIME_MS = 2 * 60_000;
