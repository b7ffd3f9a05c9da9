import { getHighestPriority } from '@sagitta/core/cases/getHighestPriority.ts';
import type { Priority } from '@sagitta/core/cases/schemas.ts';
import type { DicomHeader } from '@sagitta/core/dicom/header.ts';
import {
  buildReceivedOrder,
  isHeaderRedundant,
  type GroupHeaders,
} from '@sagitta/core/reception/groupHeaders.ts';
import { recordAuditEvent } from '../../audit/recordAuditEvent.ts';
import { lockCase } from '../../cases/caseUpdates.ts';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import type { ApiKeyIdentity } from '../authenticateApiKey.ts';
import { type FileGroup, listFileGroups } from '../fileGroups.ts';
import { applyOrderFields } from './applyOrderFields.ts';
import { findCandidates } from './candidates.ts';
import { claimDestination } from './destinations.ts';
import { findFileGroup } from './findFileGroup.ts';
import { matchHeader } from './matchHeader.ts';
import type { ReceivedStudy } from '../receivedStudies.ts';
import { notifyOfReview } from '../review/reviewAlerts.ts';

/** Each distinct patient in a study's files is a review, and is compared with every further file. */
const MAX_GROUPS_PER_STUDY = 50;

function buildHeaderColumns(
  headers: GroupHeaders,
  otherPriorities: Priority[],
): { headers: string; priority: Priority } {
  return {
    headers: JSON.stringify(headers),
    priority: getHighestPriority([
      buildReceivedOrder(headers).priority,
      ...otherPriorities,
    ]),
  };
}

/** Few scanners state a priority, so a review is as urgent as the open orders that may await its study. */
async function listOrderPriorities(
  context: TenantContext,
  locationId: string,
  header: DicomHeader,
): Promise<Priority[]> {
  const { cases } = await findCandidates(context, locationId, [header]);
  return cases
    .filter(
      ({ state, hasSameAccessionNumber }) =>
        state === 'open' && (hasSameAccessionNumber || !header.accessionNumber),
    )
    .map(({ priority }) => priority);
}

async function createFileGroup(
  context: TenantContext,
  apiKey: ApiKeyIdentity,
  lockedStudy: ReceivedStudy,
  header: DicomHeader,
  hasOtherPatient: boolean,
): Promise<FileGroup> {
  const { db, tenantId, now } = context;
  const { id: receivedStudyId, locationId } = lockedStudy;
  const match = await matchHeader(context, locationId, header, hasOtherPatient);
  const orderPriorities =
    match.resolution === 'review'
      ? await listOrderPriorities(context, locationId, header)
      : [];
  const group = await db
    .insertInto('fileGroups')
    .values({
      tenantId,
      receivedStudyId,
      locationId,
      createdAt: now,
      ...buildHeaderColumns([header], orderPriorities),
      ...(match.resolution === 'review'
        ? { status: 'waiting', reviewReason: match.reason }
        : {
            status: 'resolved',
            ...(await claimDestination(context, lockedStudy, [header], match)),
          }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const lockedCase = group.caseId
    ? await lockCase(context, group.caseId)
    : undefined;
  await recordAuditEvent(context, 'study_received', {
    entityId: group.id,
    patientId: lockedCase?.patientId,
    details: {
      name: apiKey.name,
      apiKeyId: apiKey.id,
      matchedCaseId: group.caseId,
      reviewReason: group.reviewReason,
    },
  });
  if (group.status === 'waiting') await notifyOfReview(context, group);
  return group;
}

async function addGroupHeader(
  context: TenantContext,
  group: FileGroup,
  header: DicomHeader,
): Promise<void> {
  const { db, tenantId } = context;
  const headers = [...group.headers, header];
  const columns = buildHeaderColumns(headers, [group.priority]);
  await db
    .updateTable('fileGroups')
    .set(columns)
    .where((eb) => eb.and({ tenantId, id: group.id }))
    .execute();
  if (group.caseId) {
    await applyOrderFields(
      context,
      await lockCase(context, group.caseId),
      buildReceivedOrder(group.headers),
      buildReceivedOrder(headers),
      group.isCaseCreated,
    );
  } else if (
    group.status === 'waiting' &&
    columns.priority !== group.priority
  ) {
    await notifyOfReview(context, group);
  }
}

/** Returns the group that a file belongs to. The first file of a group is matched. */
export async function assignFileGroup(
  context: TenantContext,
  apiKey: ApiKeyIdentity,
  lockedStudy: ReceivedStudy,
  header: DicomHeader,
): Promise<FileGroup> {
  const { db, tenantId } = context;
  const groups = await listFileGroups(context, lockedStudy);
  const activeGroups = groups.filter(({ isActive }) => isActive);
  const group = await findFileGroup(
    context,
    lockedStudy,
    activeGroups,
    header.patient,
  );
  if (group) {
    if (!isHeaderRedundant(group.headers, header)) {
      await addGroupHeader(context, group, header);
    }
    return group;
  }
  if (activeGroups.length >= MAX_GROUPS_PER_STUDY) {
    throw new ApiError(
      'case_too_large',
      `study's files state more than ${MAX_GROUPS_PER_STUDY} patients`,
    );
  }
  // A discarded study that is sent again must arrive whole.
  const closedIds = groups.flatMap(({ id, isClosed }) => (isClosed ? id : []));
  if (closedIds.length > 0) {
    await db
      .deleteFrom('discardedInstances')
      .where('tenantId', '=', tenantId)
      .where('fileGroupId', 'in', closedIds)
      .execute();
  }
  const hasOtherPatient = groups.some(({ status }) => status === 'waiting');
  return createFileGroup(context, apiKey, lockedStudy, header, hasOtherPatient);
}
