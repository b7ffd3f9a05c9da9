// Fontsource splits each variable Noto font into WOFF2 subsets by Unicode range.
// They install in 35 MB, where the static CJK fonts alone take several times
// that. The renderer can't instantiate a variable WOFF2 font, so HarfBuzz does.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

/** In order of preference. Noto Sans has Latin, Greek, Cyrillic and Devanagari. */
const FONT_PACKAGES = [
  '@fontsource-variable/noto-sans',
  '@fontsource-variable/noto-sans-arabic',
  '@fontsource-variable/noto-sans-armenian',
  '@fontsource-variable/noto-sans-bengali',
  '@fontsource-variable/noto-sans-ethiopic',
  '@fontsource-variable/noto-sans-georgian',
  '@fontsource-variable/noto-sans-gujarati',
  '@fontsource-variable/noto-sans-gurmukhi',
  '@fontsource-variable/noto-sans-hebrew',
  '@fontsource-variable/noto-sans-kannada',
  '@fontsource-variable/noto-sans-khmer',
  '@fontsource-variable/noto-sans-malayalam',
  '@fontsource-variable/noto-sans-oriya',
  '@fontsource-variable/noto-sans-sinhala',
  '@fontsource-variable/noto-sans-tamil',
  '@fontsource-variable/noto-sans-telugu',
  '@fontsource-variable/noto-sans-thai',
  '@fontsource-variable/noto-sans-sc',
  '@fontsource-variable/noto-sans-jp',
  '@fontsource-variable/noto-sans-tc',
  '@fontsource-variable/noto-sans-kr',
];

export interface FontSubset {
  /** The module path of its files, up to `-wght-<style>.woff2`. */
  pathPrefix: string;
  hasItalic: boolean;
  /** Inclusive ranges of code points. The font may lack some of them. */
  ranges: [number, number][];
}

export const FONT_WEIGHTS = [400, 600];

export interface FontFace {
  fontWeight: number;
  fontStyle: 'normal' | 'italic';
}

function readSubsets(packageName: string): FontSubset[] {
  const { id, styles } = require(`${packageName}/metadata.json`) as {
    id: string;
    styles: string[];
  };
  const unicodeRanges = require(`${packageName}/unicode.json`) as Record<
    string,
    string
  >;
  // As in CSS, a later subset takes precedence.
  return Object.entries(unicodeRanges)
    .toReversed()
    .map(([name, rangeList]) => ({
      pathPrefix: `${packageName}/files/${id}-${name.replace(/[[\]]/g, '')}`,
      hasItalic: styles.includes('italic'),
      ranges: Array.from(
        rangeList.matchAll(/U\+(\w+)(?:-(\w+))?/g),
        ([, first = '', last = first]) => [
          parseInt(first, 16),
          parseInt(last, 16),
        ],
      ),
    }));
}

export const FONT_SUBSETS = FONT_PACKAGES.flatMap(readSubsets);

/** Whether the first character of `text` is in the ranges of `subset`. */
export function isInSubset(text: string, subset: FontSubset): boolean {
  const codePoint = text.codePointAt(0) ?? 0;
  return subset.ranges.some(
    ([first, last]) => codePoint >= first && codePoint <= last,
  );
}

const faceCache = new LRUCache<string, Buffer>({
  maxSize: 32 * 1024 * 1024,
  sizeCalculation: (bytes) => bytes.length,
});

/** Returns one face of `subset` as a static TrueType font. */
export async function loadFontFace(
  subset: FontSubset,
  { fontWeight, fontStyle }: FontFace,
): Promise<Buffer> {
  const modulePath = `${subset.pathPrefix}-wght-${subset.hasItalic ? fontStyle : 'normal'}.woff2`;
  const cacheKey = `${modulePath}@${fontWeight}`;
  const cachedBytes = faceCache.get(cacheKey);
  if (cachedBytes) return cachedBytes;

  const characters = subset.ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) =>
      String.fromCodePoint(first + index),
    ),
  );
  const bytes = await subsetFont(
    await readFile(require.resolve(modulePath)),
    // The shaper draws a joiner as the font's own space, with no width.
    ` ${characters.join('')}`,
    { targetFormat: 'truetype', variationAxes: { wght: fontWeight } },
  );
  faceCache.set(cacheKey, bytes);
  return bytes;
}
