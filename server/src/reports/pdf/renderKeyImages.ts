import { getFrameKey } from '@sagitta/core/imaging/frameList.ts';
import { listSeries } from '../../imaging/listSeries.ts';
import { renderFrame } from '../../imaging/renderFrame.ts';
import { listSeriesFrames } from '../../imaging/seriesFrames.ts';
import type { Services } from '../../services.ts';
import type { ReportExport } from './reportExport.ts';

const MAX_KEY_IMAGE_COUNT = 24;
/** About 240 dpi at the printed size. */
const MAX_SIZE = 768;

export interface RenderedKeyImage {
  png: Buffer;
  label: string;
  seriesNumber: number | null;
  /** One-based, in the series' present display order. */
  imageNumber: number;
}

/** Leaves out the key images past the limit, and those that can no longer be displayed. */
export async function renderKeyImages(
  services: Services,
  { tenantId, report }: ReportExport,
): Promise<RenderedKeyImage[]> {
  if (report.keyImages.length === 0) return [];
  const { database } = services;
  const stacks = await listSeriesFrames(
    database,
    await database.runInSystemTransaction(tenantId, (context) =>
      listSeries(context, report.caseId),
    ),
  );
  const images: RenderedKeyImage[] = [];
  for (const keyImage of report.keyImages.slice(0, MAX_KEY_IMAGE_COUNT)) {
    const frameKey = getFrameKey(keyImage);
    const stack = stacks.find(({ framesByKey }) => framesByKey.has(frameKey));
    if (!stack) continue;
    images.push({
      png: await renderFrame(services, stack.series, keyImage, {
        window: keyImage.window ?? undefined,
        maxSize: MAX_SIZE,
        drawsOverlayPlanes: true,
      }),
      label: keyImage.label,
      seriesNumber: stack.series.seriesNumber,
      imageNumber: stack.frames.findIndex(({ key }) => key === frameKey) + 1,
    });
  }
  return images;
}
