import { once } from 'node:events';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as the user of `api`, and collects `[eventName, payload]` in `events`. */
export async function connectSocket(
  { url, token, tenantId },
  extraHeaders = {},
) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token, tenantId },
    extraHeaders,
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events = [];
  socket.onAny((...event) => events.push(event));
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return { socket, events };
}
