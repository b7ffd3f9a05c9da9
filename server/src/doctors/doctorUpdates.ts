import { randomUUID } from 'node:crypto';
import type {
  Doctor,
  DoctorChanges,
  DoctorFields,
  NewDoctor,
} from '@sagitta/core/doctors/schemas.ts';
import { parsePhoneNumber } from '@sagitta/core/text/phoneNumbers.ts';
import { recordAuditEvent } from '../audit/recordAuditEvent.ts';
import { acquireTransactionLock } from '../infrastructure/database/acquireTransactionLock.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { createFieldError } from '../infrastructure/http/ApiError.ts';
import { getNextRevision } from '../infrastructure/http/getNextRevision.ts';
import { publishLocationEvent } from '../infrastructure/realtime/publish.ts';
import {
  getOnlyLocationId,
  listLocations,
  requireLocations,
} from '../tenants/locations.ts';
import { getDoctor, getDoctorUsage } from './doctorQueries.ts';

/** Serializes the changes to a doctor and to their appointments. */
export function lockDoctor(
  context: MemberContext,
  doctorId: string,
): Promise<void> {
  return acquireTransactionLock(context, `doctor:${doctorId}`);
}

/** A repeated `id` returns the stored doctor unchanged. */
export async function createDoctor(
  context: MemberContext,
  { id = randomUUID(), locationIds, ...otherFields }: NewDoctor,
): Promise<Doctor> {
  const { db, tenantId } = context;
  locationIds ??= [await getOnlyLocationId(context, 'locationIds')];
  const fields = { ...otherFields, locationIds };
  await lockDoctor(context, id);
  await checkReferences(context, id, fields);
  const phone = await normalizeDoctorPhone(context, fields);
  const inserted = await db
    .insertInto('doctors')
    .values({ ...fields, id, tenantId, phone })
    .onConflict((conflict) => conflict.columns(['tenantId', 'id']).doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) return getDoctor(context, id);
  await recordAuditEvent(context, 'doctor_added', { entityId: id });
  await publishDoctorUpdate(context, id, fields.locationIds);
  return getDoctor(context, id);
}

export async function updateDoctor(
  context: MemberContext,
  id: string,
  { revision, ...changes }: DoctorChanges,
): Promise<Doctor> {
  const { db, tenantId } = context;
  await lockDoctor(context, id);
  const current = await getDoctor(context, id);
  const doctor = { ...current, ...changes };
  await checkReferences(context, id, doctor);
  const phone = await normalizeDoctorPhone(context, doctor);
  await db
    .updateTable('doctors')
    .set({ ...changes, phone, revision: getNextRevision(current, revision) })
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  await recordAuditEvent(context, 'doctor_changed', {
    entityId: id,
    details: { isArchived: doctor.isArchived },
  });
  await publishDoctorUpdate(context, id, [
    ...current.locationIds,
    ...doctor.locationIds,
  ]);
  return getDoctor(context, id);
}

export async function removeDoctor(
  context: MemberContext,
  id: string,
): Promise<{ isArchived: boolean }> {
  const { db, tenantId } = context;
  await lockDoctor(context, id);
  // Waits for a visit that is being recorded, whose foreign key locks the row.
  await db
    .selectFrom('doctors')
    .select('id')
    .where((eb) => eb.and({ tenantId, id }))
    .forUpdate()
    .execute();
  const { revision, locationIds } = await getDoctor(context, id);
  if ((await getDoctorUsage(context, id)).hasHistory) {
    return updateDoctor(context, id, { isArchived: true, revision });
  }
  await db
    .deleteFrom('doctors')
    .where((eb) => eb.and({ tenantId, id }))
    .execute();
  await recordAuditEvent(context, 'doctor_deleted', { entityId: id });
  await publishDoctorUpdate(context, id, locationIds);
  return { isArchived: false };
}

function publishDoctorUpdate(
  context: MemberContext,
  doctorId: string,
  locationIds: string[],
): Promise<void> {
  return publishLocationEvent(context, locationIds, 'doctor:updated', {
    doctorId,
  });
}

async function checkReferences(
  context: MemberContext,
  doctorId: string,
  { locationIds, userId }: DoctorFields,
): Promise<void> {
  await requireLocations(context, locationIds);
  if (!userId) return;
  await acquireTransactionLock(context, `doctor-user:${userId}`);
  const membership = await context.db
    .selectFrom('memberships')
    .leftJoin('doctors', (join) =>
      join
        .onRef('doctors.tenantId', '=', 'memberships.tenantId')
        .onRef('doctors.userId', '=', 'memberships.userId')
        .on('doctors.id', '<>', doctorId),
    )
    .select('doctors.id as otherDoctorId')
    .where('memberships.tenantId', '=', context.tenantId)
    .where('memberships.userId', '=', userId)
    .executeTakeFirst();
  if (!membership) throw createFieldError('userId', 'invalid');
  if (membership.otherDoctorId) {
    throw createFieldError('userId', 'user_already_linked');
  }
}

/** A number without a country code must have one meaning among the doctor's countries. */
async function normalizeDoctorPhone(
  context: MemberContext,
  { phone, locationIds }: DoctorFields,
): Promise<string | null> {
  if (!phone) return null;
  const [phoneNumber, otherPhoneNumber] = new Set(
    (await listLocations(context))
      .filter(({ id }) => locationIds.includes(id))
      .flatMap(({ country }) => parsePhoneNumber(phone, country) ?? []),
  );
  if (!phoneNumber) throw createFieldError('phone', 'invalid_phone');
  if (otherPhoneNumber) throw createFieldError('phone', 'ambiguous_phone');
  return phoneNumber;
}
