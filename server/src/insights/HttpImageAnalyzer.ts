import type { Language } from '@sagitta/core/auth/schemas.ts';
import { z } from 'zod';
import {
  modelTextSchema,
  parseModelReply,
  postToModelServer,
  type ModelServerSettings,
} from '../infrastructure/modelServer.ts';
import type {
  Analysis,
  AnalysisImage,
  ImageAnalyzer,
} from './ImageAnalyzer.ts';
import { BOX_SCALE, convertBox, renderSquareImage } from './modelImages.ts';

const TIMEOUT_MS = 120_000;
const MAX_FINDING_COUNT = 20;
const MAX_REPLY_TOKENS = 4096;

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

function buildInstructions(language: Language): string {
  return `You support a radiologist. These are a few sample images of one study, not all of it.
List each visible abnormality as one ${languageNames.of(language)} sentence, with the number of its image, its box_2d as [y0, x0, y1, x1] from 0 to ${BOX_SCALE}, and your confidence from 0 to 1.
Never state that anything is normal or absent. If you see no abnormality, return an empty list.
Reply only with JSON of this schema:`;
}

const CT_DESCRIPTION =
  'CT with three windows as red (-1024 to 1024 HU), green (-135 to 215 HU) and blue (0 to 80 HU)';

const completionSchema = z.object({
  model: modelTextSchema.max(300).optional(),
  choices: z.tuple(
    [z.object({ message: z.object({ content: z.string() }) })],
    z.unknown(),
  ),
});

interface ModelFinding {
  image: number;
  text: string;
  box_2d: number[];
  confidence: number;
}

function createResultSchema(
  imageCount: number,
): z.ZodType<{ findings: ModelFinding[] }> {
  const findingSchema = z.object({
    image: z.int().min(1).max(imageCount),
    text: modelTextSchema.min(1).max(500),
    box_2d: z.array(z.number().min(0).max(BOX_SCALE)).length(4),
    confidence: z.number().min(0).max(1),
  });
  return z.object({ findings: z.array(findingSchema).max(MAX_FINDING_COUNT) });
}

/** For a vision model such as MedGemma on vLLM or llama.cpp. */
export class HttpImageAnalyzer implements ImageAnalyzer {
  readonly #settings: ModelServerSettings;

  constructor(settings: ModelServerSettings) {
    this.#settings = settings;
  }

  async analyzeImages(
    images: AnalysisImage[],
    language: Language,
    signal: AbortSignal,
  ): Promise<Analysis> {
    const settings = { timeoutMs: TIMEOUT_MS, ...this.#settings };
    // One at a time, to leave the transcoder's threads to readers.
    const squareImages = await Array.fromAsync(images, async (image) => {
      signal.throwIfAborted();
      return { ...image, ...(await renderSquareImage(image)) };
    });
    const resultSchema = createResultSchema(images.length);
    const schema = z.toJSONSchema(resultSchema);
    const content = [
      ...squareImages.flatMap(
        ({ hasHounsfieldUnits, modality, png }, index) => [
          {
            type: 'text',
            text: `Image ${index + 1}: ${hasHounsfieldUnits ? CT_DESCRIPTION : modality}`,
          },
          {
            type: 'image_url',
            image_url: {
              url: `data:image/png;base64,${png.toString('base64')}`,
            },
          },
        ],
      ),
      // response_format constrains the output, but the model doesn't see it.
      {
        type: 'text',
        text: `${buildInstructions(language)}\n${JSON.stringify(schema)}`,
      },
    ];
    const request = JSON.stringify({
      model: settings.model,
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'findings', schema },
      },
      messages: [{ role: 'user', content }],
    });
    const body = new Blob([request], { type: 'application/json' });
    const { model, choices } = parseModelReply(
      await postToModelServer(settings, '/chat/completions', body, signal),
      completionSchema,
    );
    // A server that ignores response_format wraps the JSON in a Markdown fence.
    const json = choices[0].message.content
      .trim()
      .replace(/^```(json)?|```$/g, '');
    return {
      model: settings.model ?? model ?? '',
      findings: parseModelReply(json, resultSchema).findings.map(
        ({ image, box_2d, ...finding }) => ({
          ...finding,
          imageIndex: image - 1,
          box: convertBox(box_2d, squareImages[image - 1]!),
        }),
      ),
    };
  }
}
