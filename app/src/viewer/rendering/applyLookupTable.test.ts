import { expect, test } from 'vitest';
import { applyLookupTable } from './applyLookupTable.ts';

const values = Uint8Array.of(10, 20, 30, 40, 50, 60);

function renderRegion(frame, firstValue, region) {
  const output = new Int32Array(
    (region.right - region.left) * (region.bottom - region.top),
  );
  applyLookupTable(frame, { firstValue, values }, region, output);
  return [...new Uint8Array(output.buffer)];
}

test.each([
  ['uint8', Uint8Array, 250],
  ['int16', Int16Array, -3],
  ['int16', Int16Array, -32_768],
  ['uint16', Uint16Array, 65_530],
])('maps a region of %s samples (%#)', (pixelType, ArrayType, firstValue) => {
  const pixels = ArrayType.from(values.keys(), (index) => firstValue + index);
  const region = { left: 1, top: 0, right: 3, bottom: 2 };
  expect(
    renderRegion({ pixels, columns: 3, pixelType }, firstValue, region),
  ).toEqual([20, 30, 50, 60].flatMap((level) => [level, level, level, 255]));
});

test('maps each channel of a colour frame', () => {
  const pixels = Uint8Array.of(1, 2, 3, 6, 5, 4);
  const region = { left: 0, top: 1, right: 1, bottom: 2 };
  expect(
    renderRegion({ pixels, columns: 1, pixelType: 'rgb8' }, 1, region),
  ).toEqual([60, 50, 40, 255]);
});
