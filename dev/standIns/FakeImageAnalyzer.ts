import type {
  Analysis,
  ImageAnalyzer,
} from '@sagitta/server/insights/ImageAnalyzer.ts';

const DEMO_MODEL = 'Demo, no real analysis';
export const DEMO_FINDING_TEXT =
  'Demo finding: a fixed box, not an analysis of this image.';

/** Renders no image, so it costs an upload almost nothing. */
export class FakeImageAnalyzer implements ImageAnalyzer {
  analyzeImages(): Promise<Analysis> {
    return Promise.resolve({
      model: DEMO_MODEL,
      findings: [
        {
          imageIndex: 0,
          text: DEMO_FINDING_TEXT,
          box: [0.4, 0.4, 0.2, 0.2],
          confidence: 0.5,
        },
      ],
    });
  }
}
