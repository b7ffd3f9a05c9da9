import type { Frame } from '@sagitta/core/imaging/frame.ts';
import {
  buildLookupTable,
  type LookupTable,
} from '@sagitta/core/imaging/lookupTable.ts';
import { shallow } from 'zustand/vanilla/shallow';
import { getMagnification, type Matrix } from '../geometry/viewTransform.ts';
import type { Scene } from '../scene.ts';

/** All that a renderer needs. */
export interface ImageLayer {
  frame: Frame;
  lookupTable: LookupTable;
  /** From the pixels of `frame`, which may be a preview, to device pixels. */
  matrix: Matrix;
  /** Bilinear instead of nearest-neighbour interpolation. */
  isSmoothed: boolean;
}

export function scaleMatrixInput(
  [a, b, c, d, e, f]: Matrix,
  scaleX: number,
  scaleY: number,
): Matrix {
  return [a * scaleX, b * scaleX, c * scaleY, d * scaleY, e, f];
}

/** Returns a function that keeps the identity of an unchanged layer or table, so that renderers can skip work. */
export function createLayerBuilder(): (
  scene: Scene | null,
) => ImageLayer | null {
  let previous: { scene: Scene; layer: ImageLayer } | null = null;
  return (scene) => {
    if (!scene?.content) return (previous = null);
    const {
      image,
      size,
      viewport,
      content: { frame, voi },
    } = scene;
    const reusable =
      previous?.layer.frame === frame &&
      shallow(previous.scene.content?.voi, voi) &&
      previous.scene.viewport.isInverted === viewport.isInverted
        ? previous
        : null;
    if (
      reusable?.scene.view === scene.view &&
      reusable.scene.size === size &&
      reusable.scene.isSmoothed === scene.isSmoothed
    )
      return reusable.layer;
    const layer = {
      frame,
      // A reduced image would otherwise skip pixels.
      isSmoothed: scene.isSmoothed || getMagnification(scene) < 0.999,
      lookupTable:
        reusable?.layer.lookupTable ??
        buildLookupTable(frame, image, voi, viewport.isInverted),
      matrix: scaleMatrixInput(
        scene.matrix.map((value) => value * size.pixelRatio) as Matrix,
        image.columns / frame.columns,
        image.rows / frame.rows,
      ),
    };
    previous = { scene, layer };
    return layer;
  };
}

/** Frame pixels per device pixel, along the axis that is reduced least. */
export function getMinification([a, b, c, d]: Matrix): number {
  return 1 / Math.max(Math.hypot(a, b), Math.hypot(c, d));
}
