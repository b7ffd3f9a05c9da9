import type { Series } from '@sagitta/core/imaging/series.ts';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import type { SeriesVersion } from './seriesFrames.ts';

export function listSeries(
  { db, tenantId }: TenantContext,
  caseId: string,
): Promise<(Series & SeriesVersion)[]> {
  return db
    .selectFrom('series')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where('caseId', '=', caseId)
    .where('frameCount', '>', 0)
    .orderBy('seriesNumber')
    .orderBy('seriesUid')
    .execute();
}
