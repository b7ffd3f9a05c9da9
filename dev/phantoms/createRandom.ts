import { crc32 } from 'node:zlib';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A generator of numbers in [0, 1) whose sequence depends on `seed` only. */
export function createRandom(seed: string): () => number {
  const generator = mersenne(crc32(seed));
  return () => uniformFloat32(generator);
}
