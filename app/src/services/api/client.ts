import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import {
  TENANT_HEADER,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import {
  subscribeToUnlock,
  updateSession,
  useSessionStore,
} from '../../store/sessionStore.ts';
import { getServerUrl } from '../platform/serverUrl';
import { ApiError, parseErrorBody } from './ApiError.ts';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Headers of the calls made since the last unlock. An earlier call's 423 is out of date. */
let currentHeaders = new WeakSet<object>();
subscribeToUnlock(() => (currentHeaders = new WeakSet()));

/** Work that can outlive a tenant switch passes the `tenantId` that it started in. */
export function getSessionHeaders(
  tenantId: string | null = useSessionStore.getState().tenantId,
): Record<string, string> {
  const { token } = useSessionStore.getState();
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(tenantId && { [TENANT_HEADER]: tenantId }),
  };
  currentHeaders.add(headers);
  return headers;
}

/**
 * Converts an error response, and applies what it says about the session that sent it.
 * `requestHeaders` is the object that getSessionHeaders returned for the call.
 */
export function handleErrorResponse(
  body: unknown,
  requestHeaders: Record<string, string>,
): ApiError {
  const error = parseErrorBody(body);
  const { Authorization } = getSessionHeaders();
  if (!Authorization || requestHeaders.Authorization !== Authorization) {
    return error;
  }
  if (error.code === 'unauthenticated') {
    updateSession({ isLocked: true, isExpired: true });
  } else if (
    error.code === 'session_locked' &&
    currentHeaders.has(requestHeaders)
  ) {
    updateSession({ isLocked: true });
  }
  return error;
}

/** Rejects with ApiError, unless the call is aborted through `signal`. */
export async function callApi<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  {
    tenantId,
    ...config
  }: AxiosRequestConfig & { tenantId?: string | null } = {},
): Promise<RouteOutput<Route>> {
  const { body, ...urlInput } = input as RouteInput<RouteDefinition>;
  const sessionHeaders = getSessionHeaders(tenantId);
  try {
    const response = await axios.request<RouteOutput<Route>>({
      method: route.method,
      url: getServerUrl() + buildRoutePath(route, urlInput),
      data: body,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...config,
      headers: { ...sessionHeaders, ...config.headers },
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    if (error.response) {
      throw handleErrorResponse(error.response.data, sessionHeaders);
    }
    throw new ApiError(
      error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error',
    );
  }
}
