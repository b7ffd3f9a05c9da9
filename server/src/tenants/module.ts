import { invitationRoutes } from '@sagitta/core/tenants/invitationRoutes.ts';
import { tenantRoutes } from '@sagitta/core/tenants/routes.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import {
  implementAccountRoute,
  implementRoute,
  implementTenantRoute,
} from '../infrastructure/http/implementRoute.ts';
import { listMasterKeys } from '../infrastructure/storage/MasterKey.ts';
import type { DomainModule } from '../services.ts';
import { createTenant } from './createTenant.ts';
import {
  createInvitation,
  listInvitations,
  renewInvitation,
  revokeInvitation,
} from './invitations.ts';
import { createLocation, listLocations, updateLocation } from './locations.ts';
import { listMemberships, listOwnMemberships } from './memberships.ts';
import {
  acceptInvitation,
  declineInvitation,
  listOwnInvitations,
} from './ownInvitations.ts';
import { sendInvitation } from './sendInvitation.ts';
import { getSetupProgress, getTenant, updateTenant } from './tenants.ts';
import { updateMembership } from './updateMembership.ts';

export const tenantModule: DomainModule = {
  routes: [
    implementAccountRoute(
      tenantRoutes.createTenant,
      (context, { services, body }) =>
        createTenant(context, body, listMasterKeys(services.config)),
    ),
    implementTenantRoute(tenantRoutes.getTenant, getTenant),
    implementTenantRoute(tenantRoutes.updateTenant, (context, { body }) =>
      updateTenant(context, body),
    ),
    implementTenantRoute(tenantRoutes.getSetupProgress, getSetupProgress),

    implementTenantRoute(tenantRoutes.listLocations, (context) =>
      listLocations(context).then(createSinglePage),
    ),
    implementTenantRoute(tenantRoutes.createLocation, (context, { body }) =>
      createLocation(context, body),
    ),
    implementTenantRoute(
      tenantRoutes.updateLocation,
      (context, { params, body }) => updateLocation(context, params.id, body),
    ),

    implementAccountRoute(tenantRoutes.listOwnMemberships, (context) =>
      listOwnMemberships(context).then(createSinglePage),
    ),
    implementTenantRoute(tenantRoutes.listMemberships, (context) =>
      listMemberships(context).then(createSinglePage),
    ),
    implementTenantRoute(
      tenantRoutes.updateMembership,
      (context, { params, body }) => updateMembership(context, params.id, body),
    ),

    implementTenantRoute(invitationRoutes.listInvitations, (context) =>
      listInvitations(context).then(createSinglePage),
    ),
    implementRoute(invitationRoutes.createInvitation, (call) =>
      sendInvitation(call, (context) => createInvitation(context, call.body)),
    ),
    implementRoute(invitationRoutes.resendInvitation, (call) =>
      sendInvitation(call, (context) =>
        renewInvitation(context, call.params.id),
      ),
    ),
    implementTenantRoute(
      invitationRoutes.revokeInvitation,
      (context, { params }) => revokeInvitation(context, params.id),
    ),
    implementAccountRoute(invitationRoutes.listOwnInvitations, (context) =>
      listOwnInvitations(context).then(createSinglePage),
    ),
    implementAccountRoute(
      invitationRoutes.acceptInvitation,
      (context, { params }) => acceptInvitation(context, params.tenantId),
    ),
    implementAccountRoute(
      invitationRoutes.declineInvitation,
      (context, { params }) => declineInvitation(context, params.tenantId),
    ),
  ],
};
