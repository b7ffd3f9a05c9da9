import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@sagitta/core/time/durations.ts';
import { makeZip, predictLength } from 'client-zip';
import type { Response } from 'express';
import { sql, type Selectable } from 'kysely';
import PQueue from 'p-queue';
import { lockCase } from '../cases/caseUpdates.ts';
import { addMilliseconds } from '../infrastructure/clock.ts';
import type {
  Member,
  MemberContext,
  TenantContext,
} from '../infrastructure/database/contexts.ts';
import type { StudyExports } from '../infrastructure/database/schema.generated.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import type { StoredObject } from '../infrastructure/storage/EncryptedStore.ts';
import { generateToken, hashToken } from '../infrastructure/tokens.ts';
import type { Services } from '../services.ts';
import { recordSharingEvent } from './recordSharingEvent.ts';

const TOKEN_LIFETIME_MS = MINUTE_MS;
const CONCURRENT_PROBE_COUNT = 16;
/** Probing thousands of files in a bucket would outlast the client's request timeout. */
const MAX_PROBE_DURATION_MS = 5000;

/** Throws `not_found` unless the caller may export the case. */
async function listOriginals(
  context: TenantContext,
  caseId: string,
): Promise<StoredObject[]> {
  const { db, tenantId } = context;
  await lockCase(context, caseId);
  return db
    .selectFrom('instances')
    .select(['objectKey', 'byteCount'])
    .where((eb) => eb.and({ tenantId, caseId }))
    .orderBy('seriesId')
    .orderBy('sopInstanceUid')
    .execute();
}

/** Rejects if the store is down or lacks one of them. Once the archive has begun, either could only abort the download. */
async function probeOriginals(
  { encryptedStore, clock }: Services,
  originals: StoredObject[],
): Promise<void> {
  const queue = new PQueue({ concurrency: CONCURRENT_PROBE_COUNT });
  const deadlineMs = clock.now().getTime() + MAX_PROBE_DURATION_MS;
  await queue
    .addAll(
      originals.map((original) => async () => {
        if (clock.now().getTime() < deadlineMs)
          await encryptedStore.probeObject(original);
      }),
    )
    .finally(() => queue.clear());
}

async function issueExportToken(
  context: MemberContext,
  caseId: string,
): Promise<{ token: string }> {
  const { db, tenantId, userId, now } = context;
  // The case may have been deleted since its files were listed.
  await lockCase(context, caseId);
  const token = generateToken();
  await db
    .insertInto('studyExports')
    .values({
      tenantId,
      userId,
      caseId,
      tokenHash: hashToken(token),
      expiresAt: addMilliseconds(now, TOKEN_LIFETIME_MS),
    })
    .execute();
  return { token };
}

/** Probes the files here, where the app can show the error. The download runs in a browser. */
export async function createStudyExport(
  services: Services,
  member: Member,
  caseId: string,
): Promise<{ token: string }> {
  const { database } = services;
  const originals = await database.runInTenantTransaction(member, (context) =>
    listOriginals(context, caseId),
  );
  await probeOriginals(services, originals);
  return database.runInTenantTransaction(member, (context) =>
    issueExportToken(context, caseId),
  );
}

async function openOriginals(
  context: TenantContext,
  caseId: string,
): Promise<StoredObject[]> {
  const originals = await listOriginals(context, caseId);
  await recordSharingEvent(context, 'study_exported', caseId, {
    fileCount: originals.length,
  });
  return originals;
}

/** Reads under the policies of the member who asked for `token`, one file at a time. */
export async function sendStudyExport(
  services: Services,
  response: Response,
  token: string,
): Promise<void> {
  const { database, encryptedStore, clock } = services;
  const now = clock.now();
  const { rows } = await sql<
    Selectable<StudyExports>
  >`SELECT * FROM find_study_export(${hashToken(token)}, ${now})`.execute(
    database.db,
  );
  const { tenantId, userId, caseId } = requireRow(rows[0], 'study export');
  const originals = await database.runInTransaction(
    { databaseRole: 'sagitta_member', tenantId, userId },
    (context) => openOriginals(context, caseId),
  );
  await probeOriginals(services, originals.slice(0, 1));
  // Uploaded names repeat across directories, and may hold a path or the patient's name.
  const entries = originals.map((original, index) => ({
    original,
    name: `DICOM/${String(index + 1).padStart(6, '0')}.dcm`,
    size: original.byteCount,
    lastModified: now,
  }));
  response
    .attachment('study.zip')
    .set('Content-Length', String(predictLength(entries)));
  let input: AsyncGenerator<Buffer> | undefined;
  const files = entries.values().map((entry) => {
    input = encryptedStore.streamObject(tenantId, entry.original);
    return { ...entry, input };
  });
  try {
    await pipeline(makeZip(files), response);
  } finally {
    // client-zip leaves the current file open when the download is aborted.
    await input?.return(undefined);
  }
}
