import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import { headerTextSchema } from '../dicom/header.ts';
import {
  createdApiKeySchema,
  heartbeatSchema,
  locationReceptionSchema,
  newApiKeySchema,
  receiverUpdateSchema,
  reviewResolutionSchema,
  studyCompletionSchema,
  studyReviewSchema,
  studyReviewSummarySchema,
} from './schemas.ts';

const MAX_UID_LIST_BYTES = 16 * 1024 * 1024;

const missingInstancesSchema = z.object({
  missingSopInstanceUids: z.array(z.string()),
});

export const receptionRoutes = {
  storeInstances: defineRoute({
    method: 'POST',
    path: '/dicomweb/studies',
    summary: 'Store instances of any studies (STOW-RS, DICOM PS3.18 10.5)',
    access: 'apiKey',
    rateClass: 'bulk',
    bodyContentType: 'multipart/related',
    responseContentType: 'application/dicom+json',
  }),
  storeStudyInstances: defineRoute({
    method: 'POST',
    path: '/dicomweb/studies/:studyInstanceUid',
    summary: 'Store instances of one study (STOW-RS, DICOM PS3.18 10.5)',
    access: 'apiKey',
    rateClass: 'bulk',
    params: z.object({ studyInstanceUid: headerTextSchema }),
    bodyContentType: 'multipart/related',
    responseContentType: 'application/dicom+json',
  }),
  /** Takes the encodings and `UPLOAD_HEADERS` of `uploadFile`. Status 204 means that the file is durable. */
  receiveInstance: defineRoute({
    method: 'POST',
    path: '/gateway/instances',
    summary: 'Store one DICOM file of a study that the sender will complete',
    access: 'apiKey',
    rateClass: 'bulk',
    bodyContentType: 'application/dicom',
  }),
  findMissingInstances: defineRoute({
    method: 'POST',
    path: '/gateway/missing-instances',
    summary: "List which of a study's instances the server lacks",
    access: 'apiKey',
    body: studyCompletionSchema.omit({ refusedInstances: true }),
    maxBodyBytes: MAX_UID_LIST_BYTES,
    response: missingInstancesSchema,
  }),
  completeReceivedStudy: defineRoute({
    method: 'POST',
    path: '/gateway/complete-study',
    summary: 'Complete a study, unless the server lacks one of its instances',
    access: 'apiKey',
    body: studyCompletionSchema,
    maxBodyBytes: MAX_UID_LIST_BYTES,
    response: missingInstancesSchema,
  }),
  recordHeartbeat: defineRoute({
    method: 'POST',
    path: '/gateway/heartbeat',
    summary: "Report a gateway's state",
    access: 'apiKey',
    body: heartbeatSchema,
  }),

  listLocationReceptions: defineRoute({
    method: 'GET',
    path: '/reception/locations',
    summary: "List each location's receiver, API keys and gateways",
    access: 'tenant:manage',
    response: z.object({ locations: z.array(locationReceptionSchema) }),
  }),
  updateReceiver: defineRoute({
    method: 'PUT',
    path: '/locations/:id/receiver',
    summary: "Set a location's DICOM receiver and scanners",
    access: 'tenant:manage',
    params: idParamsSchema,
    body: receiverUpdateSchema,
    response: locationReceptionSchema,
  }),
  createApiKey: defineRoute({
    method: 'POST',
    path: '/locations/:id/api-keys',
    summary: 'Create an API key that sends studies to a location',
    access: 'tenant:manage',
    params: idParamsSchema,
    body: newApiKeySchema,
    response: createdApiKeySchema,
  }),
  revokeApiKey: defineRoute({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key, and stop monitoring its gateway',
    access: 'tenant:manage',
    params: idParamsSchema,
  }),

  listStudyReviews: defineRoute({
    method: 'GET',
    path: '/study-reviews',
    summary:
      'List the studies that need review, by priority, then oldest first',
    access: 'cases:write',
    query: z.object(pageRequestShape),
    response: createPageSchema(studyReviewSummarySchema),
  }),
  countStudyReviews: defineRoute({
    method: 'GET',
    path: '/study-reviews/count',
    summary: 'Count the studies that need review',
    access: 'cases:write',
    response: z.object({ count: z.int(), statCount: z.int() }),
  }),
  getStudyReview: defineRoute({
    method: 'GET',
    path: '/study-reviews/:id',
    summary: 'Get a study that needs review, with its candidates',
    access: 'cases:write',
    params: idParamsSchema,
    response: studyReviewSchema,
  }),
  resolveStudyReview: defineRoute({
    method: 'POST',
    path: '/study-reviews/:id/resolve',
    summary: 'Give a waiting study its order or patient, or discard it',
    access: 'cases:write',
    params: idParamsSchema,
    body: reviewResolutionSchema,
    response: z.object({ caseId: idSchema.nullable() }),
  }),
};
