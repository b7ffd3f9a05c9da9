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

import { buildPatientIdArray } from '../patients/patientConditions.ts';
import { selectInvoiceSummaries } from './invoiceQueries.ts';

/** With more matches, the list is quicker to filter than to look up by id. */
const MAX_LOOKUP_COUNT = 500;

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
  if (query) conditions.push(await buildTextCondition(context, query));
  return sql`FROM invoices WHERE ${sql.join(conditions, sql` AND `)}`;
}

/** A join of patients would be repeated for each location and status, so this matches their ids. */
async function buildTextCondition(
  { db, tenantId }: MemberContext,
  query: string,
): Promise<RawBuilder<boolean>> {
  // The name index shows that a last name is common without reading the table.
  const prefix = sql`(split_search_terms(${query}))[1]`;
  const isCommonLastName = sql`EXISTS (
    SELECT FROM patients
    WHERE tenant_id = ${tenantId} AND sort_name >= ${prefix} AND sort_name < ${prefix} || chr(1114111)
      AND search_text LIKE ALL (build_name_patterns(${query}))
    ORDER BY sort_name OFFSET ${MAX_LOOKUP_COUNT})`;
  const { invoiceIds, patientIdArray } = await db
    .selectNoFrom([
      sql<
        string[]
      >`match_invoice_numbers(${query}, ${MAX_LOOKUP_COUNT + 1})`.as(
        'invoiceIds',
      ),
      sql<string | null>`CASE WHEN NOT ${isCommonLastName}
        THEN ${buildPatientIdArray(query, MAX_LOOKUP_COUNT)} END`.as(
        'patientIdArray',
      ),
    ])
    .executeTakeFirstOrThrow();
  const conditions = [
    invoiceIds.length > MAX_LOOKUP_COUNT
      ? sql`search_text LIKE build_number_pattern(${query})`
      : sql`id = ANY (${invoiceIds}::uuid[])`,
    patientIdArray === null
      ? sql`patient_id IN (SELECT id FROM match_patients(${query}, NULL, NULL))`
      : sql`patient_id = ANY (${patientIdArray}::uuid[])`,
  ];
  // Too short for the trigram index.
  if (/^\d{1,2}$/.test(query)) conditions.push(sql`sequence_number = ${query}`);
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
