import { unwatchFile, watchFile } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { Logger } from 'pino';
import proxyAddress from 'proxy-addr';
import type { Config } from '../../config.ts';
import { loadCertificate, type Certificate } from './loadCertificate.ts';
import type { Transport } from './Transport.ts';

const CERTIFICATE_POLL_INTERVAL_MS = 2000;

/** TLS that ends at this process, at one of `TRUSTED_PROXIES`, or at both. */
export class TlsTransport implements Transport {
  readonly protocol;
  readonly #config;
  readonly #logger;
  readonly #isTrustedProxy;
  #certificate: Certificate | null;

  constructor(config: Config, logger: Logger) {
    this.#config = config;
    this.#logger = logger;
    this.#isTrustedProxy = proxyAddress.compile(config.TRUSTED_PROXIES);
    this.#certificate =
      config.PROCESS_ROLE === 'worker' ? null : loadCertificate(config);
    this.protocol = this.#certificate ? ('https' as const) : ('http' as const);
  }

  get certificateExpiresAt(): Date | undefined {
    return this.#certificate?.expiresAt;
  }

  createHttpServer(
    options: http.ServerOptions,
    listener: http.RequestListener,
  ): http.Server {
    if (!this.#certificate) return http.createServer(options, listener);
    const { cert, key } = this.#certificate;
    const server = https.createServer({ ...options, cert, key }, listener);
    const { TLS_CERTIFICATE_FILE = '', TLS_KEY_FILE = '' } = this.#config;
    const handleChange = (): void => this.#reloadCertificate(server);
    // Unlike fs.watch, polling follows the symbolic links that certbot and Kubernetes replace.
    for (const filePath of [TLS_CERTIFICATE_FILE, TLS_KEY_FILE]) {
      watchFile(
        filePath,
        { interval: CERTIFICATE_POLL_INTERVAL_MS, persistent: false },
        handleChange,
      );
      server.once('close', () => unwatchFile(filePath, handleChange));
    }
    return server;
  }

  isSecureRequest({ socket, headers }: http.IncomingMessage): boolean {
    const forwardedProtocols = headers['x-forwarded-proto'];
    // Of a chain of proxies, the first entry describes the client's connection.
    return typeof forwardedProtocols === 'string' &&
      this.#isTrustedProxy(socket.remoteAddress ?? '', 0)
      ? /^(https|wss) *(,|$)/i.test(forwardedProtocols)
      : this.protocol === 'https';
  }

  #reloadCertificate(server: https.Server): void {
    try {
      const certificate = loadCertificate(this.#config);
      if (!certificate || certificate.cert === this.#certificate?.cert) return;
      const { cert, key, expiresAt } = certificate;
      server.setSecureContext({ cert, key });
      this.#certificate = certificate;
      this.#logger.info({ expiresAt }, 'certificate reloaded');
    } catch (error) {
      // A renewal writes two files, and the second change causes another attempt.
      this.#logger.warn(
        { reason: (error as Error).message },
        'certificate not reloaded, the previous one stays in use',
      );
    }
  }
}
