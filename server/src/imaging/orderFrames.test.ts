import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderFrames } from './orderFrames.ts';

const AXIAL = [
  [1, 0, 0],
  [0, 1, 0],
];
const CORONAL = [
  [1, 0, 0],
  [0, 0, -1],
];

/** InstanceNumber counts through `positions`. */
const buildFrames = (positions) =>
  positions.map((z, index) => ({
    instanceNumber: index + 1,
    position: [0, 0, z],
    orientation: AXIAL,
  }));
const listNumbers = (frames) =>
  orderFrames(frames).map((frame) => frame.instanceNumber);

test.each([
  ['ascending slices', [0, 1, 2], [1, 2, 3]],
  ['descending slices', [2, 1, 0], [1, 2, 3]],
  ['an interleaved acquisition', [0, 2, 4, 1, 3], [1, 4, 2, 5, 3]],
  ['phases numbered volume by volume', [2, 1, 0, 2, 1, 0], [1, 2, 3, 4, 5, 6]],
  [
    'echoes numbered slice by slice',
    [0, 0.001, 1, 1, 2, 2],
    [1, 3, 5, 2, 4, 6],
  ],
  ['one repeated slice', [0, 1, 2, 3, 1], [1, 2, 5, 3, 4]],
])(
  'orders %s, whatever the order of arrival',
  async (_title, positions, expected) => {
    const frames = buildFrames(positions);
    await fc.assert(
      fc.property(
        fc.shuffledSubarray(frames, { minLength: frames.length }),
        (shuffled) => {
          expect(listNumbers(shuffled)).toEqual(expected);
        },
      ),
    );
  },
);

test('measures position along the normal', () => {
  const frames = [
    [0, 0, 0],
    [0, 9, 1],
    [0, 4, 2],
  ].map((position, index) => ({
    instanceNumber: index + 1,
    position,
    orientation: CORONAL,
  }));
  expect(listNumbers(frames)).toEqual([1, 3, 2]);
});

test.each([{ orientation: CORONAL }, { position: null }])(
  'falls back to InstanceNumber when one frame has %j',
  (fields) => {
    const [first, ...others] = buildFrames([5, 0, 9]);
    expect(listNumbers([...others, { ...first, ...fields }])).toEqual([
      1, 2, 3,
    ]);
  },
);
