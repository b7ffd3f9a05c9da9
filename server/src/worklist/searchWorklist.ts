import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import type {
  CaseSummary,
  WorklistFilter,
} from '@sagitta/core/cases/schemas.ts';
import { OPEN_CASE_STATUSES } from '@sagitta/core/cases/status.ts';
import { sql, type RawBuilder } from 'kysely';
import { selectCaseSummaries } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { fetchPage } from '../infrastructure/database/pagination.ts';
import { buildPatientCondition } from '../patients/searchPatients.ts';
import { isMemberLocation } from '../tenants/locations.ts';

/** SQL condition that leaves out the cases which the caller can read only as priors. */
export function isWorklistCase({ userId }: MemberContext): RawBuilder<boolean> {
  return sql`(${isMemberLocation('cases.locationId')} OR cases.assignee_id = ${userId})`;
}

export async function searchWorklist(
  context: MemberContext,
  filter: WorklistFilter & PageRequest,
): Promise<Page<CaseSummary>> {
  const { priorities, modality, locationId, finalizedSince } = filter;
  let query = selectCaseSummaries(context)
    .where(isWorklistCase(context))
    .where('cases.status', 'in', filter.statuses ?? OPEN_CASE_STATUSES);
  if (priorities) query = query.where('cases.priority', 'in', priorities);
  if (modality) query = query.where('cases.modality', '=', modality);
  if (locationId) query = query.where('cases.locationId', '=', locationId);
  if (filter.isMine) {
    query = query.where('cases.assigneeId', '=', context.userId);
  }
  if (finalizedSince) {
    query = query.where('cases.finalizedAt', '>=', finalizedSince);
  }
  if (filter.hasUnacknowledgedImages) {
    query = query.whereRef(
      'cases.studyRevision',
      '>',
      'cases.acknowledgedStudyRevision',
    );
  }
  if (filter.query) {
    query = query.where(
      await buildPatientCondition(context, 'cases.patientId', filter.query),
    );
  }
  return fetchPage(
    query,
    {
      columns: ['cases.priorityRank', 'cases.queuedAt', 'cases.id'],
      direction: 'asc',
    },
    filter,
  );
}
