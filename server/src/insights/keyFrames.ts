import { MODALITIES } from '@sagitta/core/cases/schemas.ts';
import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { listSeries } from '../imaging/listSeries.ts';
import { renderFrame } from '../imaging/renderFrame.ts';
import { listSeriesFrames } from '../imaging/seriesFrames.ts';
import type { Services } from '../services.ts';
import type { AnalysisImage } from './ImageAnalyzer.ts';

const MAX_FRAMES_PER_SERIES = 3;
const MAX_FRAMES_PER_STUDY = 36;

export interface StudySample {
  studyRevision: number;
  imageCount: number;
  keyFrames: { reference: FrameReference; image: AnalysisImage }[];
}

/** Leaves out the ends, which in a stack often show only air. */
function selectEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  return Array.from(
    { length: count },
    (_, index) =>
      items[Math.floor(((index + 1) * items.length) / (count + 1))]!,
  );
}

/** Picks the key frames of each diagnostic series, among the images that can't show identifiers. */
export async function sampleStudy(
  services: Services,
  tenantId: string,
  caseId: string,
): Promise<StudySample> {
  const { database } = services;
  const { studyRevision, allSeries, instances } =
    await database.runInSystemTransaction(tenantId, async (context) => ({
      // The revision is read before the series, so it never claims an image that they lack.
      ...(await context.db
        .selectFrom('cases')
        .select('studyRevision')
        .where((eb) => eb.and({ tenantId, id: caseId }))
        .executeTakeFirstOrThrow()),
      allSeries: await listSeries(context, caseId),
      instances: await context.db
        .selectFrom('instances')
        .select('id')
        .where((eb) => eb.and({ tenantId, caseId, mayShowIdentifiers: false }))
        .execute(),
    }));
  const allowedIds = new Set(instances.map(({ id }) => id));
  const stacks = await listSeriesFrames(
    database,
    allSeries.filter(({ kind }) => kind === 'diagnostic'),
  );
  const sampledStacks = stacks
    .map(({ series, frames }) => ({
      series,
      frames: frames.filter(({ instance }) => allowedIds.has(instance.id)),
    }))
    .filter(({ frames }) => frames.length > 0)
    .slice(0, MAX_FRAMES_PER_STUDY);
  const framesPerSeries = Math.min(
    MAX_FRAMES_PER_SERIES,
    Math.floor(MAX_FRAMES_PER_STUDY / sampledStacks.length),
  );

  return {
    studyRevision,
    imageCount: allSeries.reduce((sum, { frameCount }) => sum + frameCount, 0),
    keyFrames: sampledStacks.flatMap(({ series, frames }) =>
      selectEvenly(frames, framesPerSeries).map(({ info }) => {
        const reference = {
          instanceId: info.instanceId,
          frameNumber: info.frameNumber,
        };
        const image: AnalysisImage = {
          modality:
            MODALITIES.find((modality) => modality === series.modality) ?? 'OT',
          hasHounsfieldUnits: info.valueUnit === 'HU' && !info.isColor,
          renderPng: (options) =>
            renderFrame(services, series, reference, options),
        };
        return { reference, image };
      }),
    ),
  };
}
