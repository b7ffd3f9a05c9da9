import type { Page } from '@sagitta/core/api/pagination.ts';
import type { LocationDate } from '@sagitta/core/appointments/routes.ts';
import {
  ACTIVE_APPOINTMENT_STATUSES,
  type Appointment,
  type DaySummary,
} from '@sagitta/core/appointments/schemas.ts';
import { addDays, getMonthStart } from '@sagitta/core/time/calendarDates.ts';
import { getDayBounds, getZonedDate } from '@sagitta/core/time/zonedTime.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { createSinglePage } from '../infrastructure/database/pagination.ts';
import { getLocation, listLocations } from '../tenants/locations.ts';
import { endsAfter, selectAppointments } from './appointmentQueries.ts';

const NEXT_APPOINTMENT_COUNT = 3;
/** A month calendar shows up to this many days of each adjacent month. */
const ADJACENT_DAY_COUNT = 6;

export async function listDayAppointments(
  context: MemberContext,
  { locationId, date }: LocationDate,
): Promise<Page<Appointment> & { otherLocationItems: Appointment[] }> {
  const { timezone } = await getLocation(context, locationId);
  const { start, end } = getDayBounds(date, timezone);
  const dayQuery = selectAppointments(context)
    .where(endsAfter(start))
    .where('appointments.start', '<', end);
  const items = await dayQuery
    .where('appointments.locationId', '=', locationId)
    .execute();
  // The row policy limits these to the caller's own locations.
  const otherLocationItems = await dayQuery
    .where('appointments.locationId', '<>', locationId)
    .where('appointments.status', 'in', ACTIVE_APPOINTMENT_STATUSES)
    .where(
      sql<boolean>`appointments.doctor_id = ANY (ARRAY(
        SELECT id FROM doctors
        WHERE tenant_id = ${context.tenantId} AND ${locationId} = ANY (location_ids)))`,
    )
    .execute();
  return { ...createSinglePage(items), otherLocationItems };
}

export async function listBusyDates(
  context: MemberContext,
  { locationId, date }: LocationDate,
): Promise<string[]> {
  const { timezone } = await getLocation(context, locationId);
  const days = Array.from({ length: 31 + 2 * ADJACENT_DAY_COUNT }, (_, index) =>
    addDays(getMonthStart(date), index - ADJACENT_DAY_COUNT),
  ).map((day) => ({ date: day, ...getDayBounds(day, timezone) }));
  const { rows } = await sql<{ date: string }>`
    SELECT day.date
    FROM json_to_recordset(${JSON.stringify(days)})
      AS day(date date, start timestamptz, "end" timestamptz)
    CROSS JOIN LATERAL (
      SELECT FROM appointments
      WHERE tenant_id = ${context.tenantId} AND location_id = ${locationId}
        AND start >= day.start AND start < day."end"
        AND status = ANY (${ACTIVE_APPOINTMENT_STATUSES})
      ORDER BY start LIMIT 1
    ) AS first_appointment
    ORDER BY day.date`.execute(context.db);
  return rows.map((row) => row.date);
}

export async function listTodaySummaries(
  context: MemberContext,
): Promise<DaySummary[]> {
  const { db, tenantId, now } = context;
  const days = (await listLocations(context)).map(({ id, name, timezone }) => {
    const date = getZonedDate(now, timezone);
    return { id, name, timezone, date, ...getDayBounds(date, timezone) };
  });
  const { rows } = await sql<
    Pick<Appointment, 'locationId' | 'status'> & {
      count: number;
      nextIds: string[] | null;
    }
  >`
    SELECT day.id AS location_id, status_group.*
    FROM json_to_recordset(${JSON.stringify(days)})
      AS day(id uuid, start timestamptz, "end" timestamptz)
    CROSS JOIN LATERAL (
      SELECT status, count(*), (
        array_agg(id ORDER BY start, id) FILTER (WHERE status = 'booked' AND ${endsAfter(now)})
      )[:${sql.lit(NEXT_APPOINTMENT_COUNT)}] AS next_ids
      FROM appointments
      WHERE tenant_id = ${tenantId} AND location_id = day.id
        AND start >= day.start AND start < day."end"
      GROUP BY status
    ) AS status_group`.execute(db);
  const nextIds = rows.flatMap((row) => row.nextIds ?? []);
  const nextAppointments = Map.groupBy(
    await selectAppointments(context)
      .where(sql<boolean>`appointments.id = ANY (${nextIds})`)
      .execute(),
    (appointment) => appointment.locationId,
  );
  const statusGroups = Map.groupBy(rows, (row) => row.locationId);
  return days.map(({ id, name, timezone, date }) => ({
    locationId: id,
    locationName: name,
    locationTimezone: timezone,
    date,
    counts: Object.fromEntries(
      statusGroups.get(id)?.map(({ status, count }) => [status, count]) ?? [],
    ),
    nextAppointments: nextAppointments.get(id) ?? [],
  }));
}
