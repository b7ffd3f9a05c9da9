import type { Manifest } from '@sagitta/core/imaging/manifest.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import {
  runAsSystem,
  type TenantContext,
} from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { countCaseFiles } from '../uploads/caseFiles.ts';
import { listSeries } from './listSeries.ts';
import { enqueueCaseTranscoding } from './packs/transcodeSeriesJob.ts';
import { listSeriesFrames } from './seriesFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';

export interface OpenedStudy extends Omit<Manifest, 'series'> {
  patientId: string;
  series: (Series & SeriesVersion)[];
}

/** Reads a study under the policies of `context`, and keeps or rebuilds its packs. */
export async function openStudy(
  context: TenantContext,
  caseId: string,
): Promise<OpenedStudy> {
  const { db, tenantId, now } = context;
  // The revision is read before the series, so it never claims an image that they lack.
  const row = await db
    .selectFrom('cases')
    .leftJoin('studies', (join) =>
      join
        .on('studies.tenantId', '=', tenantId)
        .on('studies.caseId', '=', caseId),
    )
    .select([
      'patientId',
      'priorityRank',
      'studyRevision',
      'studyDate',
      'studyTime',
      'description',
    ])
    .where('cases.tenantId', '=', tenantId)
    .where('cases.id', '=', caseId)
    .executeTakeFirst();
  const { priorityRank, description, ...study } = requireRow(row, 'case');
  const series = await listSeries(context, caseId);
  const { missingFileCount, withheldFileCount } = await runAsSystem(
    context,
    tenantId,
    async (systemContext) => {
      await db
        .updateTable('studies')
        .set({ lastViewedAt: now })
        .where((eb) => eb.and({ tenantId, caseId }))
        .execute();
      await enqueueCaseTranscoding(systemContext, caseId, priorityRank);
      return countCaseFiles(systemContext, caseId);
    },
  );
  return {
    ...study,
    caseId,
    studyDescription: description ?? '',
    missingFileCount,
    withheldFileCount,
    series,
  };
}

/** Call it outside a transaction. */
export async function buildManifest(
  { database }: Services,
  study: OpenedStudy,
): Promise<Manifest> {
  const stacks = await listSeriesFrames(database, study.series);
  // An image may have arrived, or proved undisplayable, since the row was read.
  const allSeries = stacks.map(({ series, manifestFrames: frames }) => ({
    ...series,
    frames,
    frameCount: frames.length,
  }));
  return {
    ...study,
    series: allSeries.filter(({ frameCount }) => frameCount > 0),
  };
}
