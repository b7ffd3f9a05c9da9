// The Display Shutter module (PS3.3 C.7.6.11), whose positions are one-based and put the row first.
import type { DataSet } from '@sagitta/core/dicom/DataSet.ts';
import type { FrameInfo, Shutter } from '@sagitta/core/imaging/frameInfo.ts';
import type { PixelFormat } from './pixelFormat.ts';

const MAX_VERTEX_BYTES = 2048;

/** Each returns null for invalid values, which could hide the whole image. */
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
  if (right - left < 2 || bottom - top < 2) return null;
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
  const isValid =
    values.every(Number.isFinite) &&
    values.length % 2 === 0 &&
    new Set(points.map(String)).size >= 3;
  return isValid ? [{ points }] : null;
}

export function readShutters(
  dataSet: DataSet,
  format: PixelFormat,
): Pick<FrameInfo, 'hasDisplayShutter' | 'shutters'> {
  const results = [...new Set(dataSet.getTexts('ShutterShape'))].map(
    (shape) => SHAPE_READERS.get(shape)?.(dataSet, format) ?? null,
  );
  if (results.includes(null)) return { hasDisplayShutter: true, shutters: [] };
  const shutters = results.flatMap((result) => result ?? []);
  return { hasDisplayShutter: shutters.length > 0, shutters };
}
