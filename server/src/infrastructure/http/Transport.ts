import type {
  IncomingMessage,
  RequestListener,
  Server,
  ServerOptions,
} from 'node:http';

/** How requests reach the server. */
export interface Transport {
  /** What the server itself speaks, whatever a proxy in front of it does. */
  readonly protocol: 'http' | 'https';
  /** Of the certificate in use, if the server has one. */
  readonly certificateExpiresAt?: Date;
  createHttpServer(options: ServerOptions, listener: RequestListener): Server;
  /** Whether the request was protected on its way from the client. */
  isSecureRequest(request: IncomingMessage): boolean;
}
