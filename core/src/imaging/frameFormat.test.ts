import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  allocateFrame,
  decodeFrame,
  decodeFrameRows,
  encodeFrame,
  FrameSplitter,
  readFrameHeader,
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

test('writes the documented byte layout', () => {
  const bytes = encodeFrame({
    instanceId: '00112233-4455-4677-8899-aabbccddeeff',
    frameNumber: 7,
    pixelType: 'int16',
    isPreview: false,
    rows: 1,
    columns: 3,
    minValue: -2,
    maxValue: 256,
    pixels: Int16Array.of(1, -2, 256),
    exactValues: null,
  });
  expect(Buffer.from(bytes).toString('hex')).toBe(
    '01020000 01000000 03000000 07000000 00112233445546778899aabbccddeeff 00000000000000c0 0000000000007040 020504 000002'.replaceAll(
      ' ',
      '',
    ),
  );
});

test('decodes every frame to what was encoded', async () => {
  await fc.assert(
    fc.property(frameArbitrary, (frame) => {
      expect(decodeFrame(encodeFrame(frame))).toEqual(frame);
    }),
  );
});

test('decodes row ranges in any order', async () => {
  await fc.assert(
    fc.property(frameArbitrary, fc.nat(9), (frame, splitRow) => {
      const bytes = encodeFrame(frame);
      const decoded = allocateFrame(readFrameHeader(bytes));
      decodeFrameRows(bytes, decoded, splitRow, 100);
      decodeFrameRows(bytes, decoded, 0, splitRow);
      expect(decoded).toEqual(frame);
    }),
  );
});

test('rejects a frame that is short, or of another version', async () => {
  await fc.assert(
    fc.property(frameArbitrary.map(encodeFrame), (bytes) => {
      expect(() => decodeFrame(bytes.subarray(0, -1))).toThrow('expected');
      expect(() => decodeFrame(bytes.with(0, 2))).toThrow('version 2');
    }),
  );
});

test('splits a batch wherever its chunks end', async () => {
  await fc.assert(
    fc.property(
      fc.array(frameArbitrary, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 300 }),
      (frames, chunkLength) => {
        const body = Buffer.concat(frames.map(encodeFrame));
        const splitter = new FrameSplitter();
        const received = [];
        for (let offset = 0; offset < body.length - 1; offset += chunkLength) {
          const end = Math.min(offset + chunkLength, body.length - 1);
          received.push(...splitter.pushChunk(body.subarray(offset, end)));
        }
        expect(splitter.hasPartialFrame).toBe(true);
        received.push(...splitter.pushChunk(body.subarray(-1)));
        expect(splitter.hasPartialFrame).toBe(false);
        expect(received.map(decodeFrame)).toEqual(frames);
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
