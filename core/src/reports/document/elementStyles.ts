import { AI_SUGGESTED_ATTRIBUTE, MARK_TAGS, type TextMark } from './blocks.ts';

/** What an element and its ancestors do to the text inside it. */
export interface ElementStyle {
  marks: readonly TextMark[];
  isHidden: boolean;
  /** Word writes a list as paragraphs, each with its bullet or number in a span. */
  isListMarker: boolean;
  /** The first family, in lower case and without spaces. */
  fontFamily: string;
}

export const PLAIN_STYLE: ElementStyle = {
  marks: [],
  isHidden: false,
  isListMarker: false,
  fontFamily: '',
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
  const css = `;${attributes.style ?? ''};font-family:${attributes.face ?? ''}`
    .replace(/[\s"']/g, '')
    .toLowerCase();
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
    fontFamily: /;font-family:([^;,]+)/.exec(css)?.[1] ?? parent.fontFamily,
  };
}
