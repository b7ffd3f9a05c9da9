// Derives the app icon, splash image and favicon from the mark's paths.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from './config.ts';

const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app/src/assets');

const mark = JSON.parse(
  await readFile(path.join(ASSETS_DIRECTORY, 'mark.json'), 'utf8'),
) as {
  size: number;
  strokeWidth: number;
  paths: { d: string; opacity: number }[];
};

/** `markFraction` is the mark's share of the image's width. */
function buildSvg(markFraction: number): Buffer {
  const side = mark.size / markFraction;
  const origin = (mark.size - side) / 2;
  const paths = mark.paths.map(
    ({ d, opacity }) => `  <path d="${d}" opacity="${opacity}"/>\n`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${side} ${side}" fill="none" stroke="#46B7C6" stroke-width="${mark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round">\n${paths.join('')}</svg>\n`,
  );
}

await writeFile(path.join(ASSETS_DIRECTORY, 'mark.svg'), buildSvg(1));
for (const [fileName, width, markFraction, isOpaque] of [
  ['icon.png', 1024, 0.68, true],
  ['adaptive-icon.png', 1024, 0.5, false],
  ['favicon.png', 96, 0.9, true],
  ['notification-icon.png', 96, 1, false],
] as const) {
  await sharp(buildSvg(markFraction))
    .resize(width)
    .flatten(isOpaque && { background: '#0D0D0D' })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
