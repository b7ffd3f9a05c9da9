import { systemRoutes } from '@sagitta/core/system/routes.ts';
import { MAX_CASE_BYTES } from '@sagitta/core/uploads/limits.ts';
import {
  REQUEST_INACTIVITY_TIMEOUT_MS,
  KEEP_ALIVE_TIMEOUT_MS,
} from '../infrastructure/http/startApiServer.ts';

/** Logged at start-up, for whoever configures the proxy. */
export const LOAD_BALANCER_REQUIREMENTS = {
  stickySessions: 'not needed',
  webSocketUpgrade: '/socket.io/',
  headers: 'pass Host, and set X-Forwarded-For and X-Forwarded-Proto',
  requestBodies: `allow at least ${MAX_CASE_BYTES / 1024 ** 3} GiB, without buffering`,
  readTimeout: `at least ${REQUEST_INACTIVITY_TIMEOUT_MS / 1000} s`,
  idleConnectionTimeout: `under ${KEEP_ALIVE_TIMEOUT_MS / 1000} s`,
  healthCheck: systemRoutes.getReadiness.path,
};
