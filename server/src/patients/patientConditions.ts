import { sql, type RawBuilder } from 'kysely';
import type { TenantScope } from '../infrastructure/database/contexts.ts';

/** With more matches, a list is quicker to filter than to look up by patient. */
const MAX_LOOKUP_COUNT = 5000;

/** The ids of the patients that match `query` as an array literal, or NULL if there are more than `maxCount`. */
export function buildPatientIdArray(
  query: string,
  maxCount: number,
): RawBuilder<string | null> {
  return sql`(SELECT CASE WHEN count(*) <= ${maxCount} THEN coalesce(array_agg(id), '{}')::text END
    FROM match_patients(${query}, NULL, ${maxCount + 1}))`;
}

/** Tests the name and MRN of each row's patient. A scalar subquery, because IN would run the row policy on every patient. */
export function buildPatientFilter(
  { tenantId }: TenantScope,
  patientIdColumn: string,
  query: string,
): RawBuilder<boolean> {
  return sql`(SELECT search_text FROM patients matched WHERE tenant_id = ${tenantId} AND matched.id = ${sql.ref(patientIdColumn)})
    LIKE ALL ((SELECT build_name_patterns(${query}))::text[])`;
}

/** Looks up the matching patients first, and falls back to `buildPatientFilter` if they are many. */
export async function buildPatientCondition(
  scope: TenantScope,
  patientIdColumn: string,
  query: string,
): Promise<RawBuilder<boolean>> {
  const { idArray } = await scope.db
    .selectNoFrom(buildPatientIdArray(query, MAX_LOOKUP_COUNT).as('idArray'))
    .executeTakeFirstOrThrow();
  return idArray
    ? sql`${sql.ref(patientIdColumn)} = ANY (${idArray}::uuid[])`
    : buildPatientFilter(scope, patientIdColumn, query);
}
