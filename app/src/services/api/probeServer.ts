import { systemRoutes } from '@sagitta/core/system/routes.ts';
import axios from 'axios';
import { getServerUrl } from '../platform/serverUrl';
import { REQUEST_TIMEOUT_MS } from './client.ts';

/** Whether a health route answers "ok". It sends no session. */
export async function probeServer(
  routeName: 'getHealth' | 'getReadiness',
): Promise<boolean> {
  const route = systemRoutes[routeName];
  const response = await axios
    .get(getServerUrl() + route.path, { timeout: REQUEST_TIMEOUT_MS })
    .catch(() => null);
  // A captive portal answers 200 too.
  return route.response.safeParse(response?.data).success;
}
