import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { findFreePort } from '../../../dev/system/findFreePort.ts';

/** Stands between the server and a service on loopback. It starts with its port closed. */
export async function startTcpProxy() {
  const port = await findFreePort();
  const sockets = new Set();
  let server;

  function refuseConnections() {
    server?.close();
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  async function acceptConnections(handleSocket) {
    refuseConnections();
    server = createServer((socket) => {
      sockets.add(socket.on('error', () => undefined));
      handleSocket(socket);
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  return {
    host: `127.0.0.1:${port}`,
    refuseConnections,
    /** Accepts connections and never answers. */
    stallConnections: () => acceptConnections((socket) => socket.resume()),
    forwardConnections: (url) =>
      acceptConnections((socket) => {
        const target = connect(Number(new URL(url).port), '127.0.0.1');
        sockets.add(target);
        pipeline(socket, target, socket, () => undefined);
      }),
    /** Leaves the open connections silent in both directions, and still forwards new ones. */
    freezeOpenConnections() {
      for (const socket of sockets) socket.unpipe().pause();
    },
    [Symbol.dispose]: refuseConnections,
  };
}
