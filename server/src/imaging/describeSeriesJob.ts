// A migration enqueues this job for the series whose frames an earlier version described in less detail.
import { createRootDataSet } from '@sagitta/core/dicom/fileMeta.ts';
import { buildDicomHeader } from '@sagitta/core/dicom/header.ts';
import type { CompactFrames } from '@sagitta/core/imaging/frameList.ts';
import { z } from 'zod';
import type { TenantContext } from '../infrastructure/database/contexts.ts';
import { defineJob, implementJob } from '../infrastructure/jobs/defineJob.ts';
import type { EncryptedStore } from '../infrastructure/storage/EncryptedStore.ts';
import { describeFrames } from './dicom/describeFrames.ts';
import { readOriginalHeader } from './readOriginalHeader.ts';
import { queryInstances } from './seriesFrames.ts';
import type { ImageInstance } from './transcoding/OriginalReader.ts';

const describeSeriesJob = defineJob({
  name: 'describe_series',
  pool: 'imaging',
  payloadSchema: z.object({ seriesId: z.uuid() }),
  maxAttempts: 10,
});

async function describeOriginal(
  store: EncryptedStore,
  tenantId: string,
  instance: ImageInstance,
): Promise<CompactFrames | null> {
  const original = await readOriginalHeader(store, tenantId, instance);
  if (!original) return null;
  const dataSet = createRootDataSet(original.meta, original.bytes);
  dataSet.readElements(original.bytes);
  const header = buildDicomHeader(original.meta, dataSet);
  return describeFrames(instance.id, header, dataSet, instance.pixelLayout);
}

async function saveFrames(
  { db, tenantId }: TenantContext,
  seriesId: string,
  framesByInstanceId: Map<string, CompactFrames>,
): Promise<void> {
  for (const [id, frames] of framesByInstanceId) {
    await db
      .updateTable('instances')
      .set({ frames: JSON.stringify(frames) })
      .where((eb) => eb.and({ tenantId, id }))
      .execute();
  }
  await db
    .updateTable('series')
    .set((eb) => ({ instanceRevision: eb('instanceRevision', '+', 1) }))
    .where((eb) => eb.and({ tenantId, id: seriesId }))
    .execute();
}

export const describeSeriesHandler = implementJob(
  describeSeriesJob,
  async ({ services, tenantId, payload: { seriesId }, signal }) => {
    const { database, encryptedStore } = services;
    const instances = await database.runInSystemTransaction(
      tenantId,
      (context) => queryInstances(context, [seriesId]),
    );
    const framesByInstanceId = new Map<string, CompactFrames>();
    for (const instance of instances) {
      signal.throwIfAborted();
      const frames = await describeOriginal(encryptedStore, tenantId, instance);
      if (frames) framesByInstanceId.set(instance.id, frames);
    }
    await database.runInSystemTransaction(tenantId, (context) =>
      saveFrames(context, seriesId, framesByInstanceId),
    );
  },
);
