import type { Location } from '@sagitta/core/tenants/schemas.ts';
import { getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { sql } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { ApiError, createFieldError } from '../infrastructure/http/ApiError.ts';

/** A child born today at the location may be born tomorrow in UTC. */
export function checkBirthDate(
  { now }: TenantContext,
  birthDate: string,
  { timezone }: Location,
): void {
  if (birthDate > getZonedDate(now, timezone)) {
    throw createFieldError('birthDate', 'future_birth_date');
  }
}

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

export async function addExternalId(
  { db, tenantId }: TenantContext,
  identifier: { patientId: string; locationId: string; externalId: string },
): Promise<void> {
  const row = { ...identifier, tenantId };
  await db
    .insertInto('patientIdentifiers')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const storedRow = await db
    .selectFrom('patientIdentifiers')
    .select('patientId')
    .where((eb) => eb.and(row))
    .executeTakeFirst();
  if (!storedRow) {
    throw new ApiError(
      'external_id_exists',
      'externalId belongs to another patient of this location',
      { fields: { externalId: 'external_id_exists' } },
    );
  }
}
