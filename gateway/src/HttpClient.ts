import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { pipeline, type Readable } from 'node:stream';
import tls from 'node:tls';
import type { Config } from './config.ts';

interface RequestOptions {
  method: string;
  headers: Record<string, string>;
  body?: string | Readable;
}

export type HttpResponse = IncomingMessage & { statusCode: number };

/**
 * Connections to one service. It verifies certificates, follows no redirect and
 * drops a stalled connection. It isn't built on fetch, which fails a slowly
 * read response once Orthanc has sent all of it and closed the connection.
 */
export class HttpClient implements Disposable {
  readonly #baseUrl: string;
  readonly #idleTimeoutMs: number;
  readonly #transport: typeof http | typeof https;
  readonly #agent: http.Agent;
  #isDisposed = false;

  constructor(baseUrl: string, config: Config, proxyUrl?: string) {
    this.#baseUrl = baseUrl;
    this.#idleTimeoutMs = config.IDLE_TIMEOUT_SECONDS * 1000;
    this.#transport = baseUrl.startsWith('https:') ? https : http;
    const options: https.AgentOptions = {
      keepAlive: true,
      timeout: this.#idleTimeoutMs,
      // Orthanc keeps a connection for 1 s, which the default margin uses up.
      agentKeepAliveTimeoutBuffer: 700,
      proxyEnv: { HTTPS_PROXY: proxyUrl },
      // Stated, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn it off.
      rejectUnauthorized: true,
      secureContext: tls.createSecureContext({
        ca: [
          ...tls.getCACertificates('default'),
          ...tls.getCACertificates('system'),
          ...config.caCertificates,
        ],
      }),
    };
    this.#agent = new this.#transport.Agent(options);
  }

  /** The caller must read the response to its end. */
  sendRequest(
    path: string,
    { body, ...options }: RequestOptions,
  ): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      if (this.#isDisposed) throw new Error('HttpClient is disposed');
      const request = this.#transport.request(this.#baseUrl + path, {
        ...options,
        agent: this.#agent,
      });
      request.on('error', reject);
      // A reused socket would otherwise keep the server's keep-alive timeout.
      request.setTimeout(this.#idleTimeoutMs, () => {
        const error = new Error(`no progress for ${this.#idleTimeoutMs} ms`);
        request.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
      });
      request.on('response', (response) => {
        // After an early refusal, the rest of the file is not worth sending.
        response.on('end', () => request.writableEnded || request.destroy());
        resolve(response as HttpResponse);
      });
      if (typeof body === 'object') {
        pipeline(body.on('error', reject), request, () => undefined);
      } else {
        request.end(body);
      }
    });
  }

  /** Aborts the requests in progress. */
  [Symbol.dispose](): void {
    this.#isDisposed = true;
    this.#agent.destroy();
  }
}
