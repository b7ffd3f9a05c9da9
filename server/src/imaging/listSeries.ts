import type { Series } from '@sagitta/core/imaging/series.ts';
import type { TenantScope } from '../infrastructure/database/contexts.ts';
import { definePreparedQuery } from '../infrastructure/database/definePreparedQuery.ts';
import type { SeriesVersion } from './seriesVersions.ts';

const querySeries = definePreparedQuery(
  ['tenantId', 'caseId'],
  ({ db, tenantId, caseId }: TenantScope & { caseId: string }) =>
    db
      .selectFrom('series')
      .select([
        'tenantId',
        'id',
        'caseId',
        'seriesUid',
        'seriesNumber',
        'description',
        'modality',
        'kind',
        'mayShowIdentifiers',
        'frameCount',
        'pixelSpacingMm',
        'defaultWindow',
        'defaultLevel',
        'instanceRevision',
        'packRevision',
      ])
      .where('tenantId', '=', tenantId)
      .where('caseId', '=', caseId)
      .where('frameCount', '>', 0)
      .orderBy('seriesNumber')
      .orderBy('seriesUid'),
);

export function listSeries(
  context: TenantScope,
  caseId: string,
): Promise<(Series & SeriesVersion)[]> {
  return querySeries({ ...context, caseId });
}
