import { randomUUID } from 'node:crypto';
import type {
  NewPatient,
  PatientSummary,
} from '@sagitta/core/patients/schemas.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { getLocation } from '../tenants/locations.ts';

export async function createPatient(
  context: MemberContext,
  { id = randomUUID(), locationId, externalId, ...fields }: NewPatient,
): Promise<PatientSummary> {
  const { db, tenantId, now } = context;
  await getLocation(context, locationId);
  const inserted = await db
    .insertInto('patients')
    .values({
      ...fields,
      id,
      tenantId,
      locationIds: [locationId],
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (inserted && externalId) {
    await db
      .insertInto('patientIdentifiers')
      .values({ tenantId, locationId, externalId, patientId: id })
      .execute();
  }
  const patient = await db
    .selectFrom('patients')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!patient) {
    throw new ApiError('mrn_exists', 'MRN already exists', {
      fields: { mrn: 'mrn_exists' },
    });
  }
  return patient;
}
