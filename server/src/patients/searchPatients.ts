import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  PatientFilter,
  PatientListItem,
} from '@sagitta/core/patients/schemas.ts';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  decodeCursor,
  encodeCursor,
} from '../infrastructure/database/pagination.ts';
import { buildPhonePattern } from '../search/buildPhonePattern.ts';
import { selectPatientListItems } from './patientQueries.ts';

/** With more matches, a list is quicker to filter than to look up by patient. */
const MAX_LOOKUP_COUNT = 5000;

/** The cursor holds a rank and an id, and so no patient data. */
export async function searchPatients(
  context: MemberContext,
  { query = '', locationId, cursor, limit }: PatientFilter & PageRequest,
): Promise<Page<PatientListItem>> {
  const [afterRank, afterId] = cursor ? decodeCursor(cursor, 2) : [-1, null];
  const matches = sql<{ patientId: string; rank: number }>`search_patients(
    ${query}, ${buildPhonePattern(query)}, ${locationId ?? null},
    ${afterRank}, ${afterId}, ${limit + 1})`;
  const rows = await context.db
    .selectFrom(matches.as('matches'))
    .crossJoinLateral(
      selectPatientListItems(context)
        .select('sortName')
        .where('id', '=', sql.ref<string>('matches.patientId'))
        // Keeps the planner from hashing every visible patient.
        .offset(sql.lit(0))
        .as('patient'),
    )
    .selectAll('patient')
    .select('matches.rank')
    .orderBy('matches.rank')
    .orderBy('patient.sortName')
    .orderBy('patient.id')
    .execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor([lastRow.rank, lastRow.id]) : null,
  };
}

/** Returns an SQL condition: the name or MRN of the patient in `patientIdColumn` matches `query`. */
export async function buildPatientCondition(
  { db, tenantId }: MemberContext,
  patientIdColumn: string,
  query: string,
): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{ idArray: string | null }>`
    SELECT CASE WHEN count(*) <= ${MAX_LOOKUP_COUNT} THEN coalesce(array_agg(id), '{}')::text END AS id_array
    FROM match_patients(${query}, NULL, ${MAX_LOOKUP_COUNT + 1})`.execute(db);
  const idArray = rows[0]?.idArray;
  const patientId = sql.ref(patientIdColumn);
  // A scalar subquery, because IN would run the row policy on every patient.
  return idArray
    ? sql`${patientId} = ANY (${idArray}::uuid[])`
    : sql`(SELECT search_text FROM patients matched WHERE tenant_id = ${tenantId} AND matched.id = ${patientId})
        LIKE ALL ((SELECT build_name_patterns(${query}))::text[])`;
}
