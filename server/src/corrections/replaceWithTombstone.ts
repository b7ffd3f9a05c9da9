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
  await db
    .insertInto('patientTombstones')
    .values({
      tenantId,
      patientId,
      patient: JSON.stringify(patient),
      successorId,
      retiredMrnKey: successorId ? mrnKey : null,
    })
    .execute();
  if (!successorId) return;
  await db
    .updateTable('patientTombstones')
    .set({ successorId })
    .where((eb) => eb.and({ tenantId, successorId: patientId }))
    .execute();
}
