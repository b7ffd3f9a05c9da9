import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getOrientationLetters } from './orientationLetters.ts';
import { getDistance } from './points.ts';
import {
  DEFAULT_VIEW,
  fitView,
  flipView,
  getImageMatrix,
  invertMatrix,
  panView,
  rotateView,
  transformPoint,
  transformVector,
  zoomToActualSize,
  zoomView,
} from './viewTransform.ts';

const createRange = (min, max) =>
  fc
    .integer({ min: 0, max: 1e6 })
    .map((step) => min + ((max - min) * step) / 1e6);
const fractions = fc.tuple(createRange(0, 1), createRange(0, 1));
const placements = fc.record({
  view: fc.record({
    zoom: createRange(0.1, 16),
    center: fractions,
    quarterTurns: fc.integer({ min: 0, max: 3 }),
    isMirrored: fc.boolean(),
  }),
  image: fc.record({
    rows: fc.integer({ min: 1, max: 5000 }),
    columns: fc.integer({ min: 1, max: 5000 }),
    pixelAspectRatio: createRange(0.2, 5),
  }),
  size: fc.record({
    width: createRange(100, 3000),
    height: createRange(100, 3000),
    pixelRatio: fc.constantFrom(1, 1.25, 2, 3),
  }),
});

/** `locatePoint(view)` is the screen position of one random image point under `view`. */
function checkProperty(check) {
  return fc.assert(
    fc.property(placements, fractions, (placement, [x, y]) => {
      const point = [x * placement.image.columns, y * placement.image.rows];
      const locatePoint = (view = placement.view) =>
        transformPoint(getImageMatrix({ ...placement, view }), point);
      check({ ...placement, placement, point, locatePoint });
    }),
  );
}

// The origin snaps to a device pixel on each axis, before and after a change.
const expectSamePosition = (actual, expected) =>
  expect(getDistance(actual, expected)).toBeLessThan(1.42);

test('maps a screen point back to the image point under it', () =>
  checkProperty(({ placement, point, locatePoint }) => {
    const result = transformPoint(
      invertMatrix(getImageMatrix(placement)),
      locatePoint(),
    );
    expect(getDistance(result, point)).toBeLessThan(1e-6);
  }));

test("keeps the pixels' aspect ratio", () =>
  checkProperty(({ placement, image }) => {
    const getLength = (vector) =>
      Math.hypot(...transformVector(getImageMatrix(placement), vector));
    expect(getLength([0, 1]) / getLength([1, 0])).toBeCloseTo(
      image.pixelAspectRatio,
      9,
    );
  }));

test('fits the whole image against two edges of the viewport', () =>
  checkProperty(({ placement, view, image, size }) => {
    const [width, height] = transformVector(
      getImageMatrix({ ...placement, view: fitView(view) }),
      [image.columns, image.rows],
    );
    expect(
      Math.max(Math.abs(width) / size.width, Math.abs(height) / size.height),
    ).toBeCloseTo(1, 9);
  }));

test('keeps the anchor of a zoom under the fingers', () =>
  checkProperty(({ placement, locatePoint }) => {
    expect(
      getDistance(
        locatePoint(zoomView(placement, 2, locatePoint())),
        locatePoint(),
      ),
    ).toBeLessThan(2.2);
  }));

test('pans any image point to the centre', () =>
  checkProperty(({ placement, size, locatePoint }) => {
    const [x, y] = locatePoint();
    const view = panView(placement, [size.width / 2 - x, size.height / 2 - y]);
    expectSamePosition(locatePoint(view), [size.width / 2, size.height / 2]);
  }));

test("flips and rotates about the screen's axes, whatever came before", () =>
  checkProperty(({ placement, view, size: { width, height }, locatePoint }) => {
    const [x, y] = locatePoint();
    expectSamePosition(locatePoint(flipView(view, 'horizontal')), [
      width - x,
      y,
    ]);
    expectSamePosition(locatePoint(flipView(view, 'vertical')), [
      x,
      height - y,
    ]);
    expectSamePosition(locatePoint(rotateView(placement)), [
      width / 2 - (y - height / 2),
      height / 2 + (x - width / 2),
    ]);
  }));

test('shows one image pixel per device pixel at 1:1', () =>
  checkProperty(({ placement, size }) => {
    const [a, b, c, d] = getImageMatrix({
      ...placement,
      view: zoomToActualSize(placement),
    });
    expect(
      Math.min(Math.hypot(a, b), Math.hypot(c, d)) * size.pixelRatio,
    ).toBeCloseTo(1, 9);
  }));

test("puts L on the edge that the patient's left points to", () =>
  checkProperty(({ placement }) => {
    const matrix = getImageMatrix(placement);
    const letters = getOrientationLetters(
      {
        orientation: [
          [1, 0, 0],
          [0, 1, 0],
        ],
      },
      matrix,
    );
    for (const [letter, direction] of Object.entries({
      L: [1, 0],
      R: [-1, 0],
      P: [0, 1],
      A: [0, -1],
    })) {
      const [x, y] = transformVector(matrix, direction);
      expect(
        letters[x > 0 ? 'right' : x < 0 ? 'left' : y > 0 ? 'bottom' : 'top'],
      ).toBe(letter);
    }
  }));

test.each([
  [
    {
      orientation: [
        [0, 1, 0],
        [0, 0, -1],
      ],
    },
    'A H P F',
  ],
  [
    {
      orientation: [
        [0.8, -0.6, 0],
        [0, 0, -1],
      ],
    },
    'RP H LA F',
  ],
  [{ patientOrientation: ['A', 'FR'] }, 'P HL A FR'],
  [{ patientOrientation: ['LE', 'CD'] }, '   '],
  [{ orientation: null, patientOrientation: null }, '   '],
])(
  'labels the left, top, right and bottom edge of %j as "%s"',
  (info, expected) => {
    const matrix = getImageMatrix({
      view: DEFAULT_VIEW,
      image: { rows: 1, columns: 1, pixelAspectRatio: 1 },
      size: { width: 1, height: 1, pixelRatio: 1 },
    });
    expect(Object.values(getOrientationLetters(info, matrix)).join(' ')).toBe(
      expected,
    );
  },
);
