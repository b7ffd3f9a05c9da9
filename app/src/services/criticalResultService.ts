import { criticalResultRoutes as routes } from '@sagitta/core/criticalResults/routes.ts';
import type {
  CriticalResult,
  PendingResult,
} from '@sagitta/core/criticalResults/schemas.ts';
import { useSessionStore } from '../store/sessionStore.ts';
import { getVisibleData } from './api/getVisibleData.ts';
import { useApiMutation, useApiQuery, type ApiMutation } from './api/hooks.ts';

/** An alert must also arrive where a proxy blocks WebSockets, and after a failed refetch. */
const POLL_INTERVAL_MS = 30_000;

export function useCriticalResults(caseId: string): CriticalResult[] {
  const query = useApiQuery(
    routes.listCriticalResults,
    { params: { id: caseId } },
    { meta: { refetchOn: ['criticalResult:updated'], caseId } },
  );
  return getVisibleData(query)?.items ?? [];
}

export function usePendingResults(): PendingResult[] {
  const isLocked = useSessionStore((session) => session.isLocked);
  const query = useApiQuery(
    routes.listPendingResults,
    {},
    {
      refetchInterval: POLL_INTERVAL_MS,
      refetchIntervalInBackground: true,
      enabled: !isLocked,
      staleTime: 0,
      meta: { refetchOn: ['criticalResult:updated'] },
    },
  );
  return getVisibleData(query)?.items ?? [];
}

export function useCriticalResultMutation<
  Name extends
    'flagCriticalResult' | 'acknowledgeCriticalResult' | 'recordPhoneCall',
>(routeName: Name): ApiMutation<(typeof routes)[Name]> {
  return useApiMutation(routes[routeName], {
    invalidates: [routes.listCriticalResults, routes.listPendingResults],
  });
}
