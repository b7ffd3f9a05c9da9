import type { StudyDestination } from '@sagitta/core/reception/matchStudy.ts';
import type { ReviewResolution } from '@sagitta/core/reception/schemas.ts';
import type { Updateable } from 'kysely';
import { recordAuditEvent } from '../../audit/recordAuditEvent.ts';
import { getCase, requireReadableCase } from '../../cases/caseQueries.ts';
import {
  runAsSystem,
  type MemberContext,
  type TenantContext,
} from '../../infrastructure/database/contexts.ts';
import type { FileGroups } from '../../infrastructure/database/schema.generated.ts';
import { ApiError } from '../../infrastructure/http/ApiError.ts';
import { markNotificationsRead } from '../../notifications/markNotificationsRead.ts';
import { requirePatientAtLocation } from '../../patients/patientQueries.ts';
import type { Services } from '../../services.ts';
import { finishStudy } from '../completion/finishStudy.ts';
import { listFileGroups, type FileGroup } from '../fileGroups.ts';
import { claimDestination, lockMatching } from '../matching/destinations.ts';
import { lockReceivedStudy, type ReceivedStudy } from '../receivedStudies.ts';
import { publishReviewUpdate } from './reviewAlerts.ts';
import { discardReviewFiles, releaseReviewFiles } from './reviewFiles.ts';
import { buildReviewAuditDetails, getReviewRow } from './reviewQueries.ts';

/** Whether a closed review has the outcome that `resolution` asks for, as after a lost response. */
async function isRepeatedResolution(
  context: TenantContext,
  { caseId }: FileGroup,
  resolution: ReviewResolution,
): Promise<boolean> {
  if (resolution.resolution === 'discard') return caseId === null;
  if (resolution.resolution === 'order') return caseId === resolution.caseId;
  if (caseId === null) return false;
  const { patient } = await getCase(context, caseId);
  return resolution.resolution === 'patient'
    ? patient.id === resolution.patientId
    : Object.entries(resolution.patient).every(
        ([field, value]) => patient[field as keyof typeof patient] === value,
      );
}

async function discardGroup(
  context: TenantContext,
  group: FileGroup,
): Promise<Updateable<FileGroups>> {
  await discardReviewFiles(context, group);
  await recordAuditEvent(context, 'study_review_discarded', {
    entityId: group.id,
    details: buildReviewAuditDetails(group),
  });
  return { status: 'discarded' };
}

async function assignGroup(
  context: TenantContext,
  lockedStudy: ReceivedStudy,
  group: FileGroup,
  destination: StudyDestination,
): Promise<Updateable<FileGroups>> {
  await lockMatching(context, group.locationId);
  const claim = await claimDestination(
    context,
    lockedStudy,
    group.headers,
    destination,
  );
  const { caseId } = claim;
  const mismatchedFields = await releaseReviewFiles(context, group, caseId);
  const { patientId } = await requireReadableCase(context, caseId);
  await recordAuditEvent(context, 'study_review_resolved', {
    entityId: group.id,
    patientId,
    details: {
      ...buildReviewAuditDetails(group),
      caseId,
      resolution: destination.resolution,
      mismatchedFields,
    },
  });
  return { status: 'resolved', ...claim };
}

export async function resolveStudyReview(
  memberContext: MemberContext,
  services: Services,
  id: string,
  resolution: ReviewResolution,
): Promise<{ caseId: string | null }> {
  const { receivedStudyId, locationId } = await getReviewRow(memberContext, id);
  if (resolution.resolution === 'order') {
    await requireReadableCase(memberContext, resolution.caseId);
  } else if (resolution.resolution === 'patient') {
    const { patientId } = resolution;
    await requirePatientAtLocation(memberContext, patientId, locationId);
  }
  const { tenantId } = memberContext;
  return runAsSystem(memberContext, tenantId, async (context) => {
    const study = (await lockReceivedStudy(context, { id: receivedStudyId }))!;
    const groups = await listFileGroups(context, study);
    const group = groups.find((candidate) => candidate.id === id)!;
    if (group.status !== 'waiting') {
      if (await isRepeatedResolution(context, group, resolution)) return group;
      throw new ApiError('review_closed', `study review is ${group.status}`);
    }
    const changes =
      resolution.resolution === 'discard'
        ? await discardGroup(context, group)
        : await assignGroup(context, study, group, resolution);
    await context.db
      .updateTable('fileGroups')
      .set(changes)
      .where((eb) => eb.and({ tenantId, id }))
      .execute();
    await markNotificationsRead(context, { studyReviewId: id });
    await publishReviewUpdate(context, group);
    if (study.transferStatus === 'complete') {
      await finishStudy(context, services, study);
    }
    return { caseId: changes.caseId ?? null };
  });
}
