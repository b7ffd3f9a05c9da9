import type { Case, CaseSummary } from '@sagitta/core/cases/schemas.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { listSeries } from '../imaging/listSeries.ts';
import type { TenantScope } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import type { DB } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import {
  caseLocationName,
  caseLocationTimezone,
  casePatientColumn,
} from './caseHeaderColumns.ts';

export function selectCaseSummaries({
  db,
  tenantId,
}: TenantScope): SelectQueryBuilder<DB, 'cases', CaseSummary> {
  return db
    .selectFrom('cases')
    .where('cases.tenantId', '=', tenantId)
    .select((eb) => [
      'cases.id',
      'cases.patientId',
      'cases.locationId',
      'cases.modality',
      'cases.bodyPart',
      'cases.priority',
      'cases.status',
      'cases.accessionNumber',
      'cases.assigneeId',
      'cases.studyRevision',
      'cases.acknowledgedStudyRevision',
      'cases.isEnteredInError',
      'cases.createdAt',
      'cases.uploadedAt',
      'cases.assignedAt',
      'cases.finalizedAt',
      'cases.dueAt',
      caseLocationName.as('locationName'),
      caseLocationTimezone.as('locationTimezone'),
      casePatientColumn,
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'cases.assigneeId')
        .as('assigneeName'),
      eb
        .exists(
          eb
            .selectFrom('series')
            .where('series.tenantId', '=', tenantId)
            .whereRef('series.caseId', '=', 'cases.id')
            .where('series.frameCount', '>', sql.lit(0)),
        )
        .$castTo<boolean>()
        .as('hasImages'),
    ]);
}

type CaseScope = TenantScope & { caseId: string };

const queryCaseKeys = definePreparedQuery(
  ['tenantId', 'caseId'],
  ({ db, tenantId, caseId }: CaseScope) =>
    db
      .selectFrom('cases')
      .select(['id', 'locationId', 'patientId', 'assigneeId'])
      .where((eb) => eb.and({ tenantId, id: caseId })),
);

/** Throws `not_found` unless the caller may read the case. */
export async function requireReadableCase(
  context: TenantScope,
  caseId: string,
): Promise<Pick<Case, 'id' | 'locationId' | 'patientId' | 'assigneeId'>> {
  const [row] = await queryCaseKeys({ ...context, caseId });
  return requireRow(row, 'case');
}

export async function getCaseSummary(
  context: TenantScope,
  caseId: string,
): Promise<CaseSummary> {
  const query = selectCaseSummaries(context).where('cases.id', '=', caseId);
  return requireRow(await query.executeTakeFirst(), 'case');
}

const queryCase = definePreparedQuery(
  ['tenantId', 'caseId'],
  (scope: CaseScope) =>
    selectCaseSummaries(scope)
      .select([
        'cases.visitId',
        'cases.history',
        'cases.referrerName',
        'cases.referrerPhone',
        'cases.studyInstanceUid',
        'cases.revision',
        'cases.cancelledAt',
        'cases.cancellationReason',
        sql<boolean>`EXISTS (SELECT FROM patients WHERE tenant_id = cases.tenant_id AND id = cases.patient_id)`.as(
          'isPatientReadable',
        ),
        sql<
          Case['transferStatus']
        >`(SELECT transfer_status FROM received_studies s
        WHERE tenant_id = cases.tenant_id AND location_id = cases.location_id
          AND study_instance_uid = cases.study_instance_uid
          AND EXISTS (SELECT FROM file_groups
            WHERE tenant_id = s.tenant_id AND received_study_id = s.id AND case_id = cases.id))`.as(
          'transferStatus',
        ),
      ])
      .where('cases.id', '=', scope.caseId),
);

const queryReleases = definePreparedQuery(
  ['tenantId', 'caseId'],
  ({ db, tenantId, caseId }: CaseScope) =>
    db
      .selectFrom('caseReleases')
      .innerJoin('users', 'users.id', 'caseReleases.authorId')
      .select([
        'caseReleases.id',
        'caseReleases.createdAt',
        'reason',
        'displayName as authorName',
      ])
      .where((eb) => eb.and({ tenantId, caseId }))
      .orderBy('caseReleases.createdAt', 'desc'),
);

export async function getCase(
  context: TenantScope,
  caseId: string,
): Promise<Case> {
  const [[row], series, releases] = await Promise.all([
    queryCase({ ...context, caseId }),
    listSeries(context, caseId),
    queryReleases({ ...context, caseId }),
  ]);
  return { ...requireRow(row, 'case'), series, releases };
}
