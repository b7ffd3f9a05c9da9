// The Display Shutter module (PS3.3 C.7.6.11), whose positions are one-based and put the row first.
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import type { FrameInfo, Shutter } from '@sagitta/core/imaging/frameInfo.ts';
import type { PixelFormat } from './pixelFormat.ts';

const MAX_VERTEX_BYTES = 2048;
const MIN_OPENING_PIXELS = 2;

/** Each returns null for invalid values. */
const SHAPE_READERS = new Map<
  string,
  (dataSet: DataSet, format: PixelFormat) => Shutter[] | null
>([
  ['RECTANGULAR', readRectangle],
  ['CIRCULAR', readCircle],
  ['POLYGONAL', readPolygon],
]);

function readRectangle(
  dataSet: DataSet,
  { rows, columns }: PixelFormat,
): Shutter[] | null {
  const left = (dataSet.getNumber('ShutterLeftVerticalEdge') ?? 1) - 1;
  const top = (dataSet.getNumber('ShutterUpperHorizontalEdge') ?? 1) - 1;
  const right = dataSet.getNumber('ShutterRightVerticalEdge') ?? columns;
  const bottom = dataSet.getNumber('ShutterLowerHorizontalEdge') ?? rows;
  // Many detectors state a rectangle around the whole image, and some count from 0.
  if (left <= 0 && top <= 0 && right >= columns - 1 && bottom >= rows - 1)
    return [];
  if (right <= left || bottom <= top) return null;
  const points: [number, number][] = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  return [{ points }];
}

function readCircle(dataSet: DataSet): Shutter[] | null {
  const [row, column] = dataSet.getNumbers('CenterOfCircularShutter');
  const radius = dataSet.getNumber('RadiusOfCircularShutter') ?? 0;
  if (row === undefined || column === undefined || radius <= 0) return null;
  return [{ center: [column - 0.5, row - 0.5], radius }];
}

function readPolygon(dataSet: DataSet): Shutter[] | null {
  const keyword = 'VerticesOfThePolygonalShutter';
  if ((dataSet.getBytes(keyword)?.length ?? 0) > MAX_VERTEX_BYTES) return null;
  // getNumbers reads only the first 256 bytes.
  const values = dataSet.getText(keyword, 'LT').split('\\').map(parseFloat);
  const points = Array.from(
    { length: values.length / 2 },
    (_, index): [number, number] => [
      values[2 * index + 1]! - 0.5,
      values[2 * index]! - 0.5,
    ],
  );
  const doubledArea = points.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = points.at(index - 1)!;
    return sum + previousX * y - x * previousY;
  }, 0);
  const isValid =
    values.every(Number.isFinite) &&
    values.length % 2 === 0 &&
    doubledArea !== 0;
  return isValid ? [{ points }] : null;
}

/** The length along `axis` that the image and every shutter's bounding box have in common. */
function measureOpening(
  shutters: Shutter[],
  axis: 0 | 1,
  imageLength: number,
): number {
  let start = 0;
  let end = imageLength;
  for (const shutter of shutters) {
    const positions =
      'points' in shutter
        ? shutter.points.map((point) => point[axis])
        : [-1, 1].map((sign) => shutter.center[axis] + sign * shutter.radius);
    start = Math.max(start, Math.min(...positions));
    end = Math.min(end, Math.max(...positions));
  }
  return end - start;
}

export function readShutters(
  dataSet: DataSet,
  format: PixelFormat,
): Pick<FrameInfo, 'hasDisplayShutter' | 'shutters'> {
  const results = [...new Set(dataSet.getTexts('ShutterShape'))].map(
    (shape) => SHAPE_READERS.get(shape)?.(dataSet, format) ?? null,
  );
  const shutters = results.flatMap((result) => result ?? []);
  const isInvalid = results.includes(null);
  // A cropped or reduced copy may keep its source's shutter, which can hide all of it.
  const isApplicable =
    !isInvalid &&
    measureOpening(shutters, 0, format.columns) >= MIN_OPENING_PIXELS &&
    measureOpening(shutters, 1, format.rows) >= MIN_OPENING_PIXELS;
  return {
    hasDisplayShutter: isInvalid || shutters.length > 0,
    shutters: isApplicable ? shutters : [],
  };
}
