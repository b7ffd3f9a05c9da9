import {
  runAsSystem,
  type MemberContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import {
  listRecordLocationIds,
  lockLocationIds,
  setLocationIds,
} from '../patients/patientLinks.ts';
import { recordPatientChange } from '../patients/recordPatientChange.ts';
import { replaceWithTombstone } from './replaceWithTombstone.ts';

/**
 * Removes the patient from the caller's locations, and deletes the row if it has no
 * other. The caller can't tell which, so a centre doesn't learn of another.
 */
export async function deletePatient(
  context: MemberContext,
  patientId: string,
): Promise<void> {
  const locationIds = await lockLocationIds(context, patientId);
  if ((await listRecordLocationIds(context, patientId)).length > 0) {
    throw new ApiError(
      'patient_has_records',
      'patient has an appointment, a visit or a case',
    );
  }
  await runAsSystem(context, context.tenantId, async (systemContext) => {
    const { db, tenantId } = systemContext;
    const patient = await db
      .selectFrom('patients')
      .select('locationIds')
      .where((eb) => eb.and({ tenantId, id: patientId }))
      .executeTakeFirstOrThrow();
    const otherLocationIds = patient.locationIds.filter(
      (id) => !locationIds.includes(id),
    );
    const isShared = otherLocationIds.length > 0;
    for (const table of ['patientIdentifiers', 'patientNotes'] as const) {
      await db
        .deleteFrom(table)
        .where((eb) => eb.and({ tenantId, patientId }))
        .$if(isShared, (query) => query.where('locationId', 'in', locationIds))
        .execute();
    }
    if (isShared)
      await setLocationIds(systemContext, patientId, otherLocationIds);
    else await replaceWithTombstone(systemContext, patientId, null);
    await recordPatientChange(
      systemContext,
      isShared ? 'patient_unlinked' : 'patient_deleted',
      { id: patientId, locationIds },
      { locationIds },
    );
  });
}
