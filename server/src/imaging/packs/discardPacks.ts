import type { TenantContext } from '../../infrastructure/database/contexts.ts';
import { enqueueObjectDeletion } from '../deleteObjectsJob.ts';

/** Discards the packs of a case's series or of one series, or only the pack with `objectKey`. */
export async function discardPacks(
  context: TenantContext,
  seriesFilter: { caseId: string } | { id: string },
  objectKey?: string,
): Promise<void> {
  const { db, tenantId } = context;
  const series = await db
    .updateTable('series')
    .set((eb) => ({
      packRevision: eb('packRevision', '+', 1),
      packedInstanceRevision: 0,
    }))
    .where((eb) => eb.and({ ...seriesFilter, tenantId }))
    .returning('id')
    .execute();
  const seriesIds = series.map(({ id }) => id);
  const packs = await db
    .deleteFrom('framePacks')
    .where((eb) => eb.and({ tenantId, objectKey }))
    .where('seriesId', 'in', seriesIds)
    .returning('objectKey')
    .execute();
  await enqueueObjectDeletion(context, packs);
}
