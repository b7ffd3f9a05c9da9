// Closed cases are too many to test one by one. A common text fills its page from
// the first of them, and a rare one has few enough patients to start from those.
import { sql } from 'kysely';
import {
  runAsSystem,
  type MemberContext,
} from '../infrastructure/database/contexts.ts';
import { limitToPage } from '../infrastructure/database/pagination.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import {
  buildPatientFilter,
  estimateMatchRate,
} from '../patients/patientConditions.ts';
import { isMemberLocation } from '../tenants/locations.ts';
import {
  buildWorklistCondition,
  hasAssignedCase,
  type WorklistScope,
} from './caseConditions.ts';
import { selectPageIds } from './selectPageIds.ts';
import { getWorklistOrder, type WorklistRequest } from './worklistOrder.ts';

type HistoryRequest = WorklistRequest & { query: string };

/** Where both ways cost the same, at a million cases. */
const MIN_COMMON_RATE = 0.004;
export const MAX_SCAN_COUNT = 20_000;

/** The caller's own locations, and those of the cases that they were ever assigned. */
async function listWorklistLocationIds(
  { db, tenantId, userId }: WorklistScope,
  locationId: string | undefined,
): Promise<string[]> {
  const rows = await db
    .selectFrom('locations')
    .select('id')
    .where((eb) => eb.and({ tenantId, id: locationId }))
    .where((eb) =>
      eb.or([isMemberLocation('locations.id'), hasAssignedCase(userId)]),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns null if `MAX_SCAN_COUNT` cases neither fill the page nor end the list. */
async function scanCases(
  scope: WorklistScope,
  { query, limit, ...request }: HistoryRequest,
  locationIds: string[],
): Promise<string[] | null> {
  const { db } = scope;
  const scanRequest = { ...request, limit: MAX_SCAN_COUNT };
  // One status is one index range, which is read only until the page is full.
  const cases =
    request.statuses?.length === 1
      ? limitToPage(
          db
            .selectFrom('cases')
            .select('id')
            .where('locationId', 'in', locationIds)
            .where(buildWorklistCondition(scope, request)),
          getWorklistOrder(request),
          scanRequest,
        )
      : selectPageIds(scope, scanRequest);
  const { rows } = await sql<{ id: string; rowNumber: number }>`
    SELECT id, row_number
    FROM (SELECT *, row_number() OVER () FROM ${cases.select('patientId')} cases) numbered
    WHERE row_number > ${MAX_SCAN_COUNT} OR ${buildPatientFilter(scope, 'numbered.patientId', query)}
    LIMIT ${limit + 1}`.execute(db);
  const isIncomplete = rows.some(({ rowNumber }) => rowNumber > MAX_SCAN_COUNT);
  return isIncomplete ? null : rows.map(({ id }) => id);
}

async function lookUpPatientCases(
  scope: WorklistScope,
  request: HistoryRequest,
  locationIds: string[],
): Promise<string[]> {
  const { db, tenantId } = scope;
  const patientCases = sql<DB['cases']>`(
    SELECT cases.* FROM match_patients(${request.query}, ${locationIds}, NULL) AS patient,
      LATERAL (SELECT * FROM cases WHERE tenant_id = ${tenantId} AND patient_id = patient.id OFFSET 0) cases)`;
  const rows = await limitToPage(
    db
      .selectFrom(patientCases.as('cases'))
      .select('cases.id')
      .where(buildWorklistCondition(scope, request)),
    getWorklistOrder(request),
    request,
  ).execute();
  return rows.map(({ id }) => id);
}

/**
 * Returns the ids of a page, for a search that includes closed cases. It runs as
 * the system, because the member's policies would double the cost of each row. They
 * apply when the caller reads the cases.
 */
export function searchHistory(
  context: MemberContext,
  request: HistoryRequest,
): Promise<string[]> {
  return runAsSystem(context, context.tenantId, async (systemContext) => {
    const locationIds = await listWorklistLocationIds(
      context,
      request.locationId,
    );
    if (locationIds.length === 0) return [];
    const matchRate = await estimateMatchRate(
      systemContext,
      request.query,
      sql.val(locationIds),
    );
    const scannedIds =
      matchRate >= MIN_COMMON_RATE
        ? await scanCases(context, request, locationIds)
        : null;
    return scannedIds ?? lookUpPatientCases(context, request, locationIds);
  });
}
