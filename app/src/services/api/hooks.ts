import type {
  RouteDefinition,
  RouteInput,
  RouteOutput,
} from '@sagitta/core/api/defineRoute.ts';
import type { Page } from '@sagitta/core/api/pagination.ts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSessionStore } from '../../store/sessionStore.ts';
import { showErrorToast } from '../../utils/toasts.ts';
import { callApi } from './client.ts';
import { buildQueryKey, invalidateRoutes, queryClient } from './queryClient.ts';

export type ApiQuery<Route extends RouteDefinition> = UseQueryResult<
  RouteOutput<Route>
>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
export type ApiMutation<Route extends RouteDefinition> = UseMutationResult<
  RouteOutput<Route>,
  Error,
  RouteInput<Route>
>;

type PageItem<Route extends RouteDefinition> =
  RouteOutput<Route> extends Page<infer Item> ? Item : never;

export function buildQueryOptions<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  tenantId: string | null,
): Pick<UseQueryOptions<RouteOutput<Route>>, 'queryKey' | 'queryFn'> {
  return {
    queryKey: buildQueryKey(route, input),
    queryFn: ({ signal }) => callApi(route, input, { signal, tenantId }),
  };
}

export function useApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  options: Omit<UseQueryOptions<RouteOutput<Route>>, 'queryKey'> = {},
): ApiQuery<Route> {
  const tenantId = useSessionStore((session) => session.tenantId);
  return useQuery({ ...buildQueryOptions(route, input, tenantId), ...options });
}

/** For a route whose only input is the path's `id`. Idle without `id`. */
export function useRecordQuery<Route extends RouteDefinition>(
  route: Route,
  id: string | null | undefined,
  options?: Omit<UseQueryOptions<RouteOutput<Route>>, 'queryKey' | 'enabled'>,
): ApiQuery<Route> {
  const input = { params: { id: id ?? '' } } as RouteInput<Route>;
  return useApiQuery(route, input, { ...options, enabled: Boolean(id) });
}

/** Starts the query that a screen is about to make, ahead of that screen's rendering. */
export function startApiQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
): void {
  // The screen shows a failure.
  queryClient
    .query({
      queryKey: buildQueryKey(route, input),
      queryFn: ({ signal }) => callApi(route, input, { signal }),
    })
    .catch(() => undefined);
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

interface PagedQueryOptions extends Pick<UseQueryOptions, 'meta'> {
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Shows the last input's rows while the next loads. For filters, never for another patient. */
  keepsPreviousRows?: boolean;
}

/** Follows `nextCursor`, which goes into the route's body if it has one, else its query. */
export function usePagedQuery<Route extends RouteDefinition>(
  route: Route,
  input: RouteInput<Route>,
  { keepsPreviousRows, ...options }: PagedQueryOptions = {},
): PagedQuery<PageItem<Route>> {
  const tenantId = useSessionStore((session) => session.tenantId);
  return useInfiniteQuery({
    queryKey: [...buildQueryKey(route, input), 'pages'],
    queryFn: ({ signal, pageParam: cursor }) => {
      const part = route.body ? 'body' : 'query';
      const values = (input as Record<string, object>)[part];
      const pageInput = { ...input, [part]: { ...values, cursor } };
      return callApi(route, pageInput, { signal, tenantId }) as Promise<
        Page<PageItem<Route>>
      >;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepsPreviousRows ? keepPreviousData : undefined,
    ...options,
  });
}

interface ApiMutationOptions<Route extends RouteDefinition> {
  /** Routes whose cached results the call outdates. A failure refetches them too. */
  invalidates?: RouteDefinition[];
  /** Not called if the user has switched tenant meanwhile. */
  onSuccess?: (result: RouteOutput<Route>, input: RouteInput<Route>) => void;
}

/**
 * `mutate` shows a failure as a toast, with a retry where that may help.
 * `mutateAsync` rejects and leaves the failure to its caller, such as `useSubmit`.
 */
export function useApiMutation<Route extends RouteDefinition>(
  route: Route,
  { invalidates = [], onSuccess }: ApiMutationOptions<Route> = {},
): ApiMutation<Route> {
  const tenantId = useSessionStore((session) => session.tenantId);
  const mutation = useMutation({
    mutationFn: (input: RouteInput<Route>) =>
      callApi(route, input, { tenantId }),
    onSuccess(result, input) {
      if (useSessionStore.getState().tenantId !== tenantId) return;
      onSuccess?.(result, input);
    },
    onSettled: () => invalidateRoutes(...invalidates),
  });
  const mutate: ApiMutation<Route>['mutate'] = (...parameters) => {
    mutation.mutateAsync(...parameters).catch((error: unknown) => {
      showErrorToast(error, () => mutate(...parameters));
    });
  };
  return { ...mutation, mutate };
}

export function createMutationHook<Route extends RouteDefinition>(
  route: Route,
  options?: ApiMutationOptions<Route>,
): () => ApiMutation<Route> {
  return function useRouteMutation() {
    return useApiMutation(route, options);
  };
}
