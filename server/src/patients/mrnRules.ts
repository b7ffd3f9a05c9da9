import { sql } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';

/** Says only whether the caller can see the MRN's owner, and nothing of that patient. */
export async function createMrnError(
  { db, tenantId }: TenantContext,
  mrn: string,
): Promise<ApiError> {
  const visibleOwner = await db
    .selectFrom('patients')
    .select('id')
    .where('tenantId', '=', tenantId)
    .where('mrnKey', '=', sql<string>`fold_mrn(${mrn})`)
    .executeTakeFirst();
  return new ApiError('mrn_exists', 'MRN already exists', {
    fields: { mrn: visibleOwner ? 'mrn_exists' : 'mrn_exists_elsewhere' },
  });
}

/** The MRN of a merged duplicate can only go to the patient whom it was merged into. */
export async function checkMrnIsNotRetired(
  context: TenantContext,
  patientId: string,
  mrn: string,
): Promise<void> {
  const tombstone = await runAsSystem(
    context,
    context.tenantId,
    ({ db, tenantId }) =>
      db
        .selectFrom('patientTombstones')
        .select('patientId')
        .where('tenantId', '=', tenantId)
        .where('retiredMrnKey', '=', sql<string>`fold_mrn(${mrn})`)
        .where('successorId', '<>', patientId)
        .executeTakeFirst(),
  );
  if (!tombstone) return;
  throw new ApiError('mrn_exists', 'MRN belongs to a merged patient', {
    fields: { mrn: 'mrn_retired' },
  });
}
