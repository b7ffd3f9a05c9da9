import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLazyDecoder } from './createLazyDecoder.web.ts';
import { allocateFrame } from './frame.ts';
import { FrameSplitter } from './FrameSplitter.ts';
import {
  decodeFrame,
  encodeFrame,
  readFormatVersion,
  RowDecoder,
} from './frameFormat.ts';
import { compactFrames, expandFrames } from './frameList.ts';

const frameArbitrary = fc
  .tuple(
    fc.record({
      instanceId: fc.uuid(),
      frameNumber: fc.integer({ min: 1, max: 50_000 }),
      pixelType: fc.constantFrom(
        'uint8',
        'uint16',
        'int16',
        'rgb8',
        'quantized',
      ),
      isPreview: fc.boolean(),
      rows: fc.integer({ min: 1, max: 9 }),
      columns: fc.integer({ min: 1, max: 9 }),
      minValue: fc.double(),
      maxValue: fc.double(),
    }),
    fc.array(
      fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 0x7fff, 0x8000, 0xffff)),
      {
        minLength: 1,
        maxLength: 50,
      },
    ),
  )
  .map(([header, values]) => {
    const frame = allocateFrame(header);
    frame.pixels = frame.pixels.map(
      (_, index) => values[index % values.length],
    );
    frame.exactValues &&= frame.exactValues.map(
      (_, index) => frame.pixels[index] / 7,
    );
    return frame;
  });

/** Smooth but for a few outliers, with values that are multiples of `step`. */
const smoothFrameArbitrary = fc
  .tuple(
    frameArbitrary,
    fc.constantFrom('uint16', 'int16'),
    fc.constantFrom(1, 5, 300),
    fc.array(fc.nat(11), { minLength: 1, maxLength: 200, size: 'max' }),
  )
  .map(([{ pixels: outliers, ...header }, pixelType, step, levels]) => {
    const frame = allocateFrame({
      ...header,
      pixelType,
      rows: 37,
      columns: 53,
    });
    frame.pixels = frame.pixels.map((_, index) =>
      index % 400 === 399
        ? outliers[index % outliers.length]
        : (levels[index % levels.length] - (pixelType === 'int16' ? 6 : 0)) *
          step,
    );
    return frame;
  });

const anyFrameArbitrary = fc.oneof(frameArbitrary, smoothFrameArbitrary);
const encodeLatest = (frame) => encodeFrame(frame, 2);

const buildFrame = (columns, values) => ({
  instanceId: '00112233-4455-4677-8899-aabbccddeeff',
  frameNumber: 7,
  pixelType: 'int16',
  isPreview: false,
  rows: values.length / columns,
  columns,
  minValue: -2,
  maxValue: 256,
  pixels: Int16Array.from(values),
  exactValues: null,
});

function expectBytes(bytes, hex) {
  expect(Buffer.from(bytes).toString('hex')).toBe(hex.replaceAll(' ', ''));
}

test('writes the documented byte layout of version 1', () => {
  expectBytes(
    encodeFrame(buildFrame(3, [1, -2, 256]), 1),
    '01020000 01000000 03000000 07000000 00112233445546778899aabbccddeeff 00000000000000c0 0000000000007040 020504 000002',
  );
});

test('writes the documented byte layout of version 2', () => {
  // The second row is predicted as 1, 0, 256 and 250.
  const bytes = encodeLatest(buildFrame(4, [1, -2, 256, 250, 3, 0, 255, 240]));
  expect(readFormatVersion(bytes)).toBe(2);
  expectBytes(bytes.subarray(48), '00000000 01000000 0001 01fd80fa 0200fff6');
});

test('codes sparse values as indexes into a table', () => {
  const values = [256, ...Array(127).fill(-2)];
  expectBytes(
    encodeLatest(buildFrame(128, values)).subarray(48),
    `02000000 00000000 feff0001 01ff ${'00'.repeat(126)}`,
  );
});

test('uses version 2 for smooth frames, and version 1 for noise or on request', async () => {
  const noise = buildFrame(4, [9000, -9000, 4000, -4000]);
  expect(readFormatVersion(encodeLatest(noise))).toBe(1);
  await fc.assert(
    fc.property(smoothFrameArbitrary, (frame) => {
      for (const version of [1, 2]) {
        const bytes = encodeFrame(frame, version);
        expect(readFormatVersion(bytes)).toBe(version);
        assert.deepEqual(decodeFrame(bytes), frame);
      }
    }),
  );
});

test('decodes every frame to what was encoded, in row ranges and at an odd address', async () => {
  await fc.assert(
    fc.property(
      anyFrameArbitrary,
      fc.integer({ min: 1, max: 9 }),
      (frame, rowCount) => {
        const decoder = new RowDecoder(
          Uint8Array.of(0, ...encodeLatest(frame)).subarray(1),
        );
        while (!decoder.isComplete) decoder.decodeRows(rowCount);
        assert.deepEqual(decoder.frame, frame);
      },
    ),
  );
});

test('decodes lazily to the same pixels, and keeps only the latest frames decoded', async () => {
  const decodeLazily = createLazyDecoder();
  const frames = await fc.sample(smoothFrameArbitrary);
  const lazyFrames = frames.map((frame) => decodeLazily(encodeLatest(frame)));
  const pixels = lazyFrames.map((frame) => frame.pixels);
  expect(lazyFrames.at(-1).pixels === pixels.at(-1)).toBe(true);
  // Detached, so that it can't show the frame that has its memory now.
  expect(pixels[0].length).toBe(0);
  assert.deepEqual(lazyFrames, frames);
});

test('rejects a frame that is short, or of another version', async () => {
  await fc.assert(
    fc.property(anyFrameArbitrary.map(encodeLatest), (bytes) => {
      expect(() => decodeFrame(bytes.subarray(0, -1))).toThrow('expected');
      expect(() => decodeFrame(bytes.with(0, 3))).toThrow('version 3');
    }),
  );
});

test('splits a batch wherever its chunks end', async () => {
  await fc.assert(
    fc.property(
      fc.array(anyFrameArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 300 }),
      (frames, chunkLength) => {
        const body = Buffer.concat(frames.map(encodeLatest));
        const splitter = new FrameSplitter();
        const received = [];
        for (let offset = 0; offset < body.length - 1; offset += chunkLength) {
          const end = Math.min(offset + chunkLength, body.length - 1);
          received.push(...splitter.pushChunk(body.subarray(offset, end)));
        }
        expect(splitter.hasPartialFrame).toBe(true);
        received.push(...splitter.pushChunk(body.subarray(-1)));
        expect(splitter.hasPartialFrame).toBe(false);
        assert.deepEqual(received.map(decodeFrame), frames);
        expect(splitter.receivedPixelCount).toBe(
          frames.reduce((sum, { rows, columns }) => sum + rows * columns, 0),
        );
      },
    ),
  );
});

test('expands a compacted frame list to the original, through JSON', async () => {
  const infoArbitrary = fc.record({
    frameNumber: fc.nat(2),
    position: fc.option(fc.tuple(fc.nat(1), fc.nat(1))),
    windows: fc.array(fc.record({ center: fc.nat(1) }), { maxLength: 2 }),
  });
  await fc.assert(
    fc.property(fc.array(infoArbitrary), (frames) => {
      const json = JSON.stringify(compactFrames(frames));
      expect(expandFrames(JSON.parse(json))).toEqual(frames);
    }),
  );
});
