import { createServer } from 'node:http';
import type { Transport } from '@sagitta/server/infrastructure/http/Transport.ts';

export const plainHttpTransport: Transport = {
  protocol: 'http',
  createHttpServer: createServer,
  isSecureRequest: () => true,
};
