import tls from 'node:tls';
import { Agent, ProxyAgent, type Dispatcher } from 'undici';
import type { Config } from './config.ts';

/** A connection pool that verifies certificates and drops a stalled connection. It follows no redirect. */
export function createDispatcher(
  config: Config,
  proxyUrl?: string,
): Dispatcher {
  const tlsOptions = {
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
  const options = {
    // Each counts from the last progress, so a long transfer is not cut.
    headersTimeout: config.IDLE_TIMEOUT_SECONDS * 1000,
    bodyTimeout: config.IDLE_TIMEOUT_SECONDS * 1000,
    // Orthanc keeps a connection for 1 s, less than the default margin.
    keepAliveTimeoutThreshold: 700,
    // On connections of their own, STAT files take most of the link from a large routine file.
    allowH2: false,
  };
  return proxyUrl
    ? new ProxyAgent({
        ...options,
        uri: proxyUrl,
        requestTls: tlsOptions,
        proxyTls: tlsOptions,
      })
    : new Agent({ ...options, connect: tlsOptions });
}
