import {
  isDoctorActiveAt,
  type Doctor,
  type DoctorUsage,
} from '@sagitta/core/doctors/schemas.ts';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  createFieldError,
  requireRow,
} from '../infrastructure/http/ApiError.ts';
import { memberLocationIdsColumn } from '../tenants/locations.ts';

/** Selects `doctorName`. A join would drop the records of a doctor who has left the location. */
export function buildDoctorNameColumn(
  doctorIdColumn: string,
): AliasedRawBuilder<string, 'doctorName'> {
  return sql<string>`get_doctor_name(${sql.ref(doctorIdColumn)})`.as(
    'doctorName',
  );
}

function selectDoctors({
  db,
  tenantId,
}: MemberContext): SelectQueryBuilder<DB, 'doctors', Doctor> {
  return db
    .selectFrom('doctors')
    .where('tenantId', '=', tenantId)
    .select([
      'id',
      'name',
      'specialty',
      'phone',
      'userId',
      'isArchived',
      'revision',
      memberLocationIdsColumn,
    ]);
}

export function listDoctors(context: MemberContext): Promise<Doctor[]> {
  return selectDoctors(context)
    .orderBy('isArchived')
    .orderBy('name', (order) => order.collate('und-x-icu'))
    .orderBy('id')
    .execute();
}

export async function getDoctor(
  context: MemberContext,
  doctorId: string,
): Promise<Doctor> {
  const doctor = await selectDoctors(context)
    .where('id', '=', doctorId)
    .executeTakeFirst();
  return requireRow(doctor, 'doctor');
}

export async function requireActiveDoctor(
  context: MemberContext,
  doctorId: string,
  locationId: string,
): Promise<void> {
  if (!isDoctorActiveAt(await getDoctor(context, doctorId), locationId)) {
    throw createFieldError('doctorId', 'doctor_not_at_location');
  }
}

export async function getDoctorUsage(
  { db, tenantId, now }: MemberContext,
  doctorId: string,
): Promise<DoctorUsage> {
  const appointments = db
    .selectFrom('appointments')
    .where((eb) => eb.and({ tenantId, doctorId }));
  const visits = db
    .selectFrom('visits')
    .where((eb) => eb.and({ tenantId, doctorId }));
  const usage = await db
    .selectFrom('doctors')
    .where((eb) => eb.and({ tenantId, id: doctorId }))
    .select((eb) => [
      eb
        .or([
          eb.exists(appointments.selectAll()),
          eb.exists(visits.selectAll()),
        ])
        .as('hasHistory'),
      appointments
        .select(eb.fn.countAll().as('count'))
        .where('status', '=', 'booked')
        .where('start', '>=', now)
        .as('upcomingAppointmentCount'),
    ])
    .$castTo<DoctorUsage>()
    .executeTakeFirst();
  return requireRow(usage, 'doctor');
}
