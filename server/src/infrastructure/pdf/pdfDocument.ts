// A document is plain data, so that it can be sent to a worker thread. Only the
// worker loads @react-pdf/renderer.
import type { Styles, ViewProps } from '@react-pdf/renderer';
import type { Language } from '@sagitta/core/auth/schemas.ts';

/** Sizes are in points. `fontWeight` is 400 or 600. */
export type PdfStyle = Styles[string];

/** See https://react-pdf.org/advanced#page-wrapping. */
type WrappingOptions = Pick<
  ViewProps,
  'fixed' | 'wrap' | 'break' | 'minPresenceAhead'
>;

export type PdfNode = { style: PdfStyle } & (
  | { type: 'view'; children: PdfNode[]; options: WrappingOptions }
  | { type: 'text'; children: (PdfNode | string)[] }
  | { type: 'image'; bytes: Uint8Array }
);

export interface PdfDocument {
  /** Shown by PDF viewers and used in the file name, so it holds no patient data. */
  title: string;
  language: Language;
  /** At the top of the first page. `logo` is PNG or JPEG. */
  letterhead: { name: string; lines: string[]; logo?: Uint8Array };
  /** Above the body on every page. */
  pageHeader?: PdfNode;
  /** Beside the page number on every page. */
  footerText: string;
  /** Across every page. */
  watermark?: string;
  body: PdfNode[];
}

export function createView(
  style: PdfStyle,
  children: (PdfNode | false | undefined)[],
  options: WrappingOptions = {},
): PdfNode {
  return {
    type: 'view',
    style,
    options,
    children: children.flatMap((child) => child || []),
  };
}

/** A text node among `children` is an inline span. */
export function createText(
  style: PdfStyle,
  ...children: (PdfNode | string)[]
): PdfNode {
  return { type: 'text', style, children };
}

/** `bytes` is PNG or JPEG. */
export function createImage(style: PdfStyle, bytes: Uint8Array): PdfNode {
  return { type: 'image', style, bytes };
}
