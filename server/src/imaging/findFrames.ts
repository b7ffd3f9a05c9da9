import type { FrameReference } from '@sagitta/core/imaging/frameInfo.ts';
import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { getSeriesFrames, type SeriesFrame } from './seriesFrames.ts';
import { selectSeriesVersions, type SeriesVersion } from './seriesVersions.ts';

/** A zero-based index in display order, or a lasting identity. */
export type FrameSelector = number | FrameReference;

export async function findFrame(
  { database }: Services,
  series: SeriesVersion,
  selector: FrameSelector,
): Promise<SeriesFrame> {
  const { frames, framesByKey } = await getSeriesFrames(database, series);
  return typeof selector === 'number'
    ? requireRow(frames[selector], `frame ${selector} of ${frames.length}`)
    : requireRow(framesByKey.get(getFrameKey(selector)), 'frame');
}

export async function getSeriesVersionOfInstance(
  context: TenantContext,
  instanceId: string,
): Promise<SeriesVersion> {
  const { db, tenantId } = context;
  const seriesId = db
    .selectFrom('instances')
    .select('seriesId')
    .where((eb) => eb.and({ tenantId, id: instanceId }));
  const query = selectSeriesVersions(context).where('id', '=', seriesId);
  return requireRow(await query.executeTakeFirst(), 'instance');
}
