import type {
  RouteDefinition,
  RouteInput,
  RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import type { ServerEventName } from '@sagitta/core/api/realtimeEvents.ts';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  subscribeToScopeChange,
  subscribeToUnlock,
  useSessionStore,
} from '../../store/sessionStore.ts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Socket events that make the query stale. */
      refetchOn?: ServerEventName[];
      /** Ignores those events when they concern another case. */
      caseId?: string;
      /** Follows those events behind the lock too. */
      allowsLockedSession?: boolean;
    };
  }
}

// A call is made even when the device seems offline, so that its failure is
// shown with a retry instead of an endless wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      retry: false,
      staleTime: 5000,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

subscribeToScopeChange(() => queryClient.clear());
subscribeToUnlock(() => void queryClient.invalidateQueries());

/** Without `input`, the key matches every query of the route. */
export function buildQueryKey(
  route: RouteDefinition,
  input?: object,
): QueryKey {
  const { tenantId } = useSessionStore.getState();
  const prefix = [tenantId, route.method, route.path];
  return input ? [...prefix, input] : prefix;
}

export function invalidateRoutes(...routes: RouteDefinition[]): void {
  for (const route of routes) {
    void queryClient.invalidateQueries({ queryKey: buildQueryKey(route) });
  }
}

export function setRouteData<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  data: RouteOutput<Route>,
): void {
  queryClient.setQueryData<unknown>(buildQueryKey(route, input), data);
}
