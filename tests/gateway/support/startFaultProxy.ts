import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../../dev/system/listenOnLoopback.ts';

/**
 * An HTTP proxy on loopback. `intercept(request, response)` may delay a request
 * by returning a promise, or answer it in place of the target.
 */
export async function startFaultProxy(targetUrl) {
  const server = http.createServer(async (request, response) => {
    proxy.requests.push(request);
    await proxy.intercept?.(request, response);
    if (response.writableEnded || response.destroyed) return;
    const { method, headers } = request;
    const client = proxy.targetUrl.startsWith('https:') ? https : http;
    const upstream = client.request(
      proxy.targetUrl + request.url,
      { method, headers },
      (reply) => {
        if (response.destroyed) return reply.resume();
        response.writeHead(reply.statusCode, reply.headers);
        pipeline(reply, response, () => undefined);
      },
    );
    upstream.on('error', () => response.destroy());
    pipeline(request, upstream, () => undefined);
  });
  const host = await listenOnLoopback(server);
  const proxy = {
    url: `http://${host}`,
    targetUrl,
    requests: [],
    intercept: undefined,
    listUploads: () => proxy.requests.filter(isUpload),
    /** Holds the uploads that `shouldHold` selects, until the returned function is called. */
    holdUploads: (shouldHold) => {
      const { promise, resolve } = Promise.withResolvers();
      proxy.intercept = (request) =>
        isUpload(request) && shouldHold(request) && promise;
      return resolve;
    },
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
  return proxy;
}

export function isUpload(request) {
  return request.url === '/gateway/instances';
}
