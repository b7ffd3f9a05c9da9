import type { Patient } from '@sagitta/core/patients/schemas.ts';
import { sql } from 'kysely';
import {
  runAsSystem,
  type MemberContext,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';
import { lockLocationIds } from '../patients/patientLinks.ts';
import { getPatient } from '../patients/patientQueries.ts';
import { recordPatientChange } from '../patients/recordPatientChange.ts';
import { publishOpenCases } from '../patients/updatePatient.ts';
import { replaceWithTombstone } from './replaceWithTombstone.ts';

/** One statement, because the foreign keys to `visits` include `patient_id` and are checked at its end. */
async function moveRecords(
  { db, tenantId }: TenantContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const isSource = sql`tenant_id = ${tenantId} AND patient_id = ${sourceId}`;
  const reassignment = sql`SET patient_id = ${targetId} WHERE ${isSource}`;
  await sql`
    WITH moved_visits AS (UPDATE visits ${reassignment}),
      moved_appointments AS (UPDATE appointments ${reassignment}),
      moved_cases AS (UPDATE cases ${reassignment}),
      moved_invoices AS (UPDATE invoices ${reassignment}),
      moved_identifiers AS (UPDATE patient_identifiers ${reassignment}),
      source_notes AS (DELETE FROM patient_notes WHERE ${isSource} RETURNING *)
    INSERT INTO patient_notes AS notes (tenant_id, patient_id, location_id, text)
    SELECT tenant_id, ${targetId}, location_id, text FROM source_notes WHERE text <> ''
    ON CONFLICT (tenant_id, patient_id, location_id) DO UPDATE
    SET text = concat_ws(${'\n\n'}::text, nullif(notes.text, ''), nullif(excluded.text, notes.text))
  `.execute(db);
}

/** Signed reports and issued invoices hold their own copy of the patient's details, and keep it. */
export async function mergePatients(
  context: MemberContext,
  patientId: string,
  duplicateId: string,
): Promise<Patient> {
  const { db, tenantId } = context;
  // In a fixed order, so that two opposite merges can't deadlock.
  for (const id of [patientId, duplicateId].sort())
    await lockLocationIds(context, id);
  const patient = await getPatient(context, patientId);
  const duplicate = await getPatient(context, duplicateId);
  if (duplicate.id === patient.id)
    throw createFieldError('duplicateId', 'same_patient');

  const locationIds = [
    ...new Set([...patient.locationIds, ...duplicate.locationIds]),
  ];
  await db
    .updateTable('patients')
    .set({
      locationIds,
      phone: patient.phone ?? duplicate.phone,
      email: patient.email ?? duplicate.email,
      revision: patient.revision + 1,
    })
    .where((eb) => eb.and({ tenantId, id: patientId }))
    .execute();
  await runAsSystem(context, tenantId, async (systemContext) => {
    await moveRecords(systemContext, duplicateId, patientId);
    await replaceWithTombstone(systemContext, duplicateId, patientId);
  });
  // The log of the remaining patient includes the duplicate's events.
  await recordPatientChange(
    context,
    'patient_merged',
    { id: duplicateId, locationIds },
    { toPatientId: patientId },
  );
  await publishOpenCases(context, patientId);
  return getPatient(context, patientId);
}
