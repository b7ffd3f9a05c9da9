import { findInitialSeries } from '@sagitta/core/imaging/initialSeries.ts';
import type { Series } from '@sagitta/core/imaging/series.ts';
import type { Response } from 'express';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';
import type { Services } from '../services.ts';
import { listSeries } from './listSeries.ts';
import { sendFrame } from './sendFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';

const RADIOGRAPH_MODALITIES = ['CR', 'DX', 'MG'];

type OpeningSeries = (Series & SeriesVersion) | undefined;

/** The case's series with `seriesId`, else the one that a viewer opens on. */
export async function findOpeningSeries(
  context: TenantContext,
  caseId: string,
  seriesId?: string,
): Promise<OpeningSeries> {
  const { db, tenantId } = context;
  const row = await db
    .selectFrom('cases')
    .select('modality')
    .where((eb) => eb.and({ tenantId, id: caseId }))
    .executeTakeFirst();
  const { modality } = requireRow(row, 'case');
  const seriesList = await listSeries(context, caseId);
  return (
    seriesList.find(({ id }) => id === seriesId) ??
    findInitialSeries(seriesList, modality)
  );
}

/** Call it outside a transaction. */
export async function sendFirstFrame(
  services: Services,
  response: Response,
  series: OpeningSeries,
): Promise<void> {
  if (!series) return void response.end();
  const isRadiograph = RADIOGRAPH_MODALITIES.includes(series.modality);
  await sendFrame(
    services,
    response,
    series,
    0,
    isRadiograph ? 'preview' : 'full',
  );
}
