import opentype from 'opentype.js';
import { FONT_WEIGHTS } from './fontSubsets.ts';
import { shapeWord, type ClusterShape } from './shapeText.ts';

/** Those of Noto Sans, so that a line's height doesn't depend on its script. */
const FONT_METRICS = { unitsPerEm: 1000, ascender: 1069, descender: -293 };

const EMPTY_SHAPE: ClusterShape = { commands: [], advanceWidth: 0 };

export interface TextRun {
  text: string;
  fontFamily?: string;
}

interface ShapedFont {
  family: string;
  /** By character. `shapes` has one per font weight, and `key` identifies them. */
  glyphs: Map<string, { key: string; shapes: ClusterShape[] }>;
}

/**
 * The renderer drops the offsets of dots, vowel signs and tone marks, and shapes
 * some Indic syllables wrongly. So HarfBuzz shapes those words, and they are set
 * in generated fonts where a cluster's first character draws the whole cluster.
 * Each further form of a character goes into another font. The PDF still holds text.
 */
export class ShapedFonts {
  readonly #fonts: ShapedFont[] = [];

  async addWord(word: string): Promise<TextRun[]> {
    const clustersByWeight = await Promise.all(
      FONT_WEIGHTS.map((fontWeight) => shapeWord(word, fontWeight)),
    );
    const runs: TextRun[] = [];
    let font: ShapedFont | undefined;
    for (const { 0: composed, index } of word.matchAll(/\P{Join_Control}/gu)) {
      for (const [partIndex, character] of [
        ...decomposeCharacter(composed),
      ].entries()) {
        const shapes = clustersByWeight.map(
          (clusters) => (partIndex === 0 && clusters.get(index)) || EMPTY_SHAPE,
        );
        font = this.#addGlyph(character, shapes, font);
        const lastRun = runs.at(-1);
        if (lastRun?.fontFamily === font.family) lastRun.text += character;
        else runs.push({ text: character, fontFamily: font.family });
      }
    }
    return runs;
  }

  buildFonts(fontWeight: number): { family: string; bytes: Buffer }[] {
    const weightIndex = FONT_WEIGHTS.indexOf(fontWeight);
    return this.#fonts.map(({ family, glyphs }) => {
      const font = new opentype.Font({
        ...FONT_METRICS,
        familyName: family,
        styleName: `W${fontWeight}`,
        glyphs: [
          buildGlyph(''),
          // The renderer draws a zero-width space with this glyph.
          buildGlyph(' '),
          ...Array.from(glyphs, ([character, { shapes }]) =>
            buildGlyph(character, shapes[weightIndex]),
          ),
        ],
      });
      return { family, bytes: Buffer.from(font.toArrayBuffer()) };
    });
  }

  /** Returns the first font, from `preferredFont` on, in which `character` can have `shapes`. */
  #addGlyph(
    character: string,
    shapes: ClusterShape[],
    preferredFont: ShapedFont | undefined,
  ): ShapedFont {
    const key = JSON.stringify(shapes);
    let font = [preferredFont, ...this.#fonts].find(
      (other) => other && (other.glyphs.get(character)?.key ?? key) === key,
    );
    if (!font) {
      font = { family: `Shaped${this.#fonts.length}`, glyphs: new Map() };
      this.#fonts.push(font);
    }
    font.glyphs.set(character, { key, shapes });
    return font;
  }
}

/** The characters that the renderer looks up: NFD, except in Arabic, with Thai SARA AM split. */
function decomposeCharacter(character: string): string {
  if (/\p{sc=Arabic}/u.test(character)) return character;
  return character.normalize(character === '\u0e33' ? 'NFKD' : 'NFD');
}

/** An empty `character` gives `.notdef`, which has to be a font's first glyph. */
function buildGlyph(
  character: string,
  { commands, advanceWidth } = EMPTY_SHAPE,
): opentype.Glyph {
  const path = new opentype.Path();
  for (const { type, values } of commands) {
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = values;
    // A TrueType outline has no cubic curves.
    if (type === 'M') path.moveTo(x1, y1);
    else if (type === 'L') path.lineTo(x1, y1);
    else if (type === 'Q') path.quadraticCurveTo(x1, y1, x2, y2);
    else path.close();
  }
  // Without a point, the renderer computes a mark's position from an infinite bounding box.
  if (commands.length === 0) path.moveTo(0, 0);
  const unicode = character.codePointAt(0);
  const name = unicode === undefined ? '.notdef' : `c${unicode}`;
  return new opentype.Glyph({ name, unicode, advanceWidth, path });
}
