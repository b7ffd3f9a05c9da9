import type { IncomingMessage } from 'node:http';

/**
 * Refuses a WebSocket that another site's page opens. Programs send no
 * `Origin`, and React Native sends that of the address it connects to.
 */
export function isAllowedOrigin(
  { headers: { origin, host } }: IncomingMessage,
  publicUrl: string,
): boolean {
  if (origin === undefined) return true;
  const requestOrigin = URL.parse(origin)?.origin;
  if (!requestOrigin) return false;
  const targetUrl = URL.parse(`${new URL(publicUrl).protocol}//${host}`);
  return requestOrigin === publicUrl || requestOrigin === targetUrl?.origin;
}
