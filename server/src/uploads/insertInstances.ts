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
export const TRANSCODE_DELAY_MS = 1000;

interface UpdatedSeries {
  id: string;
  seriesUid: string | null;
  frameCount: number;
  previousFrameCount: number;
}

export function isTranscodingDue({
  frameCount,
  previousFrameCount,
}: Pick<UpdatedSeries, 'frameCount' | 'previousFrameCount'>): boolean {
  return (
    Math.floor(frameCount / FRAMES_PER_ENQUEUE) >
    Math.floor(previousFrameCount / FRAMES_PER_ENQUEUE)
  );
}

/** `files` are displayable images of one series. */
async function upsertSeries(
  { db, tenantId }: TenantContext,
  caseId: string,
  files: ReceivedFile[],
): Promise<UpdatedSeries> {
  const images = files.flatMap(({ image }) => image ?? []);
  const addedCount = images.reduce((sum, { frames }) => sum + frames.length, 0);
  const { header } = files[0]!;
  // A reformatted series often starts with one localizer image.
  const image =
    images.find(({ seriesKind }) => seriesKind === 'diagnostic') ?? images[0]!;
  const { spacing, windows: [window] = [] } = image.frames[0] ?? {};
  const { rows } = await sql<UpdatedSeries>`
      INSERT INTO series (
        tenant_id, case_id, series_uid, series_number, description, modality,
        kind, frame_count, pixel_spacing_mm, default_window, default_level)
      VALUES (
        ${tenantId}, ${caseId}, ${header.seriesInstanceUid}, ${header.seriesNumber},
        ${header.seriesDescription}, ${header.modality}, ${image.seriesKind}, ${addedCount},
        ${spacing ? [spacing.row, spacing.column] : null}, ${window?.width ?? null}, ${window?.center ?? null})
      ON CONFLICT (tenant_id, case_id, series_uid) DO UPDATE SET
        frame_count = series.frame_count + excluded.frame_count,
        instance_revision = series.instance_revision + 1,
        kind = CASE excluded.kind WHEN 'diagnostic' THEN excluded.kind ELSE series.kind END
      RETURNING id, series_uid, frame_count, frame_count - ${addedCount} AS previous_frame_count
  `.execute(db);
  return rows[0]!;
}

function getSeriesUid({ header, image }: ReceivedFile): string | null {
  return image?.pixelLayout ? header.seriesInstanceUid : null;
}

/** Has every column, because `json_populate_recordset` applies no default. */
export function buildInstanceRow(
  scope: { tenantId: string; caseId: string; now: string },
  file: ReceivedFile,
  seriesId: string | undefined,
): object {
  return {
    tenant_id: scope.tenantId,
    case_id: scope.caseId,
    created_at: scope.now,
    series_id: seriesId,
    id: file.instanceId,
    sop_instance_uid: file.header.sopInstanceUid,
    sop_class_uid: file.header.sopClassUid,
    is_image: file.image !== null,
    may_show_identifiers: file.image?.mayShowIdentifiers ?? true,
    undisplayable_reason: file.image?.undisplayableReason,
    frame_count: file.image?.frames.length ?? 0,
    frames: file.image?.frames ?? [],
    pixel_layout: file.image?.pixelLayout,
    title: file.title,
    content: file.content,
    file_name: file.fileName,
    object_key: file.objectKey,
    byte_count: file.byteCount,
    sha256: file.sha256,
  };
}

export async function insertInstances(
  context: TenantContext,
  lockedCase: CaseRow,
  files: ReceivedFile[],
): Promise<void> {
  if (files.length === 0) return;
  const filesBySeries = Map.groupBy(files.filter(getSeriesUid), getSeriesUid);
  const updatedSeries = await Promise.all(
    filesBySeries
      .values()
      .map((seriesFiles) => upsertSeries(context, lockedCase.id, seriesFiles)),
  );
  const seriesIds = new Map(
    updatedSeries.map(({ seriesUid, id }) => [seriesUid, id]),
  );
  const scope = { ...context, caseId: lockedCase.id };
  const rows = files.map((file) =>
    buildInstanceRow(scope, file, seriesIds.get(getSeriesUid(file))),
  );
  await sql`
    INSERT INTO instances SELECT * FROM json_populate_recordset(NULL::instances, ${JSON.stringify(rows)})
  `.execute(context.db);

  const isLate = lockedCase.status !== 'uploading';
  const dueSeriesIds = updatedSeries
    .filter((series) => isLate || isTranscodingDue(series))
    .map(({ id }) => id);
  await enqueueTranscoding(
    context,
    dueSeriesIds,
    lockedCase.priorityRank,
    TRANSCODE_DELAY_MS,
  );
  if (
    isLate ||
    updatedSeries.some((series) => series.previousFrameCount === 0)
  ) {
    await publishCaseUpdate(context, lockedCase);
  }
}
