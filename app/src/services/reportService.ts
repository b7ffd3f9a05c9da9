import { authRoutes } from '@sagitta/core/auth/routes.ts';
import { caseRoutes } from '@sagitta/core/cases/routes.ts';
import type { Case } from '@sagitta/core/cases/schemas.ts';
import { reportRoutes } from '@sagitta/core/reports/routes.ts';
import type {
  Draft,
  DraftUpdate,
  Macro,
  NewSignature,
  ReportTemplate,
  SignedReport,
} from '@sagitta/core/reports/schemas.ts';
import { worklistRoutes } from '@sagitta/core/worklist/routes.ts';
import { hasErrorCode } from './api/ApiError.ts';
import { callApi } from './api/client.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  useRecordQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { invalidateRoutes, setRouteData } from './api/queryClient.ts';
import { cacheCase } from './caseService.ts';

type Routes = typeof reportRoutes;

export function useSignedReportQuery(
  caseId: string,
): ApiQuery<Routes['getSignedReport']> {
  return useApiQuery(
    reportRoutes.getSignedReport,
    { params: { id: caseId } },
    // Each fetch is an audit event, so only a change of the case repeats it.
    {
      meta: { refetchOn: ['case:updated', 'criticalResult:updated'], caseId },
      refetchOnWindowFocus: false,
    },
  );
}

function cacheSignedReport({ report }: { report: SignedReport }): void {
  const params = { id: report.caseId };
  setRouteData(reportRoutes.getSignedReport, { params }, { report });
}

/** Shows a new signature without waiting for the refetch. */
export function cacheSignature(caseDetail: Case, report: SignedReport): void {
  cacheSignedReport({ report });
  cacheCase({
    ...caseDetail,
    status: report.status === 'preliminary' ? 'preliminary' : 'final',
  });
  invalidateRoutes(caseRoutes.getCase, worklistRoutes.searchCases);
}

export async function requestReauthToken(password: string): Promise<string> {
  const result = await callApi(authRoutes.reauthenticate, {
    body: { password },
  });
  return result.reauthToken;
}

export interface DraftApi {
  openDraft: () => Promise<Draft>;
  getDraft: () => Promise<Draft>;
  saveDraft: (update: DraftUpdate) => Promise<{ draftRevision: number }>;
  signReport: (
    signature: NewSignature,
  ) => Promise<{ report: SignedReport; draftRevision: number }>;
}

/** These refusals mean that the case has changed, even if its socket event was missed. */
function refreshOutdatedCase(error: unknown): never {
  if (
    hasErrorCode(
      error,
      'not_found',
      'not_assignee',
      'report_final',
      'invalid_case_status',
      'images_not_acknowledged',
    )
  ) {
    invalidateRoutes(caseRoutes.getCase);
  }
  throw error;
}

export function createDraftApi(
  tenantId: string | null,
  caseId: string,
): DraftApi {
  const params = { id: caseId };
  const options = { tenantId };
  return {
    openDraft: () =>
      callApi(reportRoutes.openDraft, { params }, options).catch(
        refreshOutdatedCase,
      ),
    getDraft: () =>
      callApi(reportRoutes.getDraft, { params }, options).catch(
        refreshOutdatedCase,
      ),
    saveDraft: (body) =>
      callApi(reportRoutes.saveDraft, { params, body }, options).catch(
        refreshOutdatedCase,
      ),
    signReport: (body) =>
      callApi(reportRoutes.signReport, { params, body }, options).catch(
        refreshOutdatedCase,
      ),
  };
}

export const useSignAddendumMutation = createMutationHook(
  reportRoutes.signAddendum,
  {
    invalidates: [caseRoutes.getCase, worklistRoutes.searchCases],
    onSuccess: cacheSignedReport,
  },
);

export function useTemplatesQuery(): PagedQuery<ReportTemplate> {
  return usePagedQuery(
    reportRoutes.listTemplates,
    {},
    { meta: { refetchOn: ['tenant:updated'] } },
  );
}

/** Not cached, because a form takes its default values from it. */
export function useTemplateQuery(
  id: string | undefined,
): ApiQuery<Routes['getTemplate']> {
  return useRecordQuery(reportRoutes.getTemplate, id, { gcTime: 0 });
}

export function fetchTemplate(id: string): Promise<ReportTemplate> {
  return callApi(reportRoutes.getTemplate, { params: { id } });
}

const TEMPLATE_MUTATION = { invalidates: [reportRoutes.listTemplates] };

export const useCreateTemplateMutation = createMutationHook(
  reportRoutes.createTemplate,
  TEMPLATE_MUTATION,
);

export const useUpdateTemplateMutation = createMutationHook(
  reportRoutes.updateTemplate,
  TEMPLATE_MUTATION,
);

export const useDeleteTemplateMutation = createMutationHook(
  reportRoutes.deleteTemplate,
  TEMPLATE_MUTATION,
);

export function useMacrosQuery(): PagedQuery<Macro> {
  return usePagedQuery(reportRoutes.listMacros, {});
}

const MACRO_MUTATION = { invalidates: [reportRoutes.listMacros] };

export const useSaveMacroMutation = createMutationHook(
  reportRoutes.saveMacro,
  MACRO_MUTATION,
);

export const useDeleteMacroMutation = createMutationHook(
  reportRoutes.deleteMacro,
  MACRO_MUTATION,
);
