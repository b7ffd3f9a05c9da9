import { expect, test } from 'vitest';
import { computeAngle, getSpacingAt } from './measurementGeometry.ts';
import { readEllipse, readPixel } from './pixelValues.ts';

const RESCALED = { rescale: { slope: 2, intercept: -1000 } };

test('takes statistics from the pixels whose centres are in the ellipse', () => {
  // The four corners lie outside the inscribed circle.
  const pixels = Int16Array.of(
    99,
    1,
    1,
    99,
    1,
    4,
    4,
    1,
    1,
    4,
    4,
    1,
    99,
    1,
    1,
    99,
  );
  const frame = { rows: 4, columns: 4, pixels };
  expect(
    readEllipse(frame, RESCALED, [
      [4, 0],
      [0, 4],
    ]),
  ).toEqual({
    mean: expect.closeTo(-996),
    standardDeviation: expect.closeTo(2 * Math.SQRT2),
  });
  expect(
    readEllipse(frame, RESCALED, [
      [0, 1.5],
      [4, 1.5],
    ]),
  ).toBeNull();
});

test('probes the exact value of floating-point data, also on the far edge', () => {
  const frame = {
    rows: 1,
    columns: 2,
    pixels: Uint16Array.of(0, 65535),
    exactValues: Float64Array.of(0, 0.125),
  };
  expect(readPixel(frame, RESCALED, [2, 1]).mean).toBe(-999.75);
});

test('measures an angle on non-square pixels as it is in the patient', () => {
  expect(
    computeAngle(
      { spacing: null, pixelAspectRatio: 2 },
      [10, 0],
      [0, 0],
      [20, 10],
    ),
  ).toBeCloseTo(45);
});

test('calibrates ultrasound only within one region', () => {
  const info = {
    spacing: { row: 0.1, column: 0.1, source: 'ultrasound' },
    ultrasoundRegions: [
      { row: 0.1, column: 0.1, minX: 0, minY: 0, maxX: 99, maxY: 99 },
      { row: 0.3, column: 0.3, minX: 100, minY: 0, maxX: 199, maxY: 99 },
    ],
  };
  expect(
    getSpacingAt(info, [
      [110, 10],
      [200, 100],
    ]).column,
  ).toBe(0.3);
  expect(
    getSpacingAt(info, [
      [90, 10],
      [110, 10],
    ]),
  ).toBeNull();
  expect(
    getSpacingAt(info, [
      [10, 10],
      [10, 120],
    ]),
  ).toBeNull();
});
