import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema, pageRequestShape } from '../api/pagination.ts';
import {
  caseAccessGrantSchema,
  createdShareLinkSchema,
  grantRecipientSchema,
  newShareLinkSchema,
  receivedGrantSchema,
  shareLinkSchema,
} from './schemas.ts';

const pageQuerySchema = z.object(pageRequestShape);

export const sharingRoutes = {
  createShareLink: defineRoute({
    method: 'POST',
    path: '/share-links',
    summary: 'Create an expiring public link to a case',
    access: 'cases:share',
    body: newShareLinkSchema,
    response: createdShareLinkSchema,
  }),
  listCaseShareLinks: defineRoute({
    method: 'GET',
    path: '/cases/:id/share-links',
    summary: "List a case's links, newest first",
    access: 'cases:share',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(shareLinkSchema),
  }),
  listActiveShareLinks: defineRoute({
    method: 'GET',
    path: '/share-links',
    summary: 'List the links that are neither expired nor revoked',
    access: 'tenant:manage',
    query: pageQuerySchema,
    response: createPageSchema(shareLinkSchema),
  }),
  revokeShareLink: defineRoute({
    method: 'DELETE',
    path: '/share-links/:id',
    summary: 'Revoke a link',
    access: 'cases:share',
    params: idParamsSchema,
  }),
  listGrantRecipients: defineRoute({
    method: 'GET',
    path: '/cases/:id/grant-recipients',
    summary: 'List the members with whom the caller can share a case',
    access: 'cases:share',
    params: idParamsSchema,
    response: createPageSchema(grantRecipientSchema),
  }),
  createCaseGrant: defineRoute({
    method: 'POST',
    path: '/cases/:id/grants',
    summary: 'Let a member read a case and join its chat',
    access: 'cases:share',
    params: idParamsSchema,
    body: z.object({ recipientId: idSchema }),
    response: caseAccessGrantSchema,
  }),
  listCaseGrants: defineRoute({
    method: 'GET',
    path: '/cases/:id/grants',
    summary: "List a case's grants",
    access: 'cases:share',
    params: idParamsSchema,
    response: createPageSchema(caseAccessGrantSchema),
  }),
  listReceivedGrants: defineRoute({
    method: 'GET',
    path: '/case-grants',
    summary: 'List the cases that were shared with the caller, newest first',
    access: 'cases:read',
    query: pageQuerySchema,
    response: createPageSchema(receivedGrantSchema),
  }),
  withdrawCaseGrant: defineRoute({
    method: 'DELETE',
    path: '/case-grants/:id',
    summary: 'Withdraw a grant',
    access: 'cases:share',
    params: idParamsSchema,
  }),
  createStudyExport: defineRoute({
    method: 'POST',
    path: '/cases/:id/exports',
    summary: "Get a token that starts the study's download within a minute",
    access: 'cases:share',
    params: idParamsSchema,
    response: z.object({ token: z.string() }),
  }),
  downloadStudyExport: defineRoute({
    method: 'GET',
    path: '/study-exports/:token',
    summary: "Stream a study's original files as a zip",
    access: 'public',
    params: z.object({ token: z.string() }),
    responseContentType: 'application/zip',
  }),
};
