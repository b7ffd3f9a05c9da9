import {
  Document,
  Font,
  Image,
  Page,
  renderToBuffer,
  Text,
  View,
  type TextProps,
} from '@react-pdf/renderer';
import { createElement, type ReactNode } from 'react';
import { buildPageNodes, frameStyles } from './buildPageNodes.ts';
import { FORBIDDEN_BREAK_PENALTY, splitWord } from './lineBreaks.ts';
import type { PdfDocument, PdfNode } from './pdfDocument.ts';
import { registerFonts, type DocumentFonts } from './registerFonts.ts';

const PAGE_LABELS = {
  en: (pageNumber: number, pageCount: number) =>
    `Page ${pageNumber} of ${pageCount}`,
  pl: (pageNumber: number, pageCount: number) =>
    `Strona ${pageNumber} z ${pageCount}`,
};

export default async function renderPdf(
  document: PdfDocument,
): Promise<Uint8Array> {
  const { title, language, letterhead } = document;
  const pageNodes = buildPageNodes(document);
  const descendants = pageNodes.flatMap(flattenNode);
  const fonts = await registerFonts(
    descendants.filter((node) => typeof node === 'string'),
    descendants.some(
      (node) => typeof node !== 'string' && node.style.fontStyle === 'italic',
    ),
  );
  // After registerFonts, which clears it.
  Font.registerHyphenationCallback(splitWord);
  const pageNumberProps: TextProps = {
    fixed: true,
    style: frameStyles.pageNumber,
    render: ({ pageNumber, totalPages }) =>
      PAGE_LABELS[language](pageNumber, totalPages),
  };
  const page = createElement(
    Page,
    {
      size: 'A4',
      style: { ...frameStyles.page, fontFamily: fonts.fontFamily },
    },
    createElement(Text, pageNumberProps),
    ...pageNodes.map((node) => convertToElement(node, fonts)),
  );
  return renderToBuffer(
    createElement(
      Document,
      { title, language, author: letterhead.name, creator: 'Sagitta' },
      page,
    ),
  );
}

function flattenNode(node: PdfNode | string): (PdfNode | string)[] {
  return typeof node === 'string' || node.type === 'image'
    ? [node]
    : [node, ...node.children.flatMap(flattenNode)];
}

function convertToElement(
  node: PdfNode | string,
  fonts: DocumentFonts,
): ReactNode {
  if (typeof node === 'string') {
    return fonts
      .splitRuns(node)
      .map(({ text, fontFamily }, key) =>
        fontFamily
          ? createElement(Text, { key, style: { fontFamily } }, text)
          : text,
      );
  }
  const { style } = node;
  if (node.type === 'image') {
    return createElement(Image, {
      style,
      src: Buffer.from(node.bytes),
      cache: false,
    });
  }
  const children = node.children.map((child) => convertToElement(child, fonts));
  return node.type === 'view'
    ? createElement(View, { ...node.options, style }, ...children)
    : createElement(
        Text,
        { style, hyphenationPenalty: FORBIDDEN_BREAK_PENALTY },
        ...children,
      );
}
