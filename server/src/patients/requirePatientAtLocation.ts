import type { TenantContext } from '../infrastructure/database/contexts.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';

export async function requirePatientAtLocation(
  { db, tenantId }: TenantContext,
  patientId: string,
  locationId: string,
): Promise<void> {
  const patient = await db
    .selectFrom('patients')
    .select('locationIds')
    .where('tenantId', '=', tenantId)
    .where('id', '=', patientId)
    .executeTakeFirst();
  if (!requireRow(patient, 'patient').locationIds.includes(locationId)) {
    throw createFieldError('locationId', 'patient_not_at_location');
  }
}
