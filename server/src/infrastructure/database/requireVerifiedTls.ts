import pg from 'pg';
import { isLoopbackHost } from '../isLoopbackHost.ts';

/** The modes with which an operator asks for less, in so many words. */
const WEAKER_MODE_PATTERN = /[?&]sslmode=(disable|no-verify|verify-ca)(&|$)/;

/**
 * Returns the URL with `sslmode=verify-full`, unless its host is loopback or a
 * Unix socket. Without `sslmode`, pg connects in plain text. Throws if pg
 * can't parse the URL or read a file that it names.
 */
export function requireVerifiedTls(databaseUrl: string): string {
  // The host may also come from a `host` parameter or from PGHOST.
  const { host } = new pg.Client({
    connectionString: appendSslMode(databaseUrl),
  });
  const isLocal = host.startsWith('/') || isLoopbackHost(host);
  return isLocal || WEAKER_MODE_PATTERN.test(databaseUrl)
    ? databaseUrl
    : appendSslMode(databaseUrl);
}

/** pg takes the last of repeated parameters. */
function appendSslMode(url: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}sslmode=verify-full`;
}
