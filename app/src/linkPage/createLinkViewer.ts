import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import { translateOverlayText } from '../localization/translateOverlayText.ts';
import type { FrameLoader } from '../viewer/loading/FrameLoader.ts';
import { createViewerStore } from '../viewer/state/viewerState.ts';
import type { Viewer } from '../viewer/Viewer.ts';

/** A viewer whose measurements stay in the page. */
export function createLinkViewer(caseId: string, loader: FrameLoader): Viewer {
  const store = createViewerStore(caseId);
  let measurementCount = 0;

  function replaceMeasurement(id: string, replacements: Measurement[]): void {
    const measurements = store.getState().measurementsByCaseId[caseId] ?? [];
    store.setState({
      measurementsByCaseId: {
        [caseId]: [
          ...measurements.filter((item) => item.id !== id),
          ...replacements,
        ],
      },
    });
  }

  return {
    store,
    loader,
    translateText: translateOverlayText,
    createId: () => String(++measurementCount),
    saveMeasurement: (measurement) =>
      replaceMeasurement(measurement.id, [measurement]),
    deleteMeasurement: ({ id }) => replaceMeasurement(id, []),
    onStackShown: () => undefined,
  };
}
