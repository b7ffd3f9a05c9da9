import type { Config } from './config.ts';
import { HttpTranscriber } from './dictation/HttpTranscriber.ts';
import { HttpImageAnalyzer } from './insights/HttpImageAnalyzer.ts';
import type { Adapters } from './services.ts';

/** Each is null until the operator supplies its address. */
export function createModelAdapters(
  config: Config,
): Pick<Adapters, 'transcriber' | 'imageAnalyzer'> {
  return {
    transcriber: config.TRANSCRIBER_URL
      ? new HttpTranscriber({
          url: config.TRANSCRIBER_URL,
          model: config.TRANSCRIBER_MODEL,
          apiKey: config.TRANSCRIBER_API_KEY,
        })
      : null,
    imageAnalyzer: config.IMAGE_ANALYZER_URL
      ? new HttpImageAnalyzer({
          url: config.IMAGE_ANALYZER_URL,
          model: config.IMAGE_ANALYZER_MODEL,
          apiKey: config.IMAGE_ANALYZER_API_KEY,
        })
      : null,
  };
}
