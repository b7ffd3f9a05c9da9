import {
  MAX_CASE_BYTES,
  MAX_CASE_FILES,
} from '@sagitta/core/uploads/limits.ts';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { CaseRow } from '../cases/caseUpdates.ts';
import { enqueueTranscoding } from '../imaging/packs/transcodeSeriesJob.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import type { Services } from '../services.ts';
import type { Sender } from './caseRules.ts';
import {
  buildInstanceRow,
  isTranscodingDue,
  TRANSCODE_DELAY_MS,
} from './insertInstances.ts';
import type { ReceivedFile } from './receiveFile.ts';
import { listPatientIds, StudyRecord } from './StudyRecord.ts';

/** What `addFiles` found for an image that it accepted. The database confirms it at each use. */
interface AppendTarget {
  key: string;
  seriesId: string;
  priorityRank: number;
  filePatientIds: string[];
  expectedPatients: string;
}

const targetCache = new LRUCache<string, AppendTarget>({
  max: 1000,
  ttl: 600_000,
  ttlAutopurge: true,
});

/** Equal for the files that `addFiles` treats alike, apart from their UIDs and sizes. */
function getTargetKey(
  tenantId: string,
  caseId: string,
  { header, image }: ReceivedFile,
): string {
  return JSON.stringify([
    tenantId,
    caseId,
    header.studyInstanceUid,
    // The case takes each from the first file that has it.
    [header.studyDate, header.studyTime, header.studyDescription].map(Boolean),
    header.seriesInstanceUid,
    header.patient,
    image && { ...image, frames: null, pixelLayout: null },
  ]);
}

/** Call it once `addFiles` has made `file` an instance. */
export async function buildAppendTarget(
  context: TenantContext,
  lockedCase: CaseRow,
  file: ReceivedFile,
): Promise<AppendTarget | null> {
  if (lockedCase.status !== 'uploading') return null;
  const { db, tenantId } = context;
  const { patient } = file.header;
  const [study, { seriesId }] = await Promise.all([
    StudyRecord.loadRecord(context, lockedCase, [patient]),
    db
      .selectFrom('instances')
      .select('seriesId')
      .where((eb) => eb.and({ tenantId, id: file.instanceId }))
      .executeTakeFirstOrThrow(),
  ]);
  if (!seriesId || study.findMismatchedFields(patient).length > 0) return null;
  return {
    key: getTargetKey(tenantId, lockedCase.id, file),
    seriesId,
    priorityRank: lockedCase.priorityRank,
    filePatientIds: listPatientIds([patient]),
    expectedPatients: JSON.stringify(study.loadedPatients),
  };
}

/** Call it after the commit, because `append_images` doesn't repeat the first image's changes to the series and the study. */
export function cacheAppendTarget(target: AppendTarget): void {
  targetCache.set(target.key, target);
}

const callAppendImages = definePreparedQuery(
  [
    'databaseRole',
    'tenantId',
    'userId',
    'caseId',
    'seriesId',
    'filePatientIds',
    'expectedPatients',
    'rows',
  ],
  (values: Sender & AppendTarget & { caseId: string; rows: string }) =>
    sql<{ frameCount: number | null }>`SELECT append_images(
      ${values.databaseRole}, ${values.tenantId}, ${values.userId}, ${values.caseId}, ${values.seriesId},
      ${values.filePatientIds}, ${values.expectedPatients}, ${values.rows},
      ${MAX_CASE_FILES}, ${MAX_CASE_BYTES}) AS frame_count`,
);

/**
 * Commits in one statement files that only continue a series, as most do.
 * Returns false, having changed nothing, if they need `addFiles`.
 */
export async function appendImages(
  { database, clock }: Services,
  sender: Sender,
  caseId: string,
  files: ReceivedFile[],
): Promise<boolean> {
  const [key, otherKey] = new Set(
    files.map((file) => getTargetKey(sender.tenantId, caseId, file)),
  );
  const uids = new Set(files.map(({ header }) => header.sopInstanceUid));
  const target = targetCache.get(key!);
  if (!target || otherKey || uids.size < files.length) return false;

  const { seriesId, priorityRank } = target;
  const scope = { ...sender, caseId, now: clock.now().toISOString() };
  const [result] = await callAppendImages({
    ...scope,
    ...target,
    db: database.db,
    rows: JSON.stringify(
      files.map((file) => buildInstanceRow(scope, file, seriesId)),
    ),
  });
  const { frameCount } = result!;
  if (frameCount === null) {
    targetCache.delete(key!);
    return false;
  }
  const previousFrameCount = files.reduce(
    (count, { image }) => count - image!.frames.length,
    frameCount,
  );
  if (isTranscodingDue({ frameCount, previousFrameCount })) {
    // Should this fail, `completeUpload` enqueues the series.
    await database.runInSystemTransaction(sender.tenantId, (context) =>
      enqueueTranscoding(context, [seriesId], priorityRank, TRANSCODE_DELAY_MS),
    );
  }
  return true;
}
