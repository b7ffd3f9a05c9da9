function buildGlyphMap(codes: string, glyphs: string): Map<string, string> {
  return new Map([...codes].map((code, index) => [code, glyphs.charAt(index)]));
}

const GLYPH_MAPS_BY_FONT = new Map([
  [
    'symbol',
    new Map([
      ...buildGlyphMap(
        'abcdefghijklmnopqrstuvwxyz',
        'αβχδεφγηιϕκλμνοπθρστυϖωξψζ',
      ),
      ...buildGlyphMap(
        'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
        'ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ',
      ),
      ...buildGlyphMap(
        '@¢£¥«¬\u00ad®¯²³´·¸¹º»¼Æ×ÖÛÜÝÞß',
        '≅′≤∞↔←↑→↓″≥×•÷≠≡≈…∅⋅√⇔⇐⇑⇒⇓',
      ),
    ]),
  ],
  // AutoCorrect turns a typed "-->" or "==>" into these.
  ['wingdings', buildGlyphMap('ßàáâçèéêïðóûü', '←→↑↓⇐⇒⇑⇓⇐⇒⇔✗✓')],
]);

/** Word stores "≤ 5 μm" in the Symbol font as "£ 5 mm", or offset by U+F000. */
export function decodeSymbolFont(text: string, fontFamily: string): string {
  const glyphMap = GLYPH_MAPS_BY_FONT.get(fontFamily);
  if (!glyphMap) return text;
  return text.replace(/[!-\u00ff\uf020-\uf0ff]/g, (character) => {
    const code = String.fromCharCode(character.charCodeAt(0) & 0xff);
    return glyphMap.get(code) ?? code;
  });
}
