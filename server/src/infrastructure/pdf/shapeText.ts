import * as harfbuzz from 'harfbuzzjs';
import { FONT_SUBSETS, isInSubset, loadFontFace } from './fontSubsets.ts';

const COMPLEX_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Khmer',
  'Malayalam',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

/** Captures a letter of a complex script with the letters, marks and joiners after it. */
export const COMPLEX_WORD_PATTERN = new RegExp(
  `(${COMPLEX_SCRIPTS.map(
    (script) =>
      String.raw`[\p{sc=${script}}&&\p{L}][[\p{scx=${script}}&&[\p{L}\p{M}]]\p{Join_Control}]*`,
  ).join('|')})`,
  'v',
);

/** What one cluster, such as a syllable or a letter with its marks, looks like. */
export interface ClusterShape {
  /** In font units. */
  commands: { type: string; values: number[] }[];
  advanceWidth: number;
}

const fonts = new WeakMap<Buffer, harfbuzz.Font>();

async function loadShapingFont(
  word: string,
  fontWeight: number,
): Promise<harfbuzz.Font> {
  const subset = FONT_SUBSETS.find((other) => isInSubset(word, other));
  if (!subset) throw new Error('no font subset has the first letter of word');
  const bytes = await loadFontFace(subset, { fontWeight, fontStyle: 'normal' });
  const font =
    fonts.get(bytes) ??
    new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(bytes)));
  fonts.set(bytes, font);
  return font;
}

/** Returns the clusters of `word` by the index of their first character. */
export async function shapeWord(
  word: string,
  fontWeight: number,
): Promise<Map<number, ClusterShape>> {
  const font = await loadShapingFont(word, fontWeight);
  const buffer = new harfbuzz.Buffer();
  buffer.addText(word);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);

  const shapes = new Map<number, ClusterShape>();
  for (const glyph of buffer.getGlyphInfosAndPositions()) {
    const { cluster, xAdvance = 0, xOffset = 0, yOffset = 0 } = glyph;
    const shape = shapes.get(cluster) ?? { commands: [], advanceWidth: 0 };
    shapes.set(cluster, shape);
    const x = shape.advanceWidth + xOffset;
    // After shaping, `codepoint` is a glyph index.
    for (const { type, values } of font.glyphToJson(glyph.codepoint)) {
      shape.commands.push({
        type,
        values: values.map((value, index) =>
          Math.round(value + (index % 2 === 0 ? x : yOffset)),
        ),
      });
    }
    shape.advanceWidth += xAdvance;
  }
  return shapes;
}
