import { sql, type Expression, type RawBuilder } from 'kysely';
import {
  runAsSystem,
  type TenantContext,
  type TenantScope,
} from '../infrastructure/database/contexts.ts';

const SAMPLE_SIZE = 3000;

/**
 * Estimates the share of the tenant's patients that match `query` and are at
 * one of `locationIds`, which the planner can't. Ids are random, so the first
 * ones are a fair sample.
 */
export async function estimateMatchRate(
  context: TenantContext,
  query: string,
  locationIds: Expression<string[]>,
): Promise<number> {
  const { tenantId } = context;
  const { matchCount } = await runAsSystem(context, tenantId, ({ db }) => {
    const sample = db
      .selectFrom('patients')
      .select(['searchText', 'locationIds'])
      .where('tenantId', '=', tenantId)
      .orderBy('id')
      .limit(sql.lit(SAMPLE_SIZE));
    return db
      .selectFrom(sample.as('sample'))
      .select(db.fn.countAll<number>().as('matchCount'))
      .where(buildTextMatch(query))
      .where('locationIds', '&&', locationIds)
      .executeTakeFirstOrThrow();
  });
  return matchCount / SAMPLE_SIZE;
}

function buildTextMatch(query: string): RawBuilder<boolean> {
  return sql`search_text LIKE ALL ((SELECT build_name_patterns(${query}))::text[])`;
}

/** Tests the name and MRN of each row's patient. A scalar subquery, because IN would run the row policy on every patient. */
export function buildPatientFilter(
  { tenantId }: TenantScope,
  patientIdColumn: string,
  query: string,
): RawBuilder<boolean> {
  return sql`(SELECT ${buildTextMatch(query)} FROM patients matched
    WHERE tenant_id = ${tenantId} AND matched.id = ${sql.ref(patientIdColumn)})`;
}
