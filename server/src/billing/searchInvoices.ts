import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  InvoiceFilter,
  InvoiceSummary,
  OutstandingTotal,
} from '@sagitta/core/billing/schemas.ts';
import { INVOICE_STATUSES } from '@sagitta/core/billing/status.ts';
import { sql, type RawBuilder } from 'kysely';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  decodeCursor,
  fetchPage,
} from '../infrastructure/database/pagination.ts';
import {
  buildPatientFilter,
  estimateMatchRate,
} from '../patients/patientConditions.ts';
import { selectInvoiceSummaries } from './invoiceQueries.ts';

/** With more matches, the list is quicker to filter than to look up by id. */
const MAX_LOOKUP_COUNT = 500;
/** The same limit as a share of the patients. */
const MAX_LOOKUP_RATE = 0.002;
/** With a larger share of the patients, testing each invoice's is quicker than listing them. */
const MAX_HASHED_RATE = 0.02;

export async function searchInvoices(
  context: MemberContext,
  filter: InvoiceFilter & PageRequest,
): Promise<Page<InvoiceSummary>> {
  const { status, cursor, limit } = filter;
  const isAfterCursor =
    cursor === undefined
      ? sql`true`
      : sql`(date, dated_at, invoices.id) < (${sql.join(decodeCursor(cursor, 3))})`;
  const firstPage = sql`ORDER BY date DESC, dated_at DESC, id DESC LIMIT ${limit + 1}`;
  // Merges the newest rows of each location and status, so that one index serves every filter.
  const pageIds = sql`
    SELECT id
    FROM ${buildLocationScope(filter)},
      unnest(${status ? [status] : INVOICE_STATUSES}::text[]) AS scope_status,
      LATERAL (
        SELECT invoices.id, date, dated_at ${await buildMatchSource(context, filter)}
          AND status = scope_status AND ${isAfterCursor}
        ${firstPage}
      ) AS newest
    ${firstPage}`;
  return fetchPage(
    selectInvoiceSummaries(context).where(
      sql<boolean>`id = ANY (ARRAY(${pageIds}))`,
    ),
    { columns: ['date', 'datedAt', 'id'], direction: 'desc' },
    { limit },
  );
}

export async function listOutstandingTotals(
  context: MemberContext,
  filter: Omit<InvoiceFilter, 'status'>,
): Promise<OutstandingTotal[]> {
  const { rows } = await sql<OutstandingTotal>`
    SELECT currency, sum(total) AS total, sum(count)::bigint AS invoice_count
    FROM ${buildLocationScope(filter)}, LATERAL (
      SELECT currency, sum(total) AS total, count(*) ${await buildMatchSource(context, filter)}
        AND status = 'issued'
      GROUP BY currency
    ) AS location_totals
    GROUP BY currency ORDER BY currency`.execute(context.db);
  return rows;
}

/** A FROM item with the column `scope_location_id`. */
function buildLocationScope({
  locationId,
}: InvoiceFilter): RawBuilder<unknown> {
  const locationIds = locationId
    ? sql`ARRAY[${locationId}::uuid]`
    : sql`get_record_location_ids()`;
  return sql`unnest(${locationIds}) AS scope_location_id`;
}

/** The FROM and WHERE clauses of the filter's invoices at `scope_location_id`, in any status. */
async function buildMatchSource(
  context: MemberContext,
  { query, visitId, fromDate, toDate }: InvoiceFilter,
): Promise<RawBuilder<unknown>> {
  const conditions = [
    sql`invoices.tenant_id = ${context.tenantId}`,
    sql`invoices.location_id = scope_location_id`,
  ];
  if (visitId) conditions.push(sql`visit_id = ${visitId}`);
  if (fromDate) conditions.push(sql`date >= ${fromDate}`);
  if (toDate) conditions.push(sql`date <= ${toDate}`);
  if (query) {
    const matchesNumber = await buildNumberCondition(context, query);
    const matchesPatient = await buildPatientCondition(context, query);
    conditions.push(sql`(${matchesNumber} OR ${matchesPatient})`);
  }
  return sql`FROM invoices WHERE ${sql.join(conditions, sql` AND `)}`;
}

/** A join of patients would be repeated for each location and status. */
async function buildPatientCondition(
  context: MemberContext,
  query: string,
): Promise<RawBuilder<boolean>> {
  const locationIds = sql<string[]>`(SELECT get_record_location_ids())`;
  const matchRate = await estimateMatchRate(context, query, locationIds);
  if (matchRate > MAX_HASHED_RATE) {
    return buildPatientFilter(context, 'invoices.patientId', query);
  }
  const patientIds = sql`(SELECT id FROM match_patients(${query}, ${locationIds}, NULL))`;
  if (matchRate > MAX_LOOKUP_RATE) return sql`patient_id IN ${patientIds}`;
  // As a parameter, the array tells the planner how few they are.
  const { idArray } = await context.db
    .selectNoFrom(sql<string>`ARRAY${patientIds}::text`.as('idArray'))
    .executeTakeFirstOrThrow();
  return sql`patient_id = ANY (${idArray}::uuid[])`;
}

async function buildNumberCondition(
  { db }: MemberContext,
  query: string,
): Promise<RawBuilder<boolean>> {
  // Too short for the trigram index.
  if (/^\d{1,2}$/.test(query)) return sql`sequence_number = ${query}`;
  const matches = sql<
    string[]
  >`match_invoice_numbers(${query}, ${MAX_LOOKUP_COUNT + 1})`;
  const { ids } = await db
    .selectNoFrom(matches.as('ids'))
    .executeTakeFirstOrThrow();
  return ids.length > MAX_LOOKUP_COUNT
    ? sql`search_text LIKE build_number_pattern(${query})`
    : sql`id = ANY (${ids}::uuid[])`;
}
