import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import type { Visit, VisitSummary } from '@sagitta/core/visits/schemas.ts';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  useRecordQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { setRouteData } from './api/queryClient.ts';
import { cacheCase } from './caseService.ts';

type Routes = typeof visitRoutes;

const VISIT_MUTATION_OPTIONS = {
  invalidates: [
    visitRoutes.listVisits,
    patientRoutes.listTimeline,
    appointmentRoutes.getAppointment,
  ],
  onSuccess(visit: Visit): void {
    setRouteData(visitRoutes.getVisit, { params: { id: visit.id } }, visit);
  },
};

const ORDER_MUTATION_OPTIONS = {
  invalidates: [visitRoutes.listVisitCases, patientRoutes.listTimeline],
  onSuccess: cacheCase,
};

export function useVisitsQuery(
  locationId: string | undefined,
): PagedQuery<VisitSummary> {
  return usePagedQuery(
    visitRoutes.listVisits,
    { query: { locationId } },
    { meta: { refetchOn: ['visit:updated', 'patient:updated'] } },
  );
}

/** Idle without `visitId`. */
export function useVisitQuery(
  visitId: string | undefined,
): ApiQuery<Routes['getVisit']> {
  return useRecordQuery(visitRoutes.getVisit, visitId, {
    meta: { refetchOn: ['visit:updated', 'patient:updated'] },
  });
}

export function useVisitCasesQuery(
  id: string,
): ApiQuery<Routes['listVisitCases']> {
  return useApiQuery(
    visitRoutes.listVisitCases,
    { params: { id } },
    { meta: { refetchOn: ['case:updated'] } },
  );
}

export function fetchVisit(id: string): Promise<Visit> {
  return callApi(visitRoutes.getVisit, { params: { id } });
}

export function fetchOrder(caseId: string): Promise<Case> {
  return callApi(caseRoutes.getCase, { params: { id: caseId } });
}

export const useCreateVisitMutation = createMutationHook(
  visitRoutes.createVisit,
  VISIT_MUTATION_OPTIONS,
);

export const useUpdateVisitMutation = createMutationHook(
  visitRoutes.updateVisit,
  VISIT_MUTATION_OPTIONS,
);

export const useOrderStudyMutation = createMutationHook(
  visitRoutes.orderStudy,
  ORDER_MUTATION_OPTIONS,
);

export const useUpdateOrderMutation = createMutationHook(
  visitRoutes.updateOrder,
  ORDER_MUTATION_OPTIONS,
);
