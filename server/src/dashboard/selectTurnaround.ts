import type { WorklistFilter } from '@sagitta/core/cases/schemas.ts';
import type { Turnaround } from '@sagitta/core/dashboard/schemas.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { buildWorklistCondition } from '../worklist/caseConditions.ts';

const TURNAROUND_MINUTES = sql`date_part('epoch', finalized_at - uploaded_at) / 60`;

function buildPercentile(fraction: number): RawBuilder<number | null> {
  return sql`percentile_cont(${sql.lit(fraction)}) WITHIN GROUP (ORDER BY ${TURNAROUND_MINUTES})`;
}

/** Aggregates the final cases of the caller's worklist that match `filter`. */
export function selectTurnaround(
  context: MemberContext,
  filter: WorklistFilter,
): SelectQueryBuilder<DB, 'cases', Turnaround> {
  return context.db
    .selectFrom('cases')
    .select((eb) => [
      eb.fn.countAll<number>().as('finalizedCount'),
      sql<number | null>`avg(${TURNAROUND_MINUTES})`.as(
        'meanTurnaroundMinutes',
      ),
      buildPercentile(0.5).as('medianTurnaroundMinutes'),
      buildPercentile(0.9).as('p90TurnaroundMinutes'),
      sql<number | null>`avg((finalized_at <= due_at)::int)::float8`.as(
        'onTimeRate',
      ),
    ])
    .where(buildWorklistCondition(context, { ...filter, statuses: ['final'] }));
}
