import {
  getListMarker,
  type ReportBlock,
  type TextMark,
  type TextRun,
} from '@sagitta/core/reports/document/blocks.ts';
import { formatRunText } from '@sagitta/core/reports/document/formatRunText.ts';
import {
  createText,
  createView,
  type PdfNode,
  type PdfStyle,
} from '../../infrastructure/pdf/pdfDocument.ts';
import { PDF_COLORS, pdfStyles } from '../../infrastructure/pdf/pdfStyles.ts';
import type { ReportTexts } from './reportTexts.ts';

/** Keeps a title on the page of the first two lines below it. */
const KEEP_WITH_NEXT = { wrap: false, minPresenceAhead: 32 };

const MARK_STYLES: Partial<Record<TextMark, PdfStyle>> = {
  bold: { fontWeight: 600 },
  italic: { fontStyle: 'italic' },
  underline: { textDecoration: 'underline' },
  strike: { textDecoration: 'line-through' },
};

function buildRun(run: TextRun): PdfNode | string {
  if (run.marks.length === 0) return run.text;
  const style = run.marks.reduce<PdfStyle>(
    (merged, mark) => ({ ...merged, ...MARK_STYLES[mark] }),
    {},
  );
  return createText(style, formatRunText(run));
}

function buildBlock(block: ReportBlock): PdfNode {
  const runs = block.runs.length > 0 ? block.runs.map(buildRun) : [' '];
  if (block.kind === 'heading')
    return createView(
      styles.heading,
      [createText({}, ...runs)],
      KEEP_WITH_NEXT,
    );
  if (block.kind === 'paragraph') return createText(styles.paragraph, ...runs);
  // One text, so that a page break never parts the marker from its item.
  return createText(
    { ...styles.paragraph, ...styles.listItem },
    `${getListMarker(block)}\u00a0`,
    ...runs,
  );
}

/** A titled passage with a left border. */
export function buildCallout(
  color: string,
  title: string,
  children: PdfNode[],
): PdfNode {
  return createView({ ...styles.callout, borderColor: color }, [
    createView(
      {},
      [createText({ ...pdfStyles.overline, color }, title)],
      KEEP_WITH_NEXT,
    ),
    ...children,
  ]);
}

export function buildBodyNodes(
  blocks: ReportBlock[],
  texts: ReportTexts,
): PdfNode[] {
  return blocks.map((block) =>
    block.runs.some(({ marks }) => marks.includes('aiSuggested'))
      ? buildCallout(PDF_COLORS.ai, texts.aiSuggested, [buildBlock(block)])
      : buildBlock(block),
  );
}

const styles = {
  heading: {
    ...pdfStyles.heading,
    marginTop: 10,
    marginBottom: 3,
    color: PDF_COLORS.accentText,
  },
  paragraph: { fontSize: 10, lineHeight: 1.5, marginBottom: 3 },
  listItem: { paddingLeft: 10 },
  callout: { marginVertical: 5, paddingLeft: 10, borderLeftWidth: 2 },
} satisfies Record<string, PdfStyle>;
