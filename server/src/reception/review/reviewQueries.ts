import type { Page, PageRequest } from '@sagitta/core/api/pagination.ts';
import {
  buildReceivedOrder,
  getGroupPatient,
} from '@sagitta/core/reception/groupHeaders.ts';
import type {
  ReviewReason,
  StudyReview,
  StudyReviewSummary,
} from '@sagitta/core/reception/schemas.ts';
import { findMismatchedFields } from '@sagitta/core/uploads/demographics.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import {
  recordAuditEvent,
  type AuditDetails,
} from '../../audit/recordAuditEvent.ts';
import type { MemberContext } from '../../infrastructure/database/contexts.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { requireRow } from '../../infrastructure/http/ApiError.ts';
import type { FileGroup } from '../fileGroups.ts';
import { findCandidates } from '../matching/candidates.ts';

const MAX_CANDIDATES = 10;

interface ReviewRow extends FileGroup {
  reason: ReviewReason;
  locationName: string;
  isReceiving: boolean;
}

/** A literal, so that the partial index applies. */
const isWaiting = sql<boolean>`status = 'waiting'`;

function selectReviews({
  db,
  tenantId,
}: MemberContext): SelectQueryBuilder<DB, 'fileGroups', ReviewRow> {
  return db
    .selectFrom('fileGroups')
    .selectAll()
    .select([
      sql<ReviewReason>`review_reason`.as('reason'),
      sql<string>`(SELECT name FROM locations
        WHERE tenant_id = ${tenantId} AND id = file_groups.location_id)`.as(
        'locationName',
      ),
      sql<boolean>`(SELECT transfer_status <> 'complete' FROM received_studies
        WHERE tenant_id = ${tenantId} AND id = file_groups.received_study_id)`.as(
        'isReceiving',
      ),
    ])
    .where('tenantId', '=', tenantId)
    .where('reviewReason', 'is not', null);
}

function describeReview(
  row: ReviewRow,
): Omit<StudyReview, 'patients' | 'orders'> {
  const { headers } = row;
  return {
    ...buildReceivedOrder(headers),
    ...row,
    filePatient: getGroupPatient(headers),
    studyDate: headers.find(({ studyDate }) => studyDate)?.studyDate ?? null,
    issuer:
      headers.find(({ patientIdIssuer }) => patientIdIssuer)?.patientIdIssuer ??
      '',
    instanceCount: row.fileCount,
  };
}

/** Names a review in the audit log as a case is named. */
export function buildReviewAuditDetails(group: FileGroup): AuditDetails {
  const { modality, bodyPart } = buildReceivedOrder(group.headers);
  const { reviewReason, fileCount } = group;
  return { name: `${modality} ${bodyPart}`, reviewReason, fileCount };
}

export async function listStudyReviews(
  context: MemberContext,
  request: PageRequest,
): Promise<Page<StudyReviewSummary>> {
  const page = await fetchPage(
    selectReviews(context).where(isWaiting),
    { columns: ['priorityRank', 'createdAt', 'id'], direction: 'asc' },
    request,
  );
  return { ...page, items: page.items.map(describeReview) };
}

export function countStudyReviews({
  db,
  tenantId,
}: MemberContext): Promise<{ count: number; statCount: number }> {
  return db
    .selectFrom('fileGroups')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn
        .countAll<number>()
        .filterWhere('priority', '=', 'stat')
        .as('statCount'),
    ])
    .where('tenantId', '=', tenantId)
    .where(isWaiting)
    .executeTakeFirstOrThrow();
}

export async function getReviewRow(
  context: MemberContext,
  id: string,
): Promise<ReviewRow> {
  const query = selectReviews(context).where('id', '=', id);
  return requireRow(await query.executeTakeFirst(), 'study review');
}

export async function getStudyReview(
  context: MemberContext,
  id: string,
): Promise<StudyReview> {
  const row = await getReviewRow(context, id);
  const review = describeReview(row);
  await recordAuditEvent(context, 'study_review_opened', {
    entityId: id,
    details: buildReviewAuditDetails(row),
  });
  if (row.status !== 'waiting') return { ...review, patients: [], orders: [] };
  const { patients, cases } = await findCandidates(
    context,
    row.locationId,
    row.headers,
  );
  const compareWithFiles = (
    patient: StudyReview['patients'][number]['patient'],
  ): StudyReview['patients'][number] => ({
    patient,
    mismatchedFields: findMismatchedFields(review.filePatient, patient),
  });
  // Whoever has the study's PatientID, accession number or UID is never crowded out by namesakes.
  const patientsById = new Map(
    [
      ...patients.filter(({ hasSameId }) => hasSameId),
      ...cases,
      ...patients,
    ].map(({ patient }) => [patient.id, patient]),
  );
  return {
    ...review,
    patients: [...patientsById.values()]
      .slice(0, MAX_CANDIDATES)
      .map(compareWithFiles)
      .sort((a, b) => a.mismatchedFields.length - b.mismatchedFields.length),
    orders: cases
      .filter(
        ({ state, hasSameStudy }) =>
          state === 'open' || (hasSameStudy && state === 'fulfilled'),
      )
      .slice(0, MAX_CANDIDATES)
      .map((order) => ({ order, ...compareWithFiles(order.patient) })),
  };
}
