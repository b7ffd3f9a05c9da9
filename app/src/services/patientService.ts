import type { RecordEntry } from '@sagitta/core/patients/recordEntries.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import {
  duplicateLookupSchema,
  type DuplicateLookup,
  type Patient,
  type PatientFilter,
  type PatientListItem,
} from '@sagitta/core/patients/schemas.ts';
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

type Routes = typeof patientRoutes;

const MUTATION_OPTIONS = {
  invalidates: [patientRoutes.searchPatients, patientRoutes.suggestMrn],
  onSuccess(patient: Patient): void {
    setRouteData(
      patientRoutes.getPatient,
      { params: { id: patient.id } },
      patient,
    );
  },
};

export function usePatientsQuery(
  filter: PatientFilter,
  limit?: number,
): PagedQuery<PatientListItem> {
  return usePagedQuery(
    patientRoutes.searchPatients,
    { body: { ...filter, limit } },
    { keepsPreviousRows: true, meta: { refetchOn: ['patient:updated'] } },
  );
}

/** Idle without `patientId`. Each fetch is audited, so none happens unprompted. */
export function usePatientQuery(
  patientId: string | undefined,
): ApiQuery<Routes['getPatient']> {
  return useRecordQuery(patientRoutes.getPatient, patientId, {
    refetchOnWindowFocus: false,
  });
}

export function useTimelineQuery(id: string): PagedQuery<RecordEntry> {
  return usePagedQuery(
    patientRoutes.listTimeline,
    { params: { id }, query: {} },
    {
      meta: {
        refetchOn: [
          'appointment:updated',
          'case:updated',
          'invoice:updated',
          'visit:updated',
        ],
      },
    },
  );
}

export function fetchPatient(id: string): Promise<Patient> {
  return callApi(patientRoutes.getPatient, { params: { id } });
}

export function useSuggestedMrn(
  locationId: string | undefined,
): string | undefined {
  return useApiQuery(
    patientRoutes.suggestMrn,
    { query: { locationId: locationId ?? '' } },
    { enabled: Boolean(locationId), gcTime: 0 },
  ).data?.mrn;
}

/** Empty until `lookup` is complete. */
export function useDuplicatePatients(
  lookup: DuplicateLookup,
): PatientListItem[] {
  const { data } = useApiQuery(
    patientRoutes.findDuplicatePatients,
    { body: lookup },
    { enabled: duplicateLookupSchema.safeParse(lookup).success, gcTime: 0 },
  );
  return data?.items ?? [];
}

export const useCreatePatientMutation = createMutationHook(
  patientRoutes.createPatient,
  MUTATION_OPTIONS,
);

export const useUpdatePatientMutation = createMutationHook(
  patientRoutes.updatePatient,
  MUTATION_OPTIONS,
);

export const useLinkPatientMutation = createMutationHook(
  patientRoutes.linkPatient,
  MUTATION_OPTIONS,
);

export const useUnlinkPatientMutation = createMutationHook(
  patientRoutes.unlinkPatient,
  MUTATION_OPTIONS,
);
