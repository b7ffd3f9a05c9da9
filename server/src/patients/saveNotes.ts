import type { TenantContext } from '../infrastructure/database/contexts.ts';

export async function saveNotes(
  { db, tenantId }: TenantContext,
  notes: { patientId: string; locationId: string; text: string },
): Promise<void> {
  await db
    .insertInto('patientNotes')
    .values({ ...notes, tenantId })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'patientId', 'locationId'])
        .doUpdateSet({ text: notes.text }),
    )
    .execute();
}
