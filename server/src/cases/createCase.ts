import { randomUUID } from 'node:crypto';
import type { Case, NewCase } from '@sagitta/core/cases/schemas.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { notifyOfUrgentCases } from '../notifications/notifyLocationMembers.ts';
import { requirePatientAtLocation } from '../patients/patientQueries.ts';
import { getLocation } from '../tenants/locations.ts';
import { normalizePhoneField } from '../tenants/normalizePhoneField.ts';
import { getCase } from './caseQueries.ts';
import { publishCaseUpdate } from './caseUpdates.ts';

export async function createCase(
  context: TenantContext,
  { id = randomUUID(), ...fields }: NewCase,
): Promise<Case> {
  const { db, tenantId, now } = context;
  const { country } = await getLocation(context, fields.locationId);
  await requirePatientAtLocation(context, fields.patientId, fields.locationId);
  await checkVisit(context, fields);
  const referrerPhone = normalizePhoneField(
    'referrerPhone',
    fields.referrerPhone,
    country,
  );
  const insertedCase = await db
    .insertInto('cases')
    .values({ ...fields, id, tenantId, referrerPhone, createdAt: now })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returningAll()
    .executeTakeFirst();
  if (insertedCase) {
    await recordAuditEvent(context, 'case_created', {
      entityId: id,
      patientId: fields.patientId,
    });
    await notifyOfUrgentCases(context, [insertedCase]);
    await publishCaseUpdate(context, insertedCase);
  }
  return getCase(context, id);
}

async function checkVisit(
  { db, tenantId }: TenantContext,
  { patientId, locationId, visitId }: NewCase,
): Promise<void> {
  if (!visitId) return;
  const visit = await db
    .selectFrom('visits')
    .select('id')
    .where((eb) => eb.and({ tenantId, patientId, locationId, id: visitId }))
    .forKeyShare()
    .executeTakeFirst();
  requireRow(visit, 'visit');
}
