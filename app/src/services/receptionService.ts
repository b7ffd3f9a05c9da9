import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import { HEARTBEAT_INTERVAL_SECONDS } from '@sagitta/core/reception/limits.ts';
import type { StudyReviewSummary } from '@sagitta/core/reception/schemas.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { useEffect } from 'react';
import { usePermission } from '../store/memberContext.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { subscribeToServerEvent } from './realtimeService.ts';

type Routes = typeof receptionRoutes;

const RECEPTION_OPTIONS = {
  invalidates: [receptionRoutes.listLocationReceptions],
};

/** Polls, because the use of a key raises no event. */
export function useLocationReceptionsQuery(): ApiQuery<
  Routes['listLocationReceptions']
> {
  return useApiQuery(
    receptionRoutes.listLocationReceptions,
    {},
    {
      refetchInterval: HEARTBEAT_INTERVAL_SECONDS * 1000,
      meta: { refetchOn: ['reception:updated'] },
    },
  );
}

export const useUpdateReceiverMutation = createMutationHook(
  receptionRoutes.updateReceiver,
  RECEPTION_OPTIONS,
);

export const useCreateApiKeyMutation = createMutationHook(
  receptionRoutes.createApiKey,
  RECEPTION_OPTIONS,
);

export const useRevokeApiKeyMutation = createMutationHook(
  receptionRoutes.revokeApiKey,
  RECEPTION_OPTIONS,
);

export function useStudyReviewsQuery(): PagedQuery<StudyReviewSummary> {
  return usePagedQuery(
    receptionRoutes.listStudyReviews,
    { query: {} },
    { meta: { refetchOn: ['studyReview:updated'] } },
  );
}

/** Idle for a member who can't review. */
export function useStudyReviewCountQuery(): ApiQuery<
  Routes['countStudyReviews']
> {
  const route = receptionRoutes.countStudyReviews;
  return useApiQuery(
    route,
    {},
    {
      enabled: usePermission(route.access),
      meta: { refetchOn: ['studyReview:updated'] },
    },
  );
}

/** Each fetch is audited, so other reviews' events cause none. */
export function useStudyReviewQuery(
  id: string,
): ApiQuery<Routes['getStudyReview']> {
  const query = useApiQuery(
    receptionRoutes.getStudyReview,
    { params: { id } },
    // An empty list still refetches after a reconnect.
    { refetchOnWindowFocus: false, staleTime: 0, meta: { refetchOn: [] } },
  );
  const { refetch } = query;
  useEffect(
    () =>
      subscribeToServerEvent('studyReview:updated', ({ studyReviewId }) => {
        if (studyReviewId === id) void refetch();
      }),
    [id, refetch],
  );
  return query;
}

/** The cases that await images and match `mrn`. Idle without it. */
export function useOpenOrdersQuery(
  mrn: string | undefined,
  locationId: string,
): PagedQuery<CaseSummary> {
  return usePagedQuery(
    worklistRoutes.searchCases,
    { body: { query: mrn, locationId, statuses: ['uploading'] } },
    { enabled: mrn !== undefined, meta: { refetchOn: ['case:updated'] } },
  );
}

export const useResolveStudyReviewMutation = createMutationHook(
  receptionRoutes.resolveStudyReview,
  {
    invalidates: [
      receptionRoutes.listStudyReviews,
      receptionRoutes.countStudyReviews,
      receptionRoutes.getStudyReview,
      caseRoutes.getCase,
      patientRoutes.searchPatients,
      worklistRoutes.searchCases,
    ],
  },
);
