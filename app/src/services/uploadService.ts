import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import { patientRoutes } from '@sagitta/core/patients/routes.ts';
import { uploadRoutes } from '@sagitta/core/uploads/routes.ts';
import type {
  MismatchResolution,
  PatientMismatches,
} from '@sagitta/core/uploads/schemas.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import {
  useIsFetching,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { listUnfinishedUploads, uploadQueue } from '../store/uploadStore.ts';
import { applyQueuedUploads } from '../upload/selection/destinations.ts';
import type { SelectedStudy } from '../upload/selection/groupStudies.ts';
import { showErrorToast } from '../utils/toasts.ts';
import {
  createMutationHook,
  useApiMutation,
  useApiQuery,
  type ApiQuery,
} from './api/hooks.ts';
import { buildQueryKey } from './api/queryClient.ts';
import { cacheCase } from './caseService.ts';
import { useSuggestedMrn } from './patientService.ts';

type Routes = typeof uploadRoutes;

const invalidates = [
  caseRoutes.getCase,
  uploadRoutes.getCaseFiles,
  uploadRoutes.getPatientMismatches,
  worklistRoutes.searchCases,
];

/** Idle without `locationId`. */
export function useStudyMatchesQuery(
  { studyInstanceUid, patient, order: { accessionNumber } }: SelectedStudy,
  locationId: string,
): ApiQuery<Routes['findStudyMatches']> {
  return useApiQuery(
    uploadRoutes.findStudyMatches,
    { body: { locationId, studyInstanceUid, accessionNumber, patient } },
    // A refetch could change the preselected option under the user's finger.
    {
      enabled: Boolean(locationId),
      gcTime: 0,
      staleTime: 'static',
      select: (matches) =>
        applyQueuedUploads(matches, studyInstanceUid, listUnfinishedUploads()),
    },
  );
}

/** Starts loading the suggestion beside the matches, before a new patient's form asks for it. */
export function useIsMrnPending(locationId: string): boolean {
  const suggestedMrn = useSuggestedMrn(locationId);
  const fetchCount = useIsFetching({
    queryKey: buildQueryKey(patientRoutes.suggestMrn),
  });
  return suggestedMrn === undefined && fetchCount > 0;
}

export const useCreateCaseMutation = createMutationHook(caseRoutes.createCase, {
  invalidates,
});

export function useCaseFilesQuery(
  caseId: string,
): ApiQuery<Routes['getCaseFiles']> {
  return useApiQuery(
    uploadRoutes.getCaseFiles,
    { params: { id: caseId } },
    { meta: { refetchOn: ['case:updated'], caseId } },
  );
}

export function usePatientMismatchesQuery(
  caseId: string,
): ApiQuery<Routes['getPatientMismatches']> {
  return useApiQuery(
    uploadRoutes.getPatientMismatches,
    { params: { id: caseId } },
    { gcTime: 0, staleTime: 0, meta: { refetchOn: ['case:updated'], caseId } },
  );
}

type MismatchDecision = PatientMismatches['mismatches'][number] &
  MismatchResolution;

/** Also applies the decision to the files that this device has yet to send. */
export function useResolveMismatchMutation(
  caseId: string,
): UseMutationResult<void, Error, MismatchDecision> {
  const { mutateAsync } = useApiMutation(uploadRoutes.resolvePatientMismatch, {
    invalidates,
  });
  return useMutation({
    mutationFn({ mismatchId, resolution, filePatient }: MismatchDecision) {
      const saveResolution = (): Promise<void> =>
        mutateAsync({
          params: { id: caseId },
          body: { mismatchId, resolution },
        });
      return (
        uploadQueue
          .getUpload(caseId)
          ?.resolveMismatch(filePatient, resolution, saveResolution) ??
        saveResolution()
      );
    },
    onError: (error) => showErrorToast(error),
  });
}

export const useCompleteUploadMutation = createMutationHook(
  uploadRoutes.completeUpload,
  { invalidates },
);

export const useAcknowledgeImagesMutation = createMutationHook(
  uploadRoutes.acknowledgeImages,
  { invalidates },
);

export const useMoveCaseMutation = createMutationHook(uploadRoutes.moveCase, {
  invalidates,
  onSuccess: cacheCase,
});
