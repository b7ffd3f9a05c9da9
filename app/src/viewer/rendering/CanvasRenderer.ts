import type { Frame } from '@sagitta/core/imaging/frameFormat.ts';
import type { LookupTable } from '@sagitta/core/imaging/lookupTable.ts';
import { getBounds, type Bounds } from '../geometry/points.ts';
import { invertMatrix, transformPoint } from '../geometry/viewTransform.ts';
import {
  getMinification,
  scaleMatrixInput,
  type ImageLayer,
} from './imageLayer.ts';
import { reduceFrame } from './reduceFrame.ts';

/** RGBA as one little-endian word. */
const OPAQUE = 0xff << 24;

function applyLookupTable(
  { pixels, columns, pixelType }: Frame,
  { firstValue, values }: LookupTable,
  { left, top, right, bottom }: Bounds,
  output: Int32Array,
): void {
  let outputIndex = 0;
  for (let y = top; y < bottom; y++) {
    const start = y * columns + left;
    const end = y * columns + right;
    if (pixelType === 'rgb8') {
      for (let index = start * 3; index < end * 3; index += 3) {
        output[outputIndex++] =
          OPAQUE |
          values[pixels[index]! - firstValue]! |
          (values[pixels[index + 1]! - firstValue]! << 8) |
          (values[pixels[index + 2]! - firstValue]! << 16);
      }
    } else {
      for (let index = start; index < end; index++) {
        output[outputIndex++] =
          OPAQUE | (values[pixels[index]! - firstValue]! * 0x010101);
      }
    }
  }
}

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('canvas has no 2d context');
  return context;
}

/**
 * Draws without a GPU. It converts only the visible part of the frame, reduced
 * to below twice the screen's resolution, so the cost follows the viewport's size.
 */
export class CanvasRenderer {
  readonly #context: CanvasRenderingContext2D;
  readonly #sourceContext = getContext(document.createElement('canvas'));
  #imageData: ImageData | undefined;
  #reduction: { original: Frame; factor: number; frame: Frame } | undefined;

  constructor(canvas: HTMLCanvasElement) {
    this.#context = getContext(canvas);
  }

  drawLayer(layer: ImageLayer | null): void {
    const context = this.#context;
    const { width, height } = context.canvas;
    context.resetTransform();
    context.clearRect(0, 0, width, height);
    if (!layer) return;

    const factor = Math.max(1, Math.floor(getMinification(layer.matrix)));
    if (
      this.#reduction?.original !== layer.frame ||
      this.#reduction.factor !== factor
    ) {
      this.#reduction = {
        original: layer.frame,
        factor,
        frame: reduceFrame(layer.frame, factor),
      };
    }
    const { frame } = this.#reduction;
    const matrix = scaleMatrixInput(layer.matrix, factor, factor);
    const inverse = invertMatrix(matrix);
    const visible = getBounds([
      transformPoint(inverse, [0, 0]),
      transformPoint(inverse, [width, height]),
    ]);
    // Interpolation at the viewport's edge reads one pixel beyond it.
    const region = {
      left: Math.max(0, Math.floor(visible.left) - 1),
      top: Math.max(0, Math.floor(visible.top) - 1),
      right: Math.min(frame.columns, Math.ceil(visible.right) + 1),
      bottom: Math.min(frame.rows, Math.ceil(visible.bottom) + 1),
    };
    if (region.right <= region.left || region.bottom <= region.top) return;
    const imageData = this.#getImageData(
      region.right - region.left,
      region.bottom - region.top,
    );
    applyLookupTable(
      frame,
      layer.lookupTable,
      region,
      new Int32Array(imageData.data.buffer),
    );
    this.#sourceContext.putImageData(imageData, 0, 0);
    context.imageSmoothingEnabled = layer.isSmoothed;
    context.setTransform(...matrix);
    context.drawImage(this.#sourceContext.canvas, region.left, region.top);
  }

  #getImageData(width: number, height: number): ImageData {
    if (this.#imageData?.width !== width || this.#imageData.height !== height) {
      Object.assign(this.#sourceContext.canvas, { width, height });
      this.#imageData = new ImageData(width, height);
    }
    return this.#imageData;
  }
}
