import { createRootDataSet } from '@sagitta/core/dicom/fileMeta.ts';
import type { InstanceOverlays } from '@sagitta/core/imaging/overlayPlanes.ts';
import type { Services } from '../services.ts';
import { parseOverlayPlanes } from './dicom/parseOverlayPlanes.ts';
import { findFrame } from './findFrames.ts';
import { readOriginalHeader } from './readOriginalHeader.ts';
import type { SeriesVersion } from './seriesVersions.ts';

/** Reads them from the original, so that they enlarge neither the rows nor the manifest. */
export async function readOverlays(
  services: Services,
  series: SeriesVersion,
  instanceId: string,
): Promise<InstanceOverlays> {
  const { instance } = await findFrame(services, series, {
    instanceId,
    frameNumber: 1,
  });
  const header = await readOriginalHeader(
    services.encryptedStore,
    series.tenantId,
    instance,
  );
  if (!header) return { planes: [], isComplete: false };
  const { meta, bytes } = header;
  return parseOverlayPlanes(bytes, createRootDataSet(meta, bytes).encoding);
}
