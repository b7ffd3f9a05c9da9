import { sharingRoutes } from '@sagitta/core/sharing/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import {
  createCaseGrant,
  listCaseGrants,
  listGrantRecipients,
  listReceivedGrants,
  withdrawCaseGrant,
} from './caseGrants.ts';
import { linkHandlers } from './linkHandlers.ts';
import {
  createShareLink,
  listShareLinks,
  revokeShareLink,
} from './shareLinks.ts';
import { createStudyExport, sendStudyExport } from './studyExports.ts';

export const sharingModule: DomainModule = {
  routes: [
    ...linkHandlers,
    implementRoute(
      sharingRoutes.createShareLink,
      ({ services, member, body }) => createShareLink(services, member, body),
    ),
    implementTenantRoute(
      sharingRoutes.listCaseShareLinks,
      (context, { params, query }) => listShareLinks(context, query, params.id),
    ),
    implementTenantRoute(
      sharingRoutes.listActiveShareLinks,
      (context, { query }) => listShareLinks(context, query),
    ),
    implementTenantRoute(sharingRoutes.revokeShareLink, (context, { params }) =>
      revokeShareLink(context, params.id),
    ),
    implementTenantRoute(
      sharingRoutes.listGrantRecipients,
      (context, { params }) =>
        listGrantRecipients(context, params.id).then(createSinglePage),
    ),
    implementTenantRoute(
      sharingRoutes.createCaseGrant,
      (context, { params, body }) =>
        createCaseGrant(context, params.id, body.recipientId),
    ),
    implementTenantRoute(sharingRoutes.listCaseGrants, (context, { params }) =>
      listCaseGrants(context, params.id).then(createSinglePage),
    ),
    implementTenantRoute(
      sharingRoutes.listReceivedGrants,
      (context, { query }) => listReceivedGrants(context, query),
    ),
    implementTenantRoute(
      sharingRoutes.withdrawCaseGrant,
      (context, { params }) => withdrawCaseGrant(context, params.id),
    ),
    implementRoute(
      sharingRoutes.createStudyExport,
      ({ services, member, params }) =>
        createStudyExport(services, member, params.id),
    ),
    implementRoute(
      sharingRoutes.downloadStudyExport,
      ({ services, response, params }) =>
        sendStudyExport(services, response, params.token),
    ),
  ],
};
