import type { AxialSlice } from './geometry/AxialSlice.ts';
import {
  addMirrorImages,
  createSymmetricLoft,
  createTube,
  type Solid,
} from './geometry/solids.ts';
import { HU } from './tissues.ts';

interface VertebraGeometry {
  /** The centre of the vertebral body. */
  y: number;
  z: number;
  radius: number;
  /** The height of the body and one disc. */
  pitch: number;
}

interface Vertebra extends VertebraGeometry {
  disc: Solid;
  body: Solid;
  marrow: Solid;
  arch: Solid[];
  canal: Solid[];
}

export function createVertebra(geometry: VertebraGeometry): Vertebra {
  const { y, z, radius, pitch } = geometry;
  const getContour = (offset: number, size: number): [number, ...number[]] => [
    z + offset,
    0,
    y - 0.95 * size,
    0.72 * size,
    y - 0.62 * size,
    size,
    y + 0.15 * size,
    0.7 * size,
    y + 0.74 * size,
    0,
    y + 0.66 * size,
  ];
  const createBody = (halfHeight: number, size: number): Solid =>
    createSymmetricLoft([
      getContour(halfHeight, size),
      getContour(0, size - 1.5),
      getContour(-halfHeight, size),
    ]);
  const canalY = y + 0.66 * radius + 7.5;
  const pedicleAndLamina = createTube(
    [
      [10, canalY - 8, z + 3, 3.2],
      [10.5, canalY + 3, z + 1, 3.4],
      [0, canalY + 11, z - 3, 3.2],
    ],
    2.4,
  );
  const transverseProcess = createTube(
    [
      [11, canalY + 4, z + 3, 4],
      [26, canalY + 14, z + 4, 3.8],
    ],
    1.4,
  );
  const spinousProcess = createTube(
    [
      [0, canalY + 11, z - 3, 3],
      [0, canalY + 32, z - 15, 3],
    ],
    2.4,
  );
  return {
    ...geometry,
    disc: createBody(pitch / 2, radius - 0.5),
    body: createBody(pitch / 2 - 2.2, radius),
    marrow: createBody(pitch / 2 - 3.4, radius - 1.3),
    arch: [
      ...addMirrorImages(...pedicleAndLamina, ...transverseProcess),
      ...spinousProcess,
    ],
    canal: createTube(
      [
        [0, canalY, z + pitch / 2, 7.2],
        [0, canalY, z - pitch / 2, 7.2],
      ],
      0.1,
    ),
  };
}

export function drawVertebrae(slice: AxialSlice, vertebrae: Vertebra[]): void {
  for (const { z, pitch, disc, body, marrow, arch, canal } of vertebrae) {
    if (Math.abs(z - slice.z) > pitch) continue;
    slice.fillSolids(disc, HU.disc);
    slice.fillSolids([body, ...arch], HU.corticalBone);
    slice.fillSolids(arch, HU.cancellousBone, -1.6);
    slice.fillSolids(marrow, HU.cancellousBone);
    slice.fillSolids(canal, HU.fluid);
    slice.fillSolids(canal, HU.greyMatter, -3);
  }
}
