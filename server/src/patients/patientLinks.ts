import type { Patient } from '@sagitta/core/patients/schemas.ts';
import { sql } from 'kysely';
import type {
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError, requireRow } from '../infrastructure/http/ApiError.ts';
import { getLocation } from '../tenants/locations.ts';
import { getPatient, selectPatientListItems } from './patientQueries.ts';
import { recordPatientChange } from './recordPatientChange.ts';

/** Returns the caller's locations of the patient. The lock excludes that of `requirePatientAtLocation`. */
export async function lockLocationIds(
  context: MemberContext,
  patientId: string,
): Promise<string[]> {
  const patient = await selectPatientListItems(context)
    .where('id', '=', patientId)
    .forUpdate()
    .executeTakeFirst();
  return requireRow(patient, 'patient').locationIds;
}

/** The caller's locations that have an appointment, visit or case of the patient. */
export async function listRecordLocationIds(
  { db }: MemberContext,
  patientId: string,
): Promise<string[]> {
  const { locationIds } = await db
    .selectNoFrom(
      sql<string[]>`list_patient_record_locations(${patientId})`.as(
        'locationIds',
      ),
    )
    .executeTakeFirstOrThrow();
  return locationIds;
}

export async function setLocationIds(
  { db, tenantId }: TenantContext,
  patientId: string,
  locationIds: string[],
): Promise<void> {
  await db
    .updateTable('patients')
    .set({ locationIds })
    .where((eb) => eb.and({ tenantId, id: patientId }))
    .execute();
}

export async function linkPatient(
  context: MemberContext,
  patientId: string,
  locationId: string,
): Promise<Patient> {
  const locationIds = await lockLocationIds(context, patientId);
  await getLocation(context, locationId);
  if (!locationIds.includes(locationId)) {
    await setLocationIds(context, patientId, [...locationIds, locationId]);
    await recordPatientChange(
      context,
      'patient_linked',
      { id: patientId, locationIds: [locationId] },
      { locationId },
    );
  }
  return getPatient(context, patientId);
}

export async function unlinkPatient(
  context: MemberContext,
  patientId: string,
  locationId: string,
): Promise<Patient> {
  const { db, tenantId } = context;
  const locationIds = await lockLocationIds(context, patientId);
  if (!locationIds.includes(locationId)) return getPatient(context, patientId);
  const recordLocationIds = await listRecordLocationIds(context, patientId);
  if (locationIds.length === 1 || recordLocationIds.includes(locationId)) {
    throw new ApiError(
      'patient_location_in_use',
      "locationId is the patient's only location, or has records of the patient",
    );
  }
  await db
    .deleteFrom('patientIdentifiers')
    .where((eb) => eb.and({ tenantId, patientId, locationId }))
    .execute();
  await setLocationIds(
    context,
    patientId,
    locationIds.filter((id) => id !== locationId),
  );
  await recordPatientChange(
    context,
    'patient_unlinked',
    { id: patientId, locationIds: [locationId] },
    { locationId },
  );
  return getPatient(context, patientId);
}
