import type { Frame } from '@sagitta/core/imaging/frame.ts';
import { reduceFrame } from '@sagitta/core/imaging/reduceFrame.ts';
import { getBounds } from '../geometry/points.ts';
import {
  invertMatrix,
  transformPoint,
  type Matrix,
} from '../geometry/viewTransform.ts';
import { applyLookupTable } from './applyLookupTable.ts';
import {
  getMinification,
  scaleMatrixInput,
  type ImageLayer,
} from './imageLayer.ts';

/**
 * Draws without a GPU. The canvas holds only the visible part of the frame, reduced
 * to below twice the screen's resolution, so the cost follows the viewport's size.
 * A CSS transform scales and turns it, which keeps that work off the main thread.
 * Its parent must be black, and clip it.
 */
export class CanvasRenderer {
  readonly #context: CanvasRenderingContext2D;
  #imageData: ImageData | undefined;
  #reduction: { original: Frame; factor: number; frame: Frame } | undefined;
  #style = '';

  constructor(canvas: HTMLCanvasElement) {
    const context = canvas.getContext('2d', { alpha: false });
    if (!context) throw new Error('canvas has no 2d context');
    this.#context = context;
  }

  /** The viewport's size is in device pixels. */
  drawLayer(layer: ImageLayer | null, width: number, height: number): void {
    if (!layer) return this.#clearCanvas();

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
    if (region.right <= region.left || region.bottom <= region.top)
      return this.#clearCanvas();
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
    this.#context.putImageData(imageData, 0, 0);
    const [a, b, c, d] = matrix;
    const origin = transformPoint(matrix, [region.left, region.top]);
    this.#positionCanvas([a, b, c, d, ...origin], layer.isSmoothed);
  }

  #clearCanvas(): void {
    const { width, height } = this.#context.canvas;
    this.#context.clearRect(0, 0, width, height);
  }

  /** `matrix` maps the canvas's pixels to device pixels. */
  #positionCanvas([a, b, c, d, ...origin]: Matrix, isSmoothed: boolean): void {
    const { canvas } = this.#context;
    // At 1:1, interpolating a rounding error of the offset would change the values.
    const isOneToOne = [Math.hypot(a, b), Math.hypot(c, d)].every(
      (scale) => Math.abs(scale - 1) < 1e-6,
    );
    const offset = origin.map(
      (value) => (isOneToOne ? Math.round(value) : value) / devicePixelRatio,
    );
    const style = `position:absolute;left:0;top:0;transform-origin:0 0;
      width:${canvas.width / devicePixelRatio}px;height:${canvas.height / devicePixelRatio}px;
      transform:matrix(${[a, b, c, d, ...offset].join()});
      image-rendering:${isSmoothed && !isOneToOne ? 'auto' : 'pixelated'}`;
    if (style !== this.#style) canvas.style.cssText = style;
    this.#style = style;
  }

  #getImageData(width: number, height: number): ImageData {
    if (this.#imageData?.width !== width || this.#imageData.height !== height) {
      Object.assign(this.#context.canvas, { width, height });
      this.#imageData = new ImageData(width, height);
    }
    return this.#imageData;
  }
}
