import { once } from 'node:events';
import http from 'node:http';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { listenOnLoopback } from '../../dev/system/listenOnLoopback.ts';
import { HttpClient } from './HttpClient.ts';

async function startService(handleRequest, idleTimeoutSeconds = 100) {
  const server = http.createServer(handleRequest);
  const host = await listenOnLoopback(server);
  const client = new HttpClient(`http://${host}`, {
    IDLE_TIMEOUT_SECONDS: idleTimeoutSeconds,
    caCertificates: [],
  });
  return {
    sendRequest: (body?) =>
      client.sendRequest('/', { method: 'POST', headers: {}, body }),
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}

test('delivers a response that is read after the server has closed the connection', async () => {
  const bytes = Buffer.alloc(100_000, 7);
  let closed;
  using service = await startService(({ socket }, response) => {
    closed = once(socket, 'close');
    response.end(bytes, () => socket.destroy());
  });
  const response = await service.sendRequest();
  await closed;
  expect((await buffer(response)).equals(bytes)).toBe(true);
});

test("waits on a reused connection for longer than the server's keep-alive timeout", async () => {
  const headers = { Connection: 'keep-alive', 'Keep-Alive': 'timeout=1' };
  const sockets = new Set();
  using service = await startService(({ socket }, response) => {
    sockets.add(socket);
    setTimeout(() => response.writeHead(200, headers).end(), 600);
  });
  await buffer(await service.sendRequest());
  expect((await service.sendRequest()).statusCode).toBe(200);
  expect(sockets.size).toBe(1);
});

test('fails a response that stalls halfway', async () => {
  using service = await startService((_, response) => response.write('a'), 0.2);
  await expect(service.sendRequest().then(buffer)).rejects.toThrow();
});

test('stops sending the body after an early response', async () => {
  using service = await startService((_, response) =>
    response.writeHead(422).end(),
  );
  const body = new PassThrough();
  body.write('a');
  const response = await service.sendRequest(body);
  await buffer(response);
  expect(response.statusCode).toBe(422);
  await expect.poll(() => body.destroyed).toBe(true);
});

test("fails a request with its body's error", async () => {
  const body = new PassThrough();
  body.write('a');
  using service = await startService(() =>
    body.destroy(new Error('source failed')),
  );
  await expect(service.sendRequest(body)).rejects.toThrow('source failed');
});
