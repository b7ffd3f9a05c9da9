import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

/** Deletes a patient to whom nothing refers. `successorId` is null unless they were merged. Needs the system role. */
export async function replaceWithTombstone(
  { db, tenantId }: TenantContext,
  patientId: string,
  successorId: string | null,
): Promise<void> {
  const { patient, mrnKey } = await db
    .deleteFrom('patients')
    .where((eb) => eb.and({ tenantId, id: patientId }))
    .returning([patientSummaryColumn, 'mrnKey'])
    .executeTakeFirstOrThrow();
  const columns = {
    patient: JSON.stringify(patient),
    successorId,
    retiredMrnKey: successorId ? mrnKey : null,
  };
  await db
    .insertInto('patientTombstones')
    .values({ ...columns, tenantId, patientId })
    // A late retry of the registration can have restored the id.
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'patientId']).doUpdateSet(columns),
    )
    .execute();
  // Earlier duplicates of this patient follow the merge, or free their MRNs.
  await db
    .updateTable('patientTombstones')
    .set(successorId ? { successorId } : { successorId, retiredMrnKey: null })
    .where((eb) => eb.and({ tenantId, successorId: patientId }))
    .execute();
}
