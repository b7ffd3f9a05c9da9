// Writes a Brotli and a gzip copy beside each script of the web build.
import { hash } from 'node:crypto';
import {
  copyFile,
  glob,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');
/** The last build's copies by content hash, because each export empties its own directory. */
const CACHE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'compressionCache');
/** Brotli's highest quality saves a tenth of the bytes, and costs 2 s per MB. */
const MAX_BYTES_AT_HIGHEST_QUALITY = 256 * 1024;

const COMPRESSORS: Record<string, (bytes: Buffer) => Promise<Buffer>> = {
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
  br: (bytes) =>
    promisify(brotliCompress)(bytes, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]:
          bytes.length <= MAX_BYTES_AT_HIGHEST_QUALITY ? 11 : 9,
        [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length,
      },
    }),
};

await mkdir(CACHE_DIRECTORY, { recursive: true });
const cachedNames = new Set(await readdir(CACHE_DIRECTORY));
const usedNames = new Set<string>();

for await (const scriptName of glob('{web/_expo,linkPage}/**/*.js', {
  cwd: OUTPUT_DIRECTORY,
})) {
  const scriptPath = path.join(OUTPUT_DIRECTORY, scriptName);
  const bytes = await readFile(scriptPath);
  for (const [extension, compressBytes] of Object.entries(COMPRESSORS)) {
    const outputPath = `${scriptPath}.${extension}`;
    const cacheName = `${hash('sha256', bytes)}.${extension}`;
    const cachePath = path.join(CACHE_DIRECTORY, cacheName);
    usedNames.add(cacheName);
    if (!cachedNames.has(cacheName)) {
      // An interrupted build must not leave a partial file in the cache.
      await writeFile(outputPath, await compressBytes(bytes));
      await rename(outputPath, cachePath);
    }
    await copyFile(cachePath, outputPath);
  }
}

for (const cacheName of cachedNames.difference(usedNames)) {
  await rm(path.join(CACHE_DIRECTORY, cacheName));
}
