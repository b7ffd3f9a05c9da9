import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Stays below the ephemeral range, where an outgoing connection could take the port during a restart. */
export function findFreePort(): Promise<number> {
  return getPort({
    host: '127.0.0.1',
    port: portNumbers(randomInt(20_000, 32_000), 32_767),
  });
}
