import type { StudyCompletion } from '@sagitta/core/reception/schemas.ts';
import { sql } from 'kysely';
import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { alertAdmins } from '../../notifications/alertAdmins.ts';
import type { Services } from '../../services.ts';
import { isActiveGroup } from '../fileGroups.ts';
import {
  lockReceivedStudy,
  recordRefusedInstances,
} from '../receivedStudies.ts';
import { finishStudy } from './finishStudy.ts';

/** An instance is present if the location has sent the study, and a case or review holds it or it was discarded. */
export async function findMissingInstances(
  { db, tenantId }: TenantContext,
  locationId: string,
  {
    studyInstanceUid,
    sopInstanceUids,
  }: Omit<StudyCompletion, 'refusedInstances'>,
): Promise<{ missingSopInstanceUids: string[] }> {
  const { rows } = await sql<{ sopInstanceUid: string }>`
    WITH groups AS (
      SELECT id, CASE WHEN ${isActiveGroup} THEN case_id END AS case_id FROM file_groups
      WHERE tenant_id = ${tenantId} AND received_study_id = (
        SELECT id FROM received_studies WHERE tenant_id = ${tenantId}
          AND location_id = ${locationId} AND study_instance_uid = ${studyInstanceUid}))
    SELECT sop_instance_uid FROM instances
    WHERE tenant_id = ${tenantId} AND case_id = ANY (ARRAY(SELECT case_id FROM groups))
    UNION ALL SELECT sop_instance_uid FROM withheld_files
    WHERE tenant_id = ${tenantId} AND case_id = ANY (ARRAY(SELECT case_id FROM groups))
    UNION ALL SELECT sop_instance_uid FROM review_files
    WHERE tenant_id = ${tenantId} AND file_group_id = ANY (ARRAY(SELECT id FROM groups))
    UNION ALL SELECT sop_instance_uid FROM discarded_instances
    WHERE tenant_id = ${tenantId} AND file_group_id = ANY (ARRAY(SELECT id FROM groups))`.execute(
    db,
  );
  const presentUids = new Set(rows.map((row) => row.sopInstanceUid));
  return {
    missingSopInstanceUids: sopInstanceUids.filter(
      (uid) => !presentUids.has(uid),
    ),
  };
}

/** Completes a study on its gateway's word, but only if no instance is missing. */
export async function completeReceivedStudy(
  context: TenantContext,
  services: Services,
  locationId: string,
  { studyInstanceUid, sopInstanceUids, refusedInstances }: StudyCompletion,
): Promise<{ missingSopInstanceUids: string[] }> {
  const study = await lockReceivedStudy(context, {
    locationId,
    studyInstanceUid,
  });
  const refusedUids = new Set(
    refusedInstances.map(({ sopInstanceUid }) => sopInstanceUid),
  );
  const expectedUids = sopInstanceUids.filter((uid) => !refusedUids.has(uid));
  const result = await findMissingInstances(context, locationId, {
    studyInstanceUid,
    sopInstanceUids: expectedUids,
  });
  if (study && result.missingSopInstanceUids.length === 0) {
    await recordRefusedInstances(context, study, refusedInstances);
    await finishStudy(context, services, study);
  }
  // The scanner saw a success, and there may be no case to list the files as missing.
  if (expectedUids.length === 0 && refusedUids.size > 0) {
    await alertAdmins(context, 'study_refused', { locationId });
  }
  return result;
}
