import { Font } from '@react-pdf/renderer';
import {
  FONT_SUBSETS,
  FONT_WEIGHTS,
  isInSubset,
  loadFontFace,
  type FontFace,
} from './fontSubsets.ts';
import { markWordBoundaries } from './lineBreaks.ts';
import { ShapedFonts, type TextRun } from './ShapedFonts.ts';
import { COMPLEX_WORD_PATTERN } from './shapeText.ts';

const FONT_FACES = FONT_WEIGHTS.flatMap((fontWeight): FontFace[] => [
  { fontWeight, fontStyle: 'normal' },
  { fontWeight, fontStyle: 'italic' },
]);

const REPLACEMENT_CHARACTER = '\ufffd';

export interface DocumentFonts {
  /** The fallback chain of a page. */
  fontFamily: string[];
  /** Splits one of the document's strings. A run with `fontFamily` must be set in it. */
  splitRuns: (text: string) => TextRun[];
}

/**
 * Replaces the registered fonts with those that `texts` need. Fonts aren't shared
 * between documents, because embedding one caches glyphs without their characters.
 */
export async function registerFonts(
  texts: string[],
  usesItalic: boolean,
): Promise<DocumentFonts> {
  Font.clear();
  // The renderer ends every fallback chain with this font.
  for (const face of FONT_FACES) {
    Font.register({ ...face, family: 'Helvetica', src: 'Helvetica' });
    await Font.load({ ...face, fontFamily: 'Helvetica' });
  }
  const faces = FONT_FACES.filter(
    ({ fontStyle }) => usesItalic || fontStyle === 'normal',
  );
  const allText = normalizeText(texts.join(' '));
  const missingCharacters = new Set(allText + allText.toUpperCase());
  missingCharacters.delete('\n');
  const fontFamily = await registerSubsets(missingCharacters, faces);

  // The renderer would print an unrelated Latin letter for a missing character.
  const splitText = (text: string): string[] =>
    Array.from(normalizeText(text), (character) =>
      missingCharacters.has(character) ? REPLACEMENT_CHARACTER : character,
    )
      .join('')
      .split(COMPLEX_WORD_PATTERN)
      .filter(Boolean);
  const wordRuns = await registerShapedFonts(
    texts.flatMap(splitText).filter((part) => COMPLEX_WORD_PATTERN.test(part)),
    faces,
  );
  return {
    fontFamily,
    splitRuns: (text) =>
      splitText(text).flatMap((part) => wordRuns.get(part) ?? { text: part }),
  };
}

/** Keeps ZWNJ and ZWJ, which change the shape of Arabic and Indic letters. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/(?!\n|\p{Join_Control})[\p{Cc}\p{DI}]/gu, '');
}

function registerFace(family: string, face: FontFace, bytes: Buffer): void {
  const src = `data:font/sfnt;base64,${bytes.toString('base64')}`;
  Font.register({ ...face, family, src });
}

/** Returns their families, and removes from `characters` each one that they cover. */
async function registerSubsets(
  characters: Set<string>,
  faces: FontFace[],
): Promise<string[]> {
  const families: string[] = [];
  for (const subset of FONT_SUBSETS) {
    const candidates = [...characters].filter((character) =>
      isInSubset(character, subset),
    );
    if (candidates.length === 0) continue;
    const fontFamily = subset.pathPrefix;
    for (const face of faces) {
      registerFace(fontFamily, face, await loadFontFace(subset, face));
    }
    await Font.load({ fontFamily });
    const font = Font.getFont({ fontFamily }).data;
    for (const character of candidates) {
      if (font?.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) {
        characters.delete(character);
      }
    }
    families.push(fontFamily);
  }
  return families;
}

/** Returns the runs of each word. */
async function registerShapedFonts(
  words: string[],
  faces: FontFace[],
): Promise<Map<string, TextRun[]>> {
  const shapedFonts = new ShapedFonts();
  const wordRuns = new Map<string, TextRun[]>();
  for (const word of new Set(words)) {
    wordRuns.set(word, await shapedFonts.addWord(markWordBoundaries(word)));
  }
  for (const face of faces) {
    for (const { family, bytes } of shapedFonts.buildFonts(face.fontWeight)) {
      registerFace(family, face, bytes);
    }
  }
  return wordRuns;
}
