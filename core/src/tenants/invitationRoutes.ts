import { z } from 'zod';
import { defineRoute } from '../api/defineRoute.ts';
import { idParamsSchema, idSchema } from '../api/fields.ts';
import { createPageSchema } from '../api/pagination.ts';
import {
  invitationSchema,
  newInvitationSchema,
  ownInvitationSchema,
  ownMembershipSchema,
} from './schemas.ts';

const tenantParamsSchema = z.object({ tenantId: idSchema });

export const invitationRoutes = {
  listInvitations: defineRoute({
    method: 'GET',
    path: '/invitations',
    summary: 'List the unanswered invitations, expired ones included',
    access: 'tenant:manage',
    response: createPageSchema(invitationSchema),
  }),
  createInvitation: defineRoute({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite an e-mail address with a role and locations',
    access: 'tenant:manage',
    body: newInvitationSchema,
    response: invitationSchema,
  }),
  resendInvitation: defineRoute({
    method: 'POST',
    path: '/invitations/:id/resend',
    summary: 'Send an invitation again, with a new expiry',
    access: 'tenant:manage',
    params: idParamsSchema,
    response: invitationSchema,
  }),
  revokeInvitation: defineRoute({
    method: 'DELETE',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    access: 'tenant:manage',
    params: idParamsSchema,
  }),
  listOwnInvitations: defineRoute({
    method: 'GET',
    path: '/me/invitations',
    summary: "List the pending invitations to the caller's address",
    access: 'session',
    response: createPageSchema(ownInvitationSchema),
  }),
  acceptInvitation: defineRoute({
    method: 'POST',
    path: '/me/invitations/:tenantId/accept',
    summary: "Accept a tenant's invitation",
    access: 'session',
    params: tenantParamsSchema,
    response: ownMembershipSchema,
  }),
  declineInvitation: defineRoute({
    method: 'DELETE',
    path: '/me/invitations/:tenantId',
    summary: "Decline a tenant's invitation",
    access: 'session',
    params: tenantParamsSchema,
  }),
};
