import type { OpenedSeries } from '@sagitta/core/measurements/schemas.ts';
import { requireReadableCase } from '../cases/caseQueries.ts';
import type { MemberContext } from '../infrastructure/database/contexts.ts';
import { requireRow } from '../infrastructure/http/ApiError.ts';

export async function listOpenedSeries(
  context: MemberContext,
  caseId: string,
): Promise<OpenedSeries[]> {
  const { db, tenantId, userId } = context;
  await requireReadableCase(context, caseId);
  const seriesIds = db
    .selectFrom('series')
    .select('id')
    .where((eb) => eb.and({ tenantId, caseId }));
  return db
    .selectFrom('openedSeries')
    .select(['seriesId', 'frameCount'])
    .where((eb) => eb.and({ tenantId, userId }))
    .where('seriesId', 'in', seriesIds)
    .execute();
}

export async function markSeriesOpened(
  { db, tenantId, userId }: MemberContext,
  { seriesId, frameCount: seenFrameCount }: OpenedSeries,
): Promise<void> {
  const series = await db
    .selectFrom('series')
    .select('frameCount')
    .where((eb) => eb.and({ tenantId, id: seriesId }))
    .executeTakeFirst();
  const frameCount = Math.min(
    seenFrameCount,
    requireRow(series, 'series').frameCount,
  );
  await db
    .insertInto('openedSeries')
    .values({ tenantId, seriesId, userId, frameCount })
    .onConflict((conflict) =>
      conflict
        .columns(['tenantId', 'seriesId', 'userId'])
        .doUpdateSet({ frameCount }),
    )
    .execute();
}
