import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** Unlike `fetch`, it can declare a `Content-Length` of which it sends only `firstBytes`. */
export async function sendPartialRequest(url, { firstBytes, ...options }) {
  const request = http.request(url, {
    agent: false,
    signal: AbortSignal.timeout(30_000),
    ...options,
  });
  request.write(firstBytes);
  const [response] = await once(request, 'response');
  const body = await text(response);
  request.destroy();
  return { status: response.statusCode, body };
}
