import type { FrameInfo } from '@sagitta/core/imaging/frameInfo.ts';
import { clampValue, type Point } from './points.ts';

const MIN_ZOOM = 0.02;
const MAX_ZOOM = 64;

/** Independent of the viewport's and the frame's size, so it survives a change of either. */
export interface ViewTransform {
  /** 1 fits the image into the viewport. */
  zoom: number;
  /** The image point at the viewport's centre, as fractions of columns and rows. */
  center: Point;
  /** Clockwise, 0 to 3, applied after the mirroring. */
  quarterTurns: number;
  isMirrored: boolean;
}

export interface ViewportSize {
  width: number;
  height: number;
  /** Device pixels per layout unit. */
  pixelRatio: number;
}

export interface Placement {
  view: ViewTransform;
  image: Pick<FrameInfo, 'rows' | 'columns' | 'pixelAspectRatio'>;
  size: ViewportSize;
}

/** As in Canvas 2D: x' = a x + c y + e, and y' = b x + d y + f. */
export type Matrix = [
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
];

export const DEFAULT_VIEW: ViewTransform = {
  zoom: 1,
  center: [0.5, 0.5],
  quarterTurns: 0,
  isMirrored: false,
};

export function transformVector([a, b, c, d]: Matrix, [x, y]: Point): Point {
  return [a * x + c * y, b * x + d * y];
}

export function transformPoint(matrix: Matrix, point: Point): Point {
  const [x, y] = transformVector(matrix, point);
  return [x + matrix[4], y + matrix[5]];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    (value) => value / determinant,
  ) as Matrix;
}

/** A pixel's width and height, of which the smaller is 1. */
function getPixelShape({ pixelAspectRatio }: Placement['image']): Point {
  return [Math.max(1, 1 / pixelAspectRatio), Math.max(1, pixelAspectRatio)];
}

function getFitScale({ view, image, size }: Placement): number {
  const [pixelWidth, pixelHeight] = getPixelShape(image);
  const width = image.columns * pixelWidth;
  const height = image.rows * pixelHeight;
  return view.quarterTurns % 2 === 0
    ? Math.min(size.width / width, size.height / height)
    : Math.min(size.width / height, size.height / width);
}

/** Device pixels per image pixel, along the pixel's shorter side. */
export function getMagnification(placement: Placement): number {
  return (
    getFitScale(placement) * placement.view.zoom * placement.size.pixelRatio
  );
}

/** Maps image coordinates to the viewport's layout units. */
export function getImageMatrix(placement: Placement): Matrix {
  const { view, image, size } = placement;
  const scale = getFitScale(placement) * view.zoom;
  const [pixelWidth, pixelHeight] = getPixelShape(image);
  const scaleX = scale * pixelWidth * (view.isMirrored ? -1 : 1);
  const scaleY = scale * pixelHeight;
  const cos = Math.round(Math.cos((view.quarterTurns * Math.PI) / 2));
  const sin = Math.round(Math.sin((view.quarterTurns * Math.PI) / 2));
  const matrix: Matrix = [
    cos * scaleX,
    sin * scaleX,
    -sin * scaleY,
    cos * scaleY,
    0,
    0,
  ];
  const [centerX, centerY] = transformVector(matrix, [
    view.center[0] * image.columns,
    view.center[1] * image.rows,
  ]);
  // With the origin on a device pixel, 1:1 shows each value without interpolation.
  const snapOffset = (offset: number): number =>
    Math.round(offset * size.pixelRatio) / size.pixelRatio;
  matrix[4] = snapOffset(size.width / 2 - centerX);
  matrix[5] = snapOffset(size.height / 2 - centerY);
  return matrix;
}

/** Moves the image by `offset` layout units. Some of it always stays under the viewport's centre. */
export function panView(placement: Placement, offset: Point): ViewTransform {
  const { view, image } = placement;
  const [dx, dy] = transformVector(
    invertMatrix(getImageMatrix(placement)),
    offset,
  );
  return {
    ...view,
    center: [
      clampValue(view.center[0] - dx / image.columns, 0, 1),
      clampValue(view.center[1] - dy / image.rows, 0, 1),
    ],
  };
}

/** Zooms by `factor`, and moves the image point that is under `anchor` to `target`. */
export function zoomView(
  placement: Placement,
  factor: number,
  anchor: Point,
  target: Point = anchor,
): ViewTransform {
  const { view, size } = placement;
  const zoom = clampValue(view.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const getOffset = (axis: 0 | 1, middle: number): number =>
    target[axis] - middle - ((anchor[axis] - middle) * zoom) / view.zoom;
  return panView({ ...placement, view: { ...view, zoom } }, [
    getOffset(0, size.width / 2),
    getOffset(1, size.height / 2),
  ]);
}

export function fitView(view: ViewTransform): ViewTransform {
  return { ...view, zoom: 1, center: DEFAULT_VIEW.center };
}

export function zoomToActualSize(placement: Placement): ViewTransform {
  const { view } = placement;
  return { ...view, zoom: view.zoom / getMagnification(placement) };
}

/** A fitted image stays fitted, and any other keeps its magnification. */
export function rotateView(placement: Placement): ViewTransform {
  const view = {
    ...placement.view,
    quarterTurns: (placement.view.quarterTurns + 1) % 4,
  };
  const fitRatio = getFitScale(placement) / getFitScale({ ...placement, view });
  return view.zoom === 1 ? view : { ...view, zoom: view.zoom * fitRatio };
}

/** Flips along the screen's axis, whatever the rotation. */
export function flipView(
  view: ViewTransform,
  direction: 'horizontal' | 'vertical',
): ViewTransform {
  return {
    ...view,
    isMirrored: !view.isMirrored,
    quarterTurns:
      ((direction === 'horizontal' ? 4 : 6) - view.quarterTurns) % 4,
  };
}
