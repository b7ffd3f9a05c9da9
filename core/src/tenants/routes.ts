import { defineRoute } from '../api/defineRoute.ts';
import { createPageSchema } from '../api/pagination.ts';
import {
  locationSchema,
  newTenantSchema,
  ownMembershipSchema,
  tenantSchema,
} from './schemas.ts';

export const tenantRoutes = {
  listOwnMemberships: defineRoute({
    method: 'GET',
    path: '/me/memberships',
    summary: "List the caller's active memberships",
    access: 'session',
    response: createPageSchema(ownMembershipSchema),
  }),
  createTenant: defineRoute({
    method: 'POST',
    path: '/tenants',
    summary: 'Create a tenant with its first location, and become its admin',
    access: 'session',
    body: newTenantSchema,
    response: tenantSchema,
  }),
  getTenant: defineRoute({
    method: 'GET',
    path: '/tenant',
    summary: "Get the current tenant's settings",
    access: 'tenant:read',
    response: tenantSchema,
  }),
  listLocations: defineRoute({
    method: 'GET',
    path: '/locations',
    summary: "List the caller's locations; an admin has all",
    access: 'tenant:read',
    response: createPageSchema(locationSchema),
  }),
};
