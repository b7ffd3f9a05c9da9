import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Returns `host:port`. The system chooses the port. */
export async function listenOnLoopback(server: {
  listen: (port: number, host: string) => Server;
}): Promise<string> {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return `127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
