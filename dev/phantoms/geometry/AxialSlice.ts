import { HU } from '../tissues.ts';
import {
  clampValue,
  getBounds,
  offsetPolygon,
  type Polygon,
} from './polygon.ts';
import type { Solid } from './solids.ts';

export interface SliceGrid {
  columns: number;
  rows: number;
  /** The outer corner of the first pixel, in mm. */
  left: number;
  top: number;
  pixelWidth: number;
  pixelHeight: number;
}

/** Draws the tissues at `slice.z`, each over the earlier ones. */
export type Anatomy = (slice: AxialSlice) => void;

/**
 * A raster of Hounsfield units. A polygon contributes to a pixel by the area that it covers, which
 * gives partial-volume edges and keeps line integrals accurate on a coarse grid.
 */
export class AxialSlice {
  z = 0;
  readonly thickness: number;
  readonly #grid: SliceGrid;
  readonly #values: Float32Array;
  readonly #coverageDeltas: Float32Array;
  readonly #clipMask: Float32Array;
  #isClipped = false;

  constructor(grid: SliceGrid, thickness: number) {
    this.thickness = thickness;
    this.#grid = grid;
    this.#values = new Float32Array(grid.columns * grid.rows);
    this.#clipMask = new Float32Array(grid.columns * grid.rows);
    this.#coverageDeltas = new Float32Array(grid.columns * grid.rows);
  }

  /** The next call overwrites the returned array. */
  renderImage(drawAnatomy: Anatomy, z: number): Float32Array {
    this.z = z;
    this.#values.fill(HU.air);
    drawAnatomy(this);
    return this.#values;
  }

  fillPolygon(polygon: Polygon, hu: number, opacity = 1): void {
    if (polygon.length > 0)
      this.#rasterizePolygon(polygon, this.#values, hu, opacity);
  }

  /** Fills the cross-section of `solids`, grown by `margin` mm. */
  fillSolids(solids: Solid | Solid[], hu: number, margin = 0): void {
    for (const solid of Array.isArray(solids) ? solids : [solids]) {
      const polygon = solid(this.z);
      if (polygon.length > 0)
        this.fillPolygon(
          margin === 0 ? polygon : offsetPolygon(polygon, margin),
          hu,
        );
    }
  }

  /** Restricts what `draw` fills to the inside of `polygons`. Calls can't be nested. */
  drawClipped(polygons: Polygon[], drawShape: () => void): void {
    this.#clipMask.fill(0);
    for (const polygon of polygons)
      this.#rasterizePolygon(polygon, this.#clipMask, 1, 1);
    this.#isClipped = true;
    drawShape();
    this.#isClipped = false;
  }

  #rasterizePolygon(
    polygon: Polygon,
    target: Float32Array,
    value: number,
    opacity: number,
  ): void {
    const { columns, rows, left, top, pixelWidth, pixelHeight } = this.#grid;
    let start = polygon.at(-1);
    if (!start) return;
    for (const end of polygon) {
      this.#accumulateEdge(
        (start.x - left) / pixelWidth,
        (start.y - top) / pixelHeight,
        (end.x - left) / pixelWidth,
        (end.y - top) / pixelHeight,
      );
      start = end;
    }
    const { minX, minY, maxX, maxY } = getBounds(polygon);
    const startColumn =
      clampValue((minX - left) / pixelWidth - 1, 0, columns) | 0;
    const endColumn =
      clampValue((maxX - left) / pixelWidth + 3, 0, columns) | 0;
    const endRow = clampValue((maxY - top) / pixelHeight + 1, 0, rows) | 0;
    const deltas = this.#coverageDeltas;
    const mask = this.#clipMask;
    const isClipped = this.#isClipped;
    for (
      let row = clampValue((minY - top) / pixelHeight, 0, rows) | 0;
      row < endRow;
      row++
    ) {
      let coverage = 0;
      let alpha = 0;
      const endIndex = row * columns + endColumn;
      for (let index = row * columns + startColumn; index < endIndex; index++) {
        if (deltas[index] !== 0) {
          coverage += deltas[index]!;
          deltas[index] = 0;
          alpha = coverage < 1e-4 ? 0 : Math.min(coverage, 1) * opacity;
        }
        if (alpha > 0)
          target[index]! +=
            (value - target[index]!) *
            (isClipped ? alpha * mask[index]! : alpha);
      }
    }
  }

  /** Adds the signed area of an edge, given in pixels, so that a row's running sum is the coverage. */
  #accumulateEdge(x0: number, y0: number, x1: number, y1: number): void {
    if (y0 === y1) return;
    const { columns, rows } = this.#grid;
    const deltas = this.#coverageDeltas;
    const slope = (x1 - x0) / (y1 - y0);
    const sign = y1 < y0 ? 1 : -1;
    const endY = Math.min(Math.max(y0, y1), rows);
    for (let y = Math.max(Math.min(y0, y1), 0); y < endY; y = (y | 0) + 1) {
      const row = y | 0;
      const height = Math.min(row + 1, endY) - y;
      const stepCount = (Math.abs(slope * height) | 0) + 1;
      const stepHeight = height / stepCount;
      for (let step = 0; step < stepCount; step++) {
        const x = Math.max(
          x0 + slope * (y + (step + 0.5) * stepHeight - y0),
          0,
        );
        const column = x | 0;
        const index = row * columns + column;
        if (column < columns)
          deltas[index]! += sign * stepHeight * (column + 1 - x);
        if (column + 1 < columns)
          deltas[index + 1]! += sign * stepHeight * (x - column);
      }
    }
  }
}
