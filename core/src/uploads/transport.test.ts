import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeTransportBlock, encodeTransportBlock } from './transport.ts';

test('restores any block, of any length and alignment', async () => {
  await fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 300, size: 'max' }),
      fc.nat(3),
      (bytes, offset) => {
        const block = bytes.subarray(offset);
        const encoded = encodeTransportBlock(block);
        expect(encoded).toHaveLength(block.length);
        expect(decodeTransportBlock(encoded)).toEqual(block);
      },
    ),
  );
});

test('writes the low and then the high bytes of zigzag differences', () => {
  const block = Uint8Array.of(0x00, 0x01, 0xff, 0x00, 0x01, 0x01, 0x2a);
  expect([...encodeTransportBlock(block)]).toEqual([0, 1, 4, 2, 0, 0, 0x2a]);
});
