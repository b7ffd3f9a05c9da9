import type {
  DuplicateLookup,
  Patient,
  PatientListItem,
} from '@sagitta/core/patients/schemas.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { getLocation, memberLocationIdsColumn } from '../tenants/locations.ts';

const MAX_DUPLICATE_COUNT = 5;

export function selectPatientListItems({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<DB, 'patients', PatientListItem> {
  return db
    .selectFrom('patients')
    .where('patients.tenantId', '=', tenantId)
    .select([
      'patients.id',
      'mrn',
      'firstName',
      'lastName',
      'birthDate',
      'sex',
      'phone',
      memberLocationIdsColumn,
    ]);
}

export async function getPatient(
  context: TenantContext,
  patientId: string,
): Promise<Patient> {
  const patient = await selectPatientListItems(context)
    .select(['email', 'revision'])
    .select(
      jsonArrayFrom(sql<Patient['identifiers'][number]>`(
        SELECT location_id AS "locationId", external_id AS "externalId"
        FROM patient_identifiers
        WHERE tenant_id = patients.tenant_id AND patient_id = patients.id
        ORDER BY external_id
      )`).as('identifiers'),
    )
    .select(
      jsonArrayFrom(sql<Patient['otherNotes'][number]>`(
        SELECT l.id AS "locationId", l.name AS "locationName", n.text
        FROM patient_notes n JOIN locations l ON l.tenant_id = n.tenant_id AND l.id = n.location_id
        WHERE n.tenant_id = patients.tenant_id AND n.patient_id = patients.id
          AND n.location_id = ANY (patients.location_ids) AND n.text <> ''
        ORDER BY l.name
      )`).as('locationNotes'),
    )
    .where('id', '=', patientId)
    .executeTakeFirst();
  const { locationNotes, ...fields } = requireRow(patient, 'patient');
  const firstNotes = locationNotes.find(
    ({ locationId }) => locationId === fields.locationIds[0],
  );
  return {
    ...fields,
    notes: firstNotes?.text ?? '',
    otherNotes: locationNotes.filter((notes) => notes !== firstNotes),
  };
}

/** For a record that is about to be written at `locationId`. The lock delays an unlinking. */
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
    .forKeyShare()
    .executeTakeFirst();
  if (!requireRow(patient, 'patient').locationIds.includes(locationId)) {
    throw createFieldError('locationId', 'patient_not_at_location');
  }
}

/** Letter case, accents, punctuation and swapped first and last names make no difference. */
export function findDuplicatePatients(
  context: TenantContext,
  { firstName, lastName, birthDate }: DuplicateLookup,
): Promise<PatientListItem[]> {
  const [storedName, ...typedNames] = [
    sql`last_name || first_name`,
    lastName + firstName,
    firstName + lastName,
  ].map((name) => sql`translate(fold_search_text(${name}), ' -.''', '')`);
  return selectPatientListItems(context)
    .where('birthDate', '=', birthDate)
    .where(sql<boolean>`${storedName} IN (${sql.join(typedNames)})`)
    .orderBy('createdAt')
    .limit(MAX_DUPLICATE_COUNT)
    .execute();
}

export async function suggestMrn(
  context: TenantContext,
  locationId: string,
): Promise<{ mrn: string }> {
  const { mrnPrefix } = await getLocation(context, locationId);
  return context.db
    .selectNoFrom(sql<string>`suggest_mrn(${mrnPrefix})`.as('mrn'))
    .executeTakeFirstOrThrow();
}
