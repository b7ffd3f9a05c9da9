import { sql } from 'kysely';
import { publishCaseUpdate, type CaseRow } from '../cases/caseUpdates.ts';
import { enqueueTranscoding } from '../imaging/packs/transcodeSeriesJob.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { ReceivedFile } from './receiveFile.ts';

/**
 * During an upload, a series' job is enqueued anew after this many frames. On a
 * slow link it runs in between; on a fast one it is replaced until the end.
 */
const FRAMES_PER_ENQUEUE = 32;
const TRANSCODE_DELAY_MS = 1000;

interface GrownSeries {
  id: string;
  frameCount: number;
  previousFrameCount: number;
}

/** `files` are displayable images of one series. */
async function upsertSeries(
  { db, tenantId }: TenantContext,
  caseId: string,
  files: ReceivedFile[],
): Promise<GrownSeries> {
  const images = files.flatMap(({ image }) => image ?? []);
  const addedCount = images.reduce((sum, { frames }) => sum + frames.length, 0);
  const { header } = files[0]!;
  // A reformatted series often starts with one localizer image.
  const image =
    images.find(({ seriesKind }) => seriesKind === 'diagnostic') ?? images[0]!;
  const { spacing, windows: [window] = [] } = image.frames[0] ?? {};
  const series = await db
    .insertInto('series')
    .values({
      tenantId,
      caseId,
      seriesUid: header.seriesInstanceUid,
      seriesNumber: header.seriesNumber,
      description: header.seriesDescription,
      modality: header.modality,
      kind: image.seriesKind,
      frameCount: addedCount,
      pixelSpacingMm: spacing ? [spacing.row, spacing.column] : null,
      defaultWindow: window?.width,
      defaultLevel: window?.center,
    })
    .onConflict((conflict) =>
      conflict.columns(['tenantId', 'caseId', 'seriesUid']).doUpdateSet({
        frameCount: sql`series.frame_count + excluded.frame_count`,
        instanceRevision: sql`series.instance_revision + 1`,
        kind: image.seriesKind === 'diagnostic' ? 'diagnostic' : undefined,
      }),
    )
    .returning(['id', 'frameCount'])
    .executeTakeFirstOrThrow();
  return { ...series, previousFrameCount: series.frameCount - addedCount };
}

export async function insertInstances(
  context: TenantContext,
  lockedCase: CaseRow,
  files: ReceivedFile[],
): Promise<void> {
  if (files.length === 0) return;
  const { db, tenantId, now } = context;
  const getSeriesUid = ({ header, image }: ReceivedFile): string | null =>
    image?.pixelLayout ? header.seriesInstanceUid : null;
  const seriesByUid = new Map<string | null, GrownSeries>();
  for (const [seriesUid, seriesFiles] of Map.groupBy(files, getSeriesUid)) {
    if (seriesUid === null) continue;
    seriesByUid.set(
      seriesUid,
      await upsertSeries(context, lockedCase.id, seriesFiles),
    );
  }
  const rows = files.map((file) => ({
    tenantId,
    id: file.instanceId,
    caseId: lockedCase.id,
    seriesId: seriesByUid.get(getSeriesUid(file))?.id ?? null,
    sopInstanceUid: file.header.sopInstanceUid,
    sopClassUid: file.header.sopClassUid,
    isImage: file.image !== null,
    mayShowIdentifiers: file.image?.mayShowIdentifiers ?? true,
    undisplayableReason: file.image?.undisplayableReason ?? null,
    frameCount: file.image?.frames.length ?? 0,
    frames: JSON.stringify(file.image?.frames ?? []),
    pixelLayout: file.image?.pixelLayout
      ? JSON.stringify(file.image.pixelLayout)
      : null,
    title: file.title,
    content: JSON.stringify(file.content),
    fileName: file.fileName,
    objectKey: file.objectKey,
    byteCount: file.byteCount,
    sha256: file.sha256,
    createdAt: now,
  }));
  await db.insertInto('instances').values(rows).execute();

  const isLate = lockedCase.status !== 'uploading';
  const grownSeries = [...seriesByUid.values()];
  const dueSeriesIds = grownSeries
    .filter(
      ({ frameCount, previousFrameCount }) =>
        isLate ||
        Math.floor(frameCount / FRAMES_PER_ENQUEUE) >
          Math.floor(previousFrameCount / FRAMES_PER_ENQUEUE),
    )
    .map(({ id }) => id);
  await enqueueTranscoding(
    context,
    dueSeriesIds,
    lockedCase.priorityRank,
    TRANSCODE_DELAY_MS,
  );
  if (isLate || grownSeries.some((series) => series.previousFrameCount === 0)) {
    await publishCaseUpdate(context, lockedCase);
  }
}
