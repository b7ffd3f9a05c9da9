import {
  MAX_RESULTS_PER_KIND,
  type SearchResult,
} from '@sagitta/core/search/schemas.ts';
import { hasPermission } from '@sagitta/core/tenants/permissions.ts';
import { sql } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';
import {
  flattenEntry,
  SEARCHABLE_SOURCES,
  selectRecordEntries,
} from '../patients/recordEntries.ts';
import { searchPatients } from '../patients/searchPatients.ts';
import { buildPhonePattern } from './buildPhonePattern.ts';

const RECORD_KINDS = ['case', 'appointment', 'visit', 'invoice'];

async function findDoctors(
  { db, tenantId, member }: MemberContext,
  query: string,
): Promise<SearchResult[]> {
  // A doctor opens the schedule, which radiologists don't have.
  if (!hasPermission(member, 'records:write')) return [];
  const doctors = await db
    .selectFrom('doctors')
    .select(['id', 'name', 'specialty', 'isArchived'])
    .where('tenantId', '=', tenantId)
    .where(
      sql<boolean>`(' ' || search_text LIKE ALL (build_name_patterns(${query}))
        OR phone LIKE ${buildPhonePattern(query)})`,
    )
    .orderBy('isArchived')
    .orderBy('searchText')
    .limit(MAX_RESULTS_PER_KIND)
    .execute();
  return doctors.map((doctor) => ({ ...doctor, kind: 'doctor' }));
}

/** Grouped by kind, newest first. */
async function findRecords(
  context: MemberContext,
  column: 'entries.id' | 'entries.patientId',
  rowsWithIds: { id: string }[],
): Promise<SearchResult[]> {
  if (rowsWithIds.length === 0) return [];
  const ids = rowsWithIds.map((row) => row.id);
  const rows = await selectRecordEntries(context, SEARCHABLE_SOURCES)
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('patients')
        .select(patientSummaryColumn)
        .where('patients.tenantId', '=', context.tenantId)
        .whereRef('patients.id', '=', 'entries.patientId')
        .limit(1)
        .as('owner'),
    )
    .select('owner.patient')
    .where(column, 'in', ids)
    .orderBy(sql`array_position(${RECORD_KINDS}, entries.kind)`)
    .orderBy('entries.at', 'desc')
    .execute();
  return rows.map(flattenEntry);
}

/** Cases and invoices, by how well their own number matches. */
async function findRecordsByNumber(
  context: MemberContext,
  query: string,
): Promise<Record<'exact' | 'partial', SearchResult[]>> {
  const { rows: matches } = await sql<{ id: string; isExact: boolean }>`
    SELECT record_id AS id, is_exact
    FROM match_record_numbers(${query}, ${2 * MAX_RESULTS_PER_KIND})`.execute(
    context.db,
  );
  const records = await findRecords(context, 'entries.id', matches);
  const listRecords = (isExact: boolean): SearchResult[] =>
    matches
      .filter((match) => match.isExact === isExact)
      .flatMap((match) => records.filter(({ id }) => id === match.id));
  return { exact: listRecords(true), partial: listRecords(false) };
}

/** Grouped by kind. The first result is the best match, which the app opens on Enter. */
export async function searchRecords(
  context: MemberContext,
  query: string,
): Promise<SearchResult[]> {
  if (/^[\s,^]*$/.test(query)) return [];
  const numberMatches = await findRecordsByNumber(context, query);
  const { items: patients } = await searchPatients(context, {
    query,
    limit: MAX_RESULTS_PER_KIND,
  });
  const results: SearchResult[] = [
    ...numberMatches.exact,
    ...patients.map((patient) => ({ ...patient, kind: 'patient' as const })),
    ...(await findDoctors(context, query)),
    ...numberMatches.partial,
    ...(await findRecords(context, 'entries.patientId', patients)),
  ];
  const distinctResults = new Map(
    results.map((result) => [result.kind + result.id, result]),
  );
  const groups = Map.groupBy(distinctResults.values(), ({ kind }) => kind);
  return [...groups.values()].flatMap((group) =>
    group.slice(0, MAX_RESULTS_PER_KIND),
  );
}
