import { z } from 'zod';
import { idSchema } from '../api/fields.ts';
import { ROLES, type Role } from './permissions.ts';

/** What a membership grants, or an invitation offers. */
export const accessSchema = z.object({
  role: z.enum(ROLES),
  /** Empty for an admin, who has every location. */
  locationIds: z.array(idSchema).max(2000),
  canSignReports: z.boolean(),
});
export type Access = z.infer<typeof accessSchema>;

/** Only for an admin is signing a choice. */
export function resolveSigningRight(role: Role, isRequested: boolean): boolean {
  return role === 'admin' ? isRequested : role === 'radiologist';
}

export function hasLocation(access: Access, locationId: string): boolean {
  return access.role === 'admin' || access.locationIds.includes(locationId);
}
