import { appointmentRoutes } from '@sagitta/core/appointments/routes.ts';
import { billingRoutes } from '@sagitta/core/billing/routes.ts';
import { correctionRoutes } from '@sagitta/core/corrections/routes.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { visitRoutes } from '@sagitta/core/visits/routes.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import {
  createMutationHook,
  useApiMutation,
  type ApiMutation,
} from './api/hooks.ts';

const DELETION_ROUTES = {
  patient: correctionRoutes.deletePatient,
  appointment: correctionRoutes.deleteAppointment,
  visit: correctionRoutes.deleteVisit,
  case: correctionRoutes.deleteCase,
  invoice: correctionRoutes.deleteInvoice,
};

export type DeletableKind = keyof typeof DELETION_ROUTES;

const LIST_ROUTES = [
  patientRoutes.searchPatients,
  patientRoutes.listTimeline,
  appointmentRoutes.listAppointments,
  appointmentRoutes.listBusyDates,
  visitRoutes.listVisits,
  visitRoutes.listVisitCases,
  worklistRoutes.searchCases,
  billingRoutes.searchInvoices,
];

export function useDeleteRecordMutation(
  kind: DeletableKind,
): ApiMutation<(typeof DELETION_ROUTES)[DeletableKind]> {
  return useApiMutation(DELETION_ROUTES[kind], { invalidates: LIST_ROUTES });
}

export const useMergePatientsMutation = createMutationHook(
  correctionRoutes.mergePatients,
  { invalidates: [...LIST_ROUTES, patientRoutes.getPatient] },
);
