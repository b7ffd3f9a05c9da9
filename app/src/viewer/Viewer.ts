import type { Measurement } from '@sagitta/core/measurements/schemas.ts';
import type englishTexts from '../localization/languages/en/viewer.json';
import type { FrameLoader } from './loading/FrameLoader.ts';
import type { Stack } from './state/study.ts';
import type { ViewerStore } from './state/viewerState.ts';

export type TranslateText = (
  key: keyof (typeof englishTexts)['viewer']['overlay'],
  values?: Record<string, string | number>,
) => string;

/** One case's state, and everything that the engine needs from the page that hosts it. */
export interface Viewer {
  store: ViewerStore;
  loader: FrameLoader;
  translateText: TranslateText;
  createId: () => string;
  /** Both must update the store's `measurementsByCaseId`. */
  saveMeasurement: (measurement: Measurement) => void;
  deleteMeasurement: (measurement: Measurement) => void;
  /** A lossless frame of the stack has been drawn. */
  onStackShown: (stack: Stack) => void;
}
