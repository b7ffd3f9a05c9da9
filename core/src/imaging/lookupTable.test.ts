import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLookupTable, getDefaultVoi } from './lookupTable.ts';

const FRAME = { pixelType: 'int16', minValue: -2000, maxValue: 5000 };
const INFO = {
  rescale: { slope: 1, intercept: 0 },
  modalityLut: null,
  isMinimumWhite: false,
  valueUnit: null,
  windows: [],
  voiLuts: [],
};
const WINDOW = { center: 0, width: 100, function: 'LINEAR' };
const LUT = { firstValue: -1, bitsPerEntry: 12, values: [4095, 819, 0] };

function mapValues(storedValues, voi, info = {}, isInverted = false) {
  const table = buildLookupTable(FRAME, { ...INFO, ...info }, voi, isInverted);
  return storedValues.map((value) => table.values[value - table.firstValue]);
}

// The LINEAR rows are the examples of PS3.3 C.11.2.1.2.1.
test.each([
  ['LINEAR', 2048, 4096, [0, 1024, 4095, 4096], [0, 64, 255, 255]],
  ['LINEAR', 2048, 1, [2047, 2048], [0, 255]],
  ['LINEAR', 0, 100, [-50, -49, 0, 48, 49], [0, 3, 129, 252, 255]],
  ['LINEAR_EXACT', 0, 100, [-50, 0, 49, 50], [0, 128, 252, 255]],
  ['SIGMOID', 0, 100, [-2000, -50, 0, 50, 5000], [0, 30, 128, 225, 255]],
])(
  'applies %s with center %d and width %d',
  (name, center, width, inputs, expected) => {
    expect(mapValues(inputs, { center, width, function: name })).toEqual(
      expected,
    );
  },
);

test('keeps a window narrower than 1 continuous for fractional values', () => {
  const rescale = { slope: 0.001, intercept: 0 };
  const window = { center: 0.25, width: 0.5, function: 'LINEAR' };
  expect(mapValues([0, 100, 500], window, { rescale })).toEqual([0, 51, 255]);
});

test('gives each value the level that a table of that value alone gives it', async () => {
  const createNumber = (min, max) =>
    fc
      .integer({ min: min * 1000, max: max * 1000 })
      .map((value) => value / 1000);
  const lutValues = fc.array(fc.nat(4095), { minLength: 1, maxLength: 50 });
  const lut = fc.record({
    firstValue: fc.integer({ min: -500, max: 500 }),
    bitsPerEntry: fc.constant(12),
    values: fc.oneof(
      lutValues,
      lutValues.map((values) => values.toSorted((a, b) => b - a)),
    ),
  });
  const window = fc.record({
    center: createNumber(-1000, 1000),
    width: fc.oneof(createNumber(0.001, 2), createNumber(2, 9000)),
    function: fc.constantFrom('LINEAR', 'LINEAR_EXACT', 'SIGMOID'),
  });
  const frameInfo = fc.record({
    rescale: fc.record({
      slope: createNumber(-3, 3),
      intercept: createNumber(-1024, 1024),
    }),
    modalityLut: fc.oneof(fc.constant(null), lut),
    isMinimumWhite: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      frameInfo,
      fc.oneof(window, window, lut),
      async (info, voi) => {
        const buildValues = (minValue, maxValue) =>
          buildLookupTable({ ...FRAME, minValue, maxValue }, info, voi).values;
        const values = buildValues(-1000, 1000);
        const expected = values.map(
          (_, index) => buildValues(index - 1000, index - 1000)[0],
        );
        expect(values.join()).toBe(expected.join());
      },
    ),
  );
});

test('prefers a Modality LUT to the rescale', () => {
  const rescale = { slope: 2, intercept: -1000 };
  expect(mapValues([475, 500], WINDOW, { rescale })).toEqual([0, 129]);
  expect(mapValues([-9, 500], WINDOW, { rescale, modalityLut: LUT })).toEqual([
    255, 129,
  ]);
});

test('scales a VOI LUT by its depth, and clamps its inputs', () => {
  expect(mapValues([-5, -1, 0, 1, 9], LUT)).toEqual([255, 255, 51, 0, 0]);
});

test.each([
  [true, false, [255, 0]],
  [false, true, [255, 0]],
  [true, true, [0, 255]],
])(
  'combines isMinimumWhite %s with isInverted %s',
  (isMinimumWhite, isInverted, expected) => {
    expect(
      mapValues([-99, 99], WINDOW, { isMinimumWhite }, isInverted),
    ).toEqual(expected);
  },
);

test.each([
  [{}, { windows: [WINDOW], voiLuts: [LUT] }, WINDOW],
  [{}, { voiLuts: [LUT] }, LUT],
  [{}, { valueUnit: 'HU' }, { center: 40, width: 400 }],
  [
    {},
    { rescale: { slope: -2, intercept: 0 } },
    { center: -3000, width: 14_000 },
  ],
  [
    { pixelType: 'uint8', minValue: 9, maxValue: 99 },
    {},
    { center: 127.5, width: 255 },
  ],
  [
    { pixelType: 'uint8', minValue: 0, maxValue: 1 },
    {},
    { center: 0.5, width: 1 },
  ],
  [{ minValue: 7, maxValue: 7 }, {}, { center: 7.5, width: 1 }],
])('chooses the default for frame %j and info %j', (frame, info, expected) => {
  expect(
    getDefaultVoi({ ...FRAME, ...frame }, { ...INFO, ...info }),
  ).toMatchObject(expected);
});
