import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import {
  MAX_DURATION_MINUTES,
  type Appointment,
} from '@sagitta/core/appointments/schemas.ts';
import { addMinutes } from '@sagitta/core/time/zonedTime.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { buildDoctorNameColumn } from '../doctors/doctorQueries.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

/** SQL condition: the appointment ends after `instant`. Its first half bounds the index scan. */
export function endsAfter(instant: string): RawBuilder<boolean> {
  return sql`appointments.start > ${addMinutes(instant, -MAX_DURATION_MINUTES)}
    AND appointments.start + appointments.duration_min * interval '1 minute' > ${instant}`;
}

export function selectAppointments({
  db,
  tenantId,
}: TenantContext): SelectQueryBuilder<
  DB,
  'appointments' | 'patients' | 'locations',
  Appointment
> {
  return db
    .selectFrom('appointments')
    .innerJoin('patients', 'patients.id', 'appointments.patientId')
    .innerJoin('locations', 'locations.id', 'appointments.locationId')
    .where('appointments.tenantId', '=', tenantId)
    .where('patients.tenantId', '=', tenantId)
    .where('locations.tenantId', '=', tenantId)
    .selectAll('appointments')
    .select([
      'locations.name as locationName',
      'locations.timezone as locationTimezone',
      patientSummaryColumn,
      buildDoctorNameColumn('appointments.doctorId'),
    ])
    .orderBy('appointments.start')
    .orderBy('appointments.id');
}

export function listAppointments(
  context: TenantContext,
  { locationId, ...pageRequest }: { locationId?: string } & PageRequest,
): Promise<Page<Appointment>> {
  const query = selectAppointments(context).clearOrderBy();
  return fetchPage(
    locationId
      ? query.where('appointments.locationId', '=', locationId)
      : query,
    { columns: ['appointments.start', 'appointments.id'], direction: 'asc' },
    pageRequest,
  );
}

export async function getAppointment(
  context: TenantContext,
  appointmentId: string,
): Promise<Appointment> {
  const appointment = await selectAppointments(context)
    .where('appointments.id', '=', appointmentId)
    .executeTakeFirst();
  return requireRow(appointment, 'appointment');
}
