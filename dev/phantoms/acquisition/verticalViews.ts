import { type Anatomy, AxialSlice } from '../geometry/AxialSlice.ts';
import { HU } from '../tissues.ts';

/** A square view, centred on the scanner's axis, whose rows run from `topZ` towards the feet. */
export interface VerticalView {
  fieldOfView: number;
  topZ: number;
  /** The side in pixels. */
  size: number;
}

const BONE_THRESHOLD_HU = 120;

/** Calcium attenuates a radiographic beam more than its value in HU implies. */
const BONE_GAIN = 1.6;

function getRowZ(
  { fieldOfView, topZ, size }: VerticalView,
  row: number,
): number {
  return topZ - ((row + 0.5) * fieldOfView) / size;
}

/** A parallel projection, in mm of water, from `sampleCount` samples along each ray. */
export function projectAnatomy(
  anatomy: Anatomy,
  view: VerticalView,
  direction: 'frontal' | 'lateral',
  sampleCount: number,
): Float32Array {
  const { fieldOfView, size } = view;
  const isFrontal = direction === 'frontal';
  const [columns, rows] = isFrontal ? [size, sampleCount] : [sampleCount, size];
  const [rayStride, sampleStride] = isFrontal ? [1, size] : [sampleCount, 1];
  const corner = -fieldOfView / 2;
  const slice = new AxialSlice(
    {
      columns,
      rows,
      left: corner,
      top: corner,
      pixelWidth: fieldOfView / columns,
      pixelHeight: fieldOfView / rows,
    },
    fieldOfView / size,
  );
  const projection = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    const values = slice.renderImage(anatomy, getRowZ(view, row));
    for (let ray = 0; ray < size; ray++) {
      let sum = 0;
      for (let sample = 0; sample < sampleCount; sample++) {
        const hu = values[ray * rayStride + sample * sampleStride]!;
        sum +=
          hu > BONE_THRESHOLD_HU
            ? hu + BONE_GAIN * (hu - BONE_THRESHOLD_HU)
            : hu;
      }
      projection[row * size + ray] =
        (1 - sum / sampleCount / HU.air) * fieldOfView;
    }
  }
  return projection;
}

/** Contiguous coronal slabs in HU, from `frontY` towards the back. */
export function reformatCoronal(
  anatomy: Anatomy,
  view: VerticalView,
  {
    frontY,
    thickness,
    count,
  }: { frontY: number; thickness: number; count: number },
): Float32Array[] {
  const { fieldOfView, size } = view;
  const pixelWidth = fieldOfView / size;
  const slice = new AxialSlice(
    {
      columns: size,
      rows: count,
      left: -fieldOfView / 2,
      top: frontY,
      pixelWidth,
      pixelHeight: thickness,
    },
    pixelWidth,
  );
  const images = Array.from(
    { length: count },
    () => new Float32Array(size * size),
  );
  for (let row = 0; row < size; row++) {
    const values = slice.renderImage(anatomy, getRowZ(view, row));
    for (const [index, image] of images.entries()) {
      image.set(values.subarray(index * size, (index + 1) * size), row * size);
    }
  }
  return images;
}
