// MedGemma's conventions for images and boxes.
import sharp from 'sharp';
import type { AnalysisImage, ImageFinding } from './ImageAnalyzer.ts';

const MAX_SIZE = 896;
export const BOX_SCALE = 1000;

/** Red, green and blue: -1024 to 1024, -135 to 215 and 0 to 80 HU. */
const CT_WINDOWS = [
  { center: 0, width: 2048 },
  { center: 40, width: 350 },
  { center: 40, width: 80 },
];

/** A frame centred on a black square. Lengths are in pixels. */
export interface SquareImage {
  png: Buffer;
  size: number;
  frame: Record<'left' | 'top' | 'width' | 'height', number>;
}

async function renderCtWindows({ renderPng }: AnalysisImage): Promise<Buffer> {
  const [red, ...greenAndBlue] = await Array.fromAsync(CT_WINDOWS, (window) =>
    renderPng({ window, maxSize: MAX_SIZE }),
  );
  return sharp(red).joinChannel(greenAndBlue).png().toBuffer();
}

export async function renderSquareImage(
  image: AnalysisImage,
): Promise<SquareImage> {
  const source = sharp(
    await (image.hasHounsfieldUnits
      ? renderCtWindows(image)
      : image.renderPng({ maxSize: MAX_SIZE })),
  );
  const { width, height } = await source.metadata();
  const size = Math.max(width, height);
  const left = Math.floor((size - width) / 2);
  const top = Math.floor((size - height) / 2);
  const png = await source
    .extend({
      left,
      top,
      right: size - width - left,
      bottom: size - height - top,
    })
    .png()
    .toBuffer();
  return { png, size, frame: { left, top, width, height } };
}

/** Converts [y0, x0, y1, x1] on the square to fractions of the frame, without the padding. */
export function convertBox(
  [y0 = 0, x0 = 0, y1 = 0, x1 = 0]: number[],
  { size, frame }: SquareImage,
): ImageFinding['box'] {
  function convertRange(
    edges: number[],
    offset: number,
    length: number,
  ): [start: number, extent: number] {
    const fractions = edges.map((edge) =>
      Math.min(1, Math.max(0, ((edge * size) / BOX_SCALE - offset) / length)),
    );
    const start = Math.min(...fractions);
    return [start, Math.max(...fractions) - start];
  }
  const [x, width] = convertRange([x0, x1], frame.left, frame.width);
  const [y, height] = convertRange([y0, y1], frame.top, frame.height);
  return [x, y, width, height];
}
