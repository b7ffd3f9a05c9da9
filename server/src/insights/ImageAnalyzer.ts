import type { Language } from '@sagitta/core/auth/schemas.ts';
import type { Modality } from '@sagitta/core/cases/schemas.ts';
import type { StoredFinding } from '@sagitta/core/insights/schemas.ts';
import type { RenderOptions } from '../imaging/renderFrame.ts';

/** All that an analyzer learns of a study. It holds no text of a header or an order. */
export interface AnalysisImage {
  modality: Modality;
  hasHounsfieldUnits: boolean;
  renderPng: (options: RenderOptions) => Promise<Buffer>;
}

export interface ImageFinding extends Pick<
  StoredFinding,
  'text' | 'box' | 'confidence'
> {
  /** Zero-based, in the analysed images. */
  imageIndex: number;
}

export interface Analysis {
  model: string;
  findings: ImageFinding[];
}

export interface ImageAnalyzer {
  analyzeImages: (
    images: AnalysisImage[],
    language: Language,
    signal: AbortSignal,
  ) => Promise<Analysis>;
}
