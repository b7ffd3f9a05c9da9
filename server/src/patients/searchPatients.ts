import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  PatientFilter,
  PatientListItem,
} from '@sagitta/core/patients/schemas.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  decodeCursor,
  encodeCursor,
} from '../infrastructure/database/pagination.ts';
import { buildPhonePattern } from '../search/buildPhonePattern.ts';
import { selectPatientListItems } from './patientQueries.ts';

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
