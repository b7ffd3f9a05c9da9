import { receptionRoutes } from '@sagitta/core/reception/routes.ts';
import type { Request } from 'express';
import {
  implementApiKeyRoute,
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import type { DomainModule } from '../services.ts';
import {
  discardBody,
  readUploadRequest,
} from '../uploads/readUploadRequest.ts';
import { createApiKey, revokeApiKey } from './administration/apiKeys.ts';
import {
  gatewayOutageCheck,
  recordHeartbeat,
} from './administration/gateways.ts';
import {
  listLocationReceptions,
  updateReceiver,
} from './administration/locationReceptions.ts';
import {
  completeReceivedStudy,
  findMissingInstances,
} from './completion/declaredCompletion.ts';
import {
  finishInactiveStudyHandler,
  inactiveStudyCheck,
} from './completion/inactivityTimeout.ts';
import type { Transfer } from './receivedStudies.ts';
import { receiveInstance } from './receiveInstance.ts';
import { resolveStudyReview } from './review/resolveStudyReview.ts';
import { statReviewCheck } from './review/reviewAlerts.ts';
import {
  countStudyReviews,
  getStudyReview,
  listStudyReviews,
} from './review/reviewQueries.ts';
import { storeInstances } from './stow/storeInstances.ts';

interface TransferCall extends Omit<Transfer, 'transferStatus'> {
  request: Request;
}

function runTransfer(
  { services, apiKey, request }: TransferCall,
  transferStatus: Transfer['transferStatus'],
  receiveFiles: (transfer: Transfer) => Promise<void>,
): Promise<void> {
  return receiveFiles({ services, apiKey, transferStatus }).finally(() =>
    discardBody(request),
  );
}

export const receptionModule: DomainModule = {
  routes: [
    implementRoute(receptionRoutes.storeInstances, (call) =>
      runTransfer(call, 'awaiting_timeout', (transfer) =>
        storeInstances(transfer, call, null),
      ),
    ),
    implementRoute(receptionRoutes.storeStudyInstances, (call) =>
      runTransfer(call, 'awaiting_timeout', (transfer) =>
        storeInstances(transfer, call, call.params.studyInstanceUid),
      ),
    ),
    implementRoute(receptionRoutes.receiveInstance, (call) =>
      runTransfer(call, 'awaiting_gateway', (transfer) =>
        receiveInstance(transfer, readUploadRequest(call.request)),
      ),
    ),
    implementApiKeyRoute(
      receptionRoutes.findMissingInstances,
      (context, { apiKey, body }) =>
        findMissingInstances(context, apiKey.locationId, body),
    ),
    implementApiKeyRoute(
      receptionRoutes.completeReceivedStudy,
      (context, { services, apiKey, body }) =>
        completeReceivedStudy(context, services, apiKey.locationId, body),
    ),
    implementApiKeyRoute(
      receptionRoutes.recordHeartbeat,
      (context, { apiKey, body }) => recordHeartbeat(context, apiKey.id, body),
    ),

    implementTenantRoute(
      receptionRoutes.listLocationReceptions,
      async (context) => ({ locations: await listLocationReceptions(context) }),
    ),
    implementTenantRoute(
      receptionRoutes.updateReceiver,
      (context, { params, body }) => updateReceiver(context, params.id, body),
    ),
    implementTenantRoute(
      receptionRoutes.createApiKey,
      (context, { params, body }) => createApiKey(context, params.id, body),
    ),
    implementTenantRoute(receptionRoutes.revokeApiKey, (context, { params }) =>
      revokeApiKey(context, params.id),
    ),

    implementTenantRoute(
      receptionRoutes.listStudyReviews,
      (context, { query }) => listStudyReviews(context, query),
    ),
    implementTenantRoute(receptionRoutes.countStudyReviews, countStudyReviews),
    implementTenantRoute(
      receptionRoutes.getStudyReview,
      (context, { params }) => getStudyReview(context, params.id),
    ),
    implementTenantRoute(
      receptionRoutes.resolveStudyReview,
      (context, { services, params, body }) =>
        resolveStudyReview(context, services, params.id, body),
    ),
  ],
  jobs: [finishInactiveStudyHandler],
  checks: [inactiveStudyCheck, statReviewCheck, gatewayOutageCheck],
};
