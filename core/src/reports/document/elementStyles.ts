import { AI_SUGGESTED_ATTRIBUTE, MARK_TAGS, type TextMark } from './blocks.ts';

/** What an element and its ancestors do to the text inside it. */
export interface ElementStyle {
  marks: readonly TextMark[];
  isHidden: boolean;
  /** Word writes a list as paragraphs, each with its bullet or number in a span. */
  isListMarker: boolean;
  isSymbolFont: boolean;
}

export const PLAIN_STYLE: ElementStyle = {
  marks: [],
  isHidden: false,
  isListMarker: false,
  isSymbolFont: false,
};

const HIDDEN_TAG =
  /^(script|style|title|template|noscript|iframe|object|svg|xml|select)$/;

// Strike-through, superscript and subscript are kept because dropping them
// changes the meaning: 10<sup>3</sup> would read 103.
const MARK_SOURCES: Record<
  Exclude<TextMark, 'aiSuggested'>,
  { tag: RegExp; style: RegExp; reset?: RegExp }
> = {
  bold: {
    tag: /^(b|strong)$/,
    style: /;font-weight:(bold|[6-9]00)/,
    reset: /;font-weight:(normal|[1-4]00)/,
  },
  italic: {
    tag: /^(i|em)$/,
    style: /;font-style:italic/,
    reset: /;font-style:normal/,
  },
  underline: { tag: /^u$/, style: /;text-decoration(-line)?:[^;]*underline/ },
  strike: {
    tag: /^(s|strike|del)$/,
    style: /;text-decoration(-line)?:[^;]*line-through/,
  },
  superscript: { tag: /^sup$/, style: /;vertical-align:super/ },
  subscript: { tag: /^sub$/, style: /;vertical-align:sub/ },
};

export function computeElementStyle(
  parent: ElementStyle,
  tagName: string,
  attributes: Record<string, string>,
): ElementStyle {
  const css = `;${attributes.style ?? ''}`.replace(/[\s"']/g, '').toLowerCase();
  const hasMark = (mark: TextMark): boolean => {
    const isInherited = parent.marks.includes(mark);
    if (mark === 'aiSuggested') {
      return isInherited || AI_SUGGESTED_ATTRIBUTE in attributes;
    }
    const { tag, style, reset } = MARK_SOURCES[mark];
    return (
      !reset?.test(css) && (isInherited || tag.test(tagName) || style.test(css))
    );
  };
  return {
    marks: (Object.keys(MARK_TAGS) as TextMark[]).filter(hasMark),
    isHidden:
      parent.isHidden ||
      HIDDEN_TAG.test(tagName) ||
      /;(display:none|mso-hide:all)/.test(css),
    isListMarker: parent.isListMarker || css.includes(';mso-list:ignore'),
    isSymbolFont: css.includes(';font-family:')
      ? css.includes(';font-family:symbol')
      : parent.isSymbolFont,
  };
}

const SYMBOL_FONT_CODES = 'abgdlmpsD£³´»¹®¬\u00ad¯·';
const SYMBOL_FONT_GLYPHS = 'αβγδλμπσΔ≤≥×≈≠→←↑↓•';

/** Word stores "≤ 5 μm" in the Symbol font as "£ 5 mm", or offset by U+F000. */
export function decodeSymbolFont(text: string): string {
  return text.replace(/[!-\u00ff\uf021-\uf0ff]/g, (character) => {
    const code = String.fromCharCode(character.charCodeAt(0) & 0xff);
    return SYMBOL_FONT_GLYPHS[SYMBOL_FONT_CODES.indexOf(code)] ?? code;
  });
}
