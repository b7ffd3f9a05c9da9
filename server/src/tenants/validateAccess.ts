import {
  resolveSigningRight,
  type Access,
} from '@sagitta/core/tenants/access.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';
import { requireLocations } from './locations.ts';

/** Returns the access in its stored form. Without `canSignReports`, the role's default applies. */
export async function validateAccess(
  context: TenantContext,
  request: Omit<Access, 'canSignReports'> & { canSignReports?: boolean },
): Promise<Access> {
  const { role, canSignReports = role === 'radiologist' } = request;
  if (canSignReports !== resolveSigningRight(role, canSignReports)) {
    throw createFieldError('canSignReports', 'fixed_by_role');
  }
  const locationIds = [...new Set(request.locationIds)].sort();
  if (role === 'staff' && locationIds.length === 0) {
    throw createFieldError('locationIds', 'too_few:1');
  }
  await requireLocations(context, locationIds);
  return {
    role,
    locationIds: role === 'admin' ? [] : locationIds,
    canSignReports,
  };
}
