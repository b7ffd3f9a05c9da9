import type {
  RouteDefinition,
  RouteInput,
  RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import { ApiError } from './ApiError.ts';
import { callApi } from './client.ts';

/** Sends a few megabytes from memory to a route with `bodyContentType` and no other input. */
export async function postBytes<
  Route extends RouteDefinition & { bodyContentType: string },
>(
  route: Route,
  bytes: Uint8Array,
  options: { timeout: number; tenantId?: string | null; signal?: AbortSignal },
): Promise<RouteOutput<Route>> {
  const result = await callApi(route, {} as RouteInput<Route>, {
    ...options,
    // axios would send a view's whole buffer.
    data: new Uint8Array(bytes).buffer,
    headers: { 'Content-Type': route.bodyContentType },
  });
  // A captive portal answers 200 too.
  if (route.response?.safeParse(result).error)
    throw new ApiError('service_unavailable');
  return result;
}
