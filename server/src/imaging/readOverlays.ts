import { createRootDataSet } from '@sagitta/core/dicom/fileMeta.ts';
import type { InstanceOverlays } from '@sagitta/core/imaging/overlayPlanes.ts';
import type { Services } from '../services.ts';
import { ByteReader } from './dicom/ByteReader.ts';
import { parseOverlayPlanes } from './dicom/parseOverlayPlanes.ts';
import { peekFileMeta } from './dicom/scanHeader.ts';
import { findFrame } from './findFrames.ts';
import type { SeriesVersion } from './seriesVersions.ts';
import { OriginalReader } from './transcoding/OriginalReader.ts';

/** Bounds the memory and the event loop's delay. */
const MAX_PARSED_BYTES = 8 * 1024 * 1024;

/** Reads them from the original, so that they enlarge neither the rows nor the manifest. */
export async function readOverlays(
  services: Services,
  series: SeriesVersion,
  instanceId: string,
): Promise<InstanceOverlays> {
  const { encryptedStore } = services;
  const { instance } = await findFrame(services, series, {
    instanceId,
    frameNumber: 1,
  });
  const { isDeflated, dataSetOffset, start: end } = instance.content;
  if (end > MAX_PARSED_BYTES) return { planes: [], isComplete: false };
  await using fileReader = new ByteReader(
    encryptedStore.streamObject(series.tenantId, instance),
  );
  const meta = await peekFileMeta(fileReader);
  await using reader = new OriginalReader(encryptedStore, series.tenantId);
  const start = isDeflated ? 0 : dataSetOffset;
  const bytes = await reader.readRange(instance, { start, end });
  return parseOverlayPlanes(bytes, createRootDataSet(meta, bytes).encoding);
}
