import { buildRoutePath } from '@sagitta/core/api/buildRoutePath.ts';
import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import type {
  ReceivedGrant,
  ShareLink,
} from '@sagitta/core/sharing/schemas.ts';
import i18next from 'i18next';
import { showErrorToast, showSuccessToast } from '../utils/toasts.ts';
import {
  createMutationHook,
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from './api/hooks.ts';
import { getServerUrl } from './platform/serverUrl';
import { openExternalUrl } from './platform/shareChannels';

type Routes = typeof sharingRoutes;

const LINK_LISTS = [
  sharingRoutes.listCaseShareLinks,
  sharingRoutes.listActiveShareLinks,
];
const GRANT_LISTS = [
  sharingRoutes.listCaseGrants,
  sharingRoutes.listGrantRecipients,
];

export function useCaseLinksQuery(caseId: string): PagedQuery<ShareLink> {
  return usePagedQuery(
    sharingRoutes.listCaseShareLinks,
    { params: { id: caseId }, query: {} },
    { meta: { refetchOn: ['shareLink:updated', 'case:updated'], caseId } },
  );
}

export function useActiveLinksQuery(): PagedQuery<ShareLink> {
  return usePagedQuery(
    sharingRoutes.listActiveShareLinks,
    { query: {} },
    { meta: { refetchOn: ['shareLink:updated', 'case:updated'] } },
  );
}

export function useCaseGrantsQuery(
  caseId: string,
): ApiQuery<Routes['listCaseGrants']> {
  return useApiQuery(
    sharingRoutes.listCaseGrants,
    { params: { id: caseId } },
    { meta: { refetchOn: ['case:updated'], caseId } },
  );
}

export function useGrantRecipientsQuery(
  caseId: string,
): ApiQuery<Routes['listGrantRecipients']> {
  return useApiQuery(sharingRoutes.listGrantRecipients, {
    params: { id: caseId },
  });
}

export function useReceivedGrantsQuery(): PagedQuery<ReceivedGrant> {
  return usePagedQuery(
    sharingRoutes.listReceivedGrants,
    { query: {} },
    { meta: { refetchOn: ['case:updated'] } },
  );
}

export const useCreateLinkMutation = createMutationHook(
  sharingRoutes.createShareLink,
  { invalidates: LINK_LISTS },
);

export const useRevokeLinkMutation = createMutationHook(
  sharingRoutes.revokeShareLink,
  { invalidates: LINK_LISTS },
);

export const useCreateGrantMutation = createMutationHook(
  sharingRoutes.createCaseGrant,
  {
    invalidates: GRANT_LISTS,
    onSuccess: ({ recipientName: name }) =>
      showSuccessToast(i18next.t('sharing.grants.added', { name })),
  },
);

export const useWithdrawGrantMutation = createMutationHook(
  sharingRoutes.withdrawCaseGrant,
  { invalidates: GRANT_LISTS },
);

/** The browser downloads the zip, so that it streams to disk and not into the app's memory. */
export const useStudyExportMutation = createMutationHook(
  sharingRoutes.createStudyExport,
  {
    onSuccess(params) {
      const path = buildRoutePath(sharingRoutes.downloadStudyExport, {
        params,
      });
      openExternalUrl(getServerUrl() + path).catch(showErrorToast);
    },
  },
);
