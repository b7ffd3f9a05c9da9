import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type { CaseSummary } from '@sagitta/core/cases/schemas.ts';
import type { Visit, VisitSummary } from '@sagitta/core/visits/schemas.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import { buildDoctorNameColumn } from '../doctors/doctorQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import {
  decodeCursor,
  fetchPage,
} from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import { patientSummaryColumn } from '../patients/patientSummaryColumn.ts';

function selectVisits({
  db,
  tenantId,
}: MemberContext): SelectQueryBuilder<
  DB,
  'visits' | 'patients' | 'locations',
  VisitSummary
> {
  return db
    .selectFrom('visits')
    .innerJoin('patients', 'patients.id', 'visits.patientId')
    .innerJoin('locations', 'locations.id', 'visits.locationId')
    .where('visits.tenantId', '=', tenantId)
    .where('patients.tenantId', '=', tenantId)
    .where('locations.tenantId', '=', tenantId)
    .select([
      'visits.id',
      'visits.patientId',
      'visits.doctorId',
      'visits.locationId',
      'visits.date',
      'visits.reason',
      'locations.name as locationName',
      'locations.timezone as locationTimezone',
      patientSummaryColumn,
      buildDoctorNameColumn('visits.doctorId'),
    ]);
}

export async function getVisit(
  context: MemberContext,
  visitId: string,
): Promise<Visit> {
  const visit = await selectVisits(context)
    .select(['visits.notes', 'visits.revision'])
    .where('visits.id', '=', visitId)
    .executeTakeFirst();
  return requireRow(visit, 'visit');
}

/** Merges one page per location, because no index orders several locations' visits together. */
export function listVisits(
  context: MemberContext,
  { locationId, cursor, limit }: { locationId?: string } & PageRequest,
): Promise<Page<VisitSummary>> {
  const isAfterCursor = cursor
    ? sql`(date, id) < (${sql.join(decodeCursor(cursor, 2))})`
    : sql`true`;
  const isOnPage = sql<boolean>`visits.id = ANY (ARRAY(
    SELECT page.id FROM unnest(get_member_location_ids()) AS member_location_id, LATERAL (
      SELECT id, date FROM visits
      WHERE tenant_id = ${context.tenantId} AND location_id = member_location_id AND ${isAfterCursor}
      ORDER BY date DESC, id DESC LIMIT ${limit + 1}) page
    WHERE member_location_id = coalesce(${locationId ?? null}, member_location_id)
    ORDER BY page.date DESC, page.id DESC LIMIT ${limit + 1}))`;
  return fetchPage(
    selectVisits(context).where(isOnPage),
    { columns: ['visits.date', 'visits.id'], direction: 'desc' },
    { limit },
  );
}

export async function listVisitCases(
  context: MemberContext,
  visitId: string,
): Promise<CaseSummary[]> {
  const { patientId } = await getVisit(context, visitId);
  return selectCaseSummaries(context)
    .where('cases.patientId', '=', patientId)
    .where('cases.visitId', '=', visitId)
    .orderBy('cases.createdAt')
    .execute();
}
