export interface OverlayOptions {
  /** The rows of all frames, with `#` for a set bit. */
  bitmap: string[];
  group?: number;
  /** The one-based row and column of the first bit in the image. */
  origin?: [number, number];
  frames?: { count: number; firstNumber: number };
}

function encodeWords(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer);
}

/** Inserts an overlay group before the PixelData of an Explicit VR Little Endian file. dcmjs has no keywords for repeating groups. */
export function addOverlayPlane(
  file: Uint8Array,
  { bitmap, group = 0x6000, origin = [1, 1], frames }: OverlayOptions,
): Buffer {
  const bits = [...bitmap.join('')];
  const data = Buffer.alloc(2 * Math.ceil(bits.length / 16));
  bits.forEach((bit, index) => {
    if (bit === '#') data[index >> 3]! |= 1 << (index & 7);
  });
  const encodeElement = (
    number: number,
    vr: string,
    value: Buffer,
  ): Buffer[] => [
    encodeWords(group, number),
    Buffer.from(vr),
    vr === 'OW'
      ? encodeWords(0, value.length, value.length >> 16)
      : encodeWords(value.length),
    value,
  ];
  const offset = Buffer.from(file).lastIndexOf('e07f1000', -1, 'hex');
  return Buffer.concat([
    file.subarray(0, offset),
    ...encodeElement(
      0x10,
      'US',
      encodeWords(bitmap.length / (frames?.count ?? 1)),
    ),
    ...encodeElement(0x11, 'US', encodeWords(bitmap[0]!.length)),
    ...(frames
      ? encodeElement(0x15, 'IS', Buffer.from(`${frames.count}`.padEnd(4)))
      : []),
    ...encodeElement(0x40, 'CS', Buffer.from('G ')),
    ...encodeElement(0x50, 'SS', encodeWords(...origin)),
    ...(frames
      ? encodeElement(0x51, 'US', encodeWords(frames.firstNumber))
      : []),
    ...encodeElement(0x100, 'US', encodeWords(1)),
    ...encodeElement(0x102, 'US', encodeWords(0)),
    ...encodeElement(0x3000, 'OW', data),
    file.subarray(offset),
  ]);
}
