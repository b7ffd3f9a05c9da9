import { once } from 'node:events';
import type { Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { StartupError } from '../startupErrors.ts';

/** Returns `host:port`, which is new information if `port` is 0. */
export async function startListening(
  server: Server,
  host: string,
  port: number,
  settingNames: string,
): Promise<string> {
  server.listen(port, host);
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on ${settingNames}: ${error.message}`,
    );
  });
  const address = server.address() as AddressInfo;
  return `${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}
