import type {
  Statistics,
  StatisticsFilter,
  Turnaround,
} from '@sagitta/core/dashboard/schemas.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import { addDays } from '@sagitta/core/time/calendarDates.ts';
import {
  getZonedDate,
  resolveWallClock,
} from '@sagitta/core/time/zonedTime.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { ApiError } from '../infrastructure/http/ApiError.ts';
import { selectTurnaround } from './selectTurnaround.ts';

const EMPTY_TURNAROUND: Turnaround = {
  finalizedCount: 0,
  meanTurnaroundMinutes: null,
  medianTurnaroundMinutes: null,
  p90TurnaroundMinutes: null,
  onTimeRate: null,
};

export async function getStatistics(
  context: MemberContext,
  { dayCount, timezone, locationId, radiologistId }: StatisticsFilter,
): Promise<Statistics> {
  const { member, tenantId, userId, now } = context;
  const seesAllRadiologists = hasPermission(member, 'cases:manage');
  if (radiologistId && radiologistId !== userId && !seesAllRadiologists) {
    throw new ApiError(
      'forbidden',
      "radiologistId is not the caller's user id",
    );
  }
  const today = getZonedDate(now, timezone);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDays(today, index + 1 - dayCount),
  );
  const dayStarts = dates.map((date) =>
    resolveWallClock({ date, time: '00:00' }, timezone),
  );
  const periodQuery = selectTurnaround(context, {
    locationId,
    assigneeId: radiologistId,
  })
    .where(sql<boolean>`closed_at >= ${dayStarts[0]}`)
    .orderBy('finalizedCount', 'desc');

  const days = await periodQuery
    .select(
      sql<number>`width_bucket(closed_at, ${dayStarts}::timestamptz[]) - 1`.as(
        'dayIndex',
      ),
    )
    .groupBy('dayIndex')
    .execute();
  const locations = await periodQuery
    .select([
      'locationId as id',
      sql<string>`(SELECT name FROM locations WHERE tenant_id = ${tenantId} AND id = cases.location_id)`.as(
        'name',
      ),
    ])
    .groupBy('locationId')
    .orderBy('name')
    .execute();
  const radiologists = await periodQuery
    .select([
      sql<string>`assignee_id`.as('id'),
      sql<string>`(SELECT display_name FROM users WHERE id = cases.assignee_id)`.as(
        'name',
      ),
    ])
    .where((eb) =>
      seesAllRadiologists
        ? eb('assigneeId', 'is not', null)
        : eb('assigneeId', '=', userId),
    )
    .groupBy('assigneeId')
    .orderBy('name')
    .execute();

  return {
    days: dates.map((date, index) => ({
      date,
      ...(days.find(({ dayIndex }) => dayIndex === index) ?? EMPTY_TURNAROUND),
    })),
    locations,
    radiologists,
  };
}
